import * as Haptics from 'expo-haptics';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';

import type { SystemUi } from '@/services/systemUi';

export function createDeviceSystemUi(): SystemUi {
  return {
    applyTheme: (theme, backgroundColor) => {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
      void setBackgroundColorAsync(backgroundColor);
    },
    playHaptic: (kind) => {
      if (kind === 'light') void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
      else void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    },
    openSettings: () => void Linking.openSettings(),
    openUrl: (url) => void Linking.openURL(url),
  };
}
