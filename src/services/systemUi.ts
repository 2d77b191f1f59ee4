import type { Theme } from '@/domain/profile';

export interface SystemUi {
  /** Themes what the system draws: keyboard, pickers and the window behind the app. */
  applyTheme: (theme: Theme, backgroundColor: string) => void;
  playHaptic: (kind: 'light' | 'success') => void;
  /** Opens the app's page in the system settings. */
  openSettings: () => void;
  openUrl: (url: string) => void;
}
