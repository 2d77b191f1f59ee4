import type { ScreenProtection } from '@/services/screenProtection';

import { createFakeState, type FakeState } from './FakeState';

export interface FakeScreenProtection extends ScreenProtection {
  isEnabled: FakeState<boolean>;
}

export function createFakeScreenProtection(): FakeScreenProtection {
  const isEnabled = createFakeState(false);
  return {
    isEnabled,
    enableProtection: () => Promise.resolve(isEnabled.setValue(true)),
    disableProtection: () => Promise.resolve(isEnabled.setValue(false)),
  };
}
