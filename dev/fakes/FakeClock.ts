import { createClock, type Clock } from '@/services/clock';

import type { FakeDevice } from './FakeDevice';
import { createPersistentFakeState } from './FakeState';

export interface FakeClock extends Clock {
  /** The clock keeps running from `instant`. */
  setTime: (instant: number) => void;
}

export function createFakeClock(device: FakeDevice): FakeClock {
  const offsetMs = createPersistentFakeState(device, 'clockOffsetMs', 0);
  const clock = createClock(() => Date.now() + offsetMs.getValue());
  return {
    getTime: clock.getTime,
    setTime: (instant) => offsetMs.setValue(instant - Date.now()),
    subscribe: (listener) => {
      let stopTicks = clock.subscribe(listener);
      const unsubscribeOffset = offsetMs.subscribe(() => {
        stopTicks();
        stopTicks = clock.subscribe(listener);
        listener();
      });
      return () => {
        stopTicks();
        unsubscribeOffset();
      };
    },
  };
}
