import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { BackgroundTasks } from '@/components/root/BackgroundTasks';

/** A deep link opens above the tabs, so Back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactElement {
  return (
    <>
      <BackgroundTasks />
      {/* From iOS 26, dragging to the right across a chart would otherwise go back. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
    </>
  );
}
