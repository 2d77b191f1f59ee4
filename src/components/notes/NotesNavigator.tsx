import { Stack, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { useAutomaticLocking } from '@/hooks/notes/useNotesLock';

import { NotesGate } from './NotesGate';

/** Every route under /notes renders inside the gate. The stack survives a relock. */
export function NotesNavigator(): ReactElement {
  const parentNavigation = useNavigation();
  useAutomaticLocking();
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <NotesGate onLeave={() => parentNavigation.goBack()}>{children}</NotesGate>
      )}
    >
      <Stack.Screen name="index" />
      {/* A double tap on New creates two ids, but must open one editor. */}
      <Stack.Screen name="[id]" dangerouslySingular={() => 'editor'} />
    </Stack>
  );
}
