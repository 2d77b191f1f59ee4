import { useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { NotesStoreContext, useNotesLockState } from '@/context/notes';
import { useServices } from '@/context/services';

import { LockScreen } from './LockScreen';

type Props = PropsWithChildren<{ onLeave: () => void }>;

/** Mounts `children` only while the notes are unlocked, and covers them while the app is inactive. */
export function NotesGate({ onLeave, children }: Props): ReactElement {
  const { appState } = useServices();
  const { connection } = useNotesLockState();
  const isCovered = useSyncExternalStore(appState.subscribe, appState.getStatus) !== 'active';

  if (!connection) return <LockScreen onLeave={onLeave} />;
  return (
    <View className="flex-1">
      <View className="flex-1" aria-hidden={isCovered} collapsable={false}>
        <NotesStoreContext value={connection.store}>{children}</NotesStoreContext>
      </View>
      {isCovered && (
        <View className="absolute inset-0 items-center justify-center bg-background">
          <IconBadge icon="lock-closed" color="calories" size={84} />
        </View>
      )}
    </View>
  );
}
