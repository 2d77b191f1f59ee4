import { MINUTE_MS } from '@/domain/dates';
import type { Unsubscribe } from '@/domain/emitter';

export interface Clock {
  /** Epoch milliseconds. */
  getTime: () => number;
  /** Calls `listener` at the start of every minute. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createClock(getTime: () => number): Clock {
  return {
    getTime,
    subscribe: (listener) => {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        const delayMs = MINUTE_MS - (getTime() % MINUTE_MS);
        timer = setTimeout(() => {
          scheduleTick();
          listener();
        }, delayMs);
      }
      scheduleTick();
      return () => clearTimeout(timer);
    },
  };
}
