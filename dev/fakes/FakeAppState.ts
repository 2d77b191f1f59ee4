import type { AppStateSource, AppStatus } from '@/services/appState';

import { createFakeState } from './FakeState';

export interface FakeAppState extends AppStateSource {
  setStatus: (status: AppStatus) => void;
}

export function createFakeAppState(): FakeAppState {
  const { getValue, setValue, subscribe } = createFakeState<AppStatus>('active');
  return { getStatus: getValue, setStatus: setValue, subscribe };
}
