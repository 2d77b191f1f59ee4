import * as Haptics from 'expo-haptics';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';

import type { SystemUi } from '@/services/systemUi';

export function createDeviceSystemUi(reportError: (error: unknown) => void): SystemUi {
  return {
    applyTheme: (theme, backgroundColor) => {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
      setBackgroundColorAsync(backgroundColor).catch(reportError);
    },
    playHaptic: (kind) => {
      const feedback =
        kind === 'light'
          ? Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
          : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      feedback.catch(reportError);
    },
    openSettings: () => void Linking.openSettings().catch(reportError),
    openUrl: (url) => void Linking.openURL(url).catch(reportError),
  };
}
