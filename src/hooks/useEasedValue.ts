import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { VALUE_ANIMATION_MS } from '@/constants/layout';

/** Eases to `value` on the UI thread. Reanimated skips the animation under reduced motion. */
export function useEasedValue(value: number): SharedValue<number> {
  const easedValue = useSharedValue(value);
  useEffect(() => {
    easedValue.set(
      withTiming(value, { duration: VALUE_ANIMATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [easedValue, value]);
  return easedValue;
}
