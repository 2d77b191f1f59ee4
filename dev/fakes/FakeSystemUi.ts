import type { SystemUi } from '@/services/systemUi';

import { createFakeState, type FakeState } from './FakeState';

export interface FakeSystemUi extends SystemUi {
  /** Oldest first, such as "haptic light" or "open settings". */
  calls: FakeState<string[]>;
}

export function createFakeSystemUi(): FakeSystemUi {
  const calls = createFakeState<string[]>([]);
  const recordCall = (call: string): void => calls.setValue([...calls.getValue(), call]);
  return {
    calls,
    applyTheme: (theme) => recordCall(`theme ${theme}`),
    playHaptic: (kind) => recordCall(`haptic ${kind}`),
    openSettings: () => recordCall('open settings'),
    openUrl: (url) => recordCall(`open ${url}`),
  };
}
