import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '@/services/screenProtection';

const MAX_BLUR_INTENSITY = 1;

export function createDeviceScreenProtection(): ScreenProtection {
  if (Platform.OS === 'ios') {
    return {
      enableProtection: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
      disableProtection: disableAppSwitcherProtectionAsync,
    };
  }
  // Android has one flag for the app switcher and for screenshots.
  return {
    enableProtection: () => preventScreenCaptureAsync(),
    disableProtection: () => allowScreenCaptureAsync(),
  };
}
