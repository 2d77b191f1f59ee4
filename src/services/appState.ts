import type { Unsubscribe } from '@/domain/emitter';

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateSource {
  getStatus: () => AppStatus;
  subscribe: (listener: (status: AppStatus) => void) => Unsubscribe;
}
