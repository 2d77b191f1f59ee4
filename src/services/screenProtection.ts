/** Hides the app's content in the app switcher. */
export interface ScreenProtection {
  enableProtection: () => Promise<void>;
  disableProtection: () => Promise<void>;
}
