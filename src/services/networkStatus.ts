import type { Unsubscribe } from '@/domain/emitter';

export interface NetworkStatus {
  isOnline: () => boolean;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
