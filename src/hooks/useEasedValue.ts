import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { VALUE_ANIMATION_MS } from '@/constants/layout';

/** Cubic. After a long render a frame's time can precede the start, so `progress` is clamped. */
function easeOut(progress: number): number {
  'worklet';
  return 1 - (1 - Math.max(0, progress)) ** 3;
}

/** Eases to `value` on the UI thread. Reanimated skips the animation under reduced motion. */
export function useEasedValue(value: number): SharedValue<number> {
  const easedValue = useSharedValue(value);
  useEffect(() => {
    easedValue.set(withTiming(value, { duration: VALUE_ANIMATION_MS, easing: easeOut }));
  }, [easedValue, value]);
  return easedValue;
}
