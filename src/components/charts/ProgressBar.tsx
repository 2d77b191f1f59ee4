import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { applyOpacity, TRACK_OPACITY, type ColorName } from '@/constants/colors';
import { useColors } from '@/context/appearance';
import { clampNumber } from '@/domain/numbers';
import { useEasedValue } from '@/hooks/useEasedValue';

const BAR_STYLE = { height: 8, borderRadius: 4 };

interface Props {
  /** 0 to 1; more fills the bar. */
  progress: number;
  color: ColorName;
  /** A tick at this position, 0 to 1: the share of time elapsed. */
  marker?: number;
}

/** Decorative: the figures beside it carry the value. */
export function ProgressBar({ progress, color, marker }: Props): ReactElement {
  const fillColor = useColors()[color];
  const easedProgress = useEasedValue(clampNumber(progress, 0, 1));
  const fillStyle = useAnimatedStyle(() => ({ width: `${easedProgress.get() * 100}%` }));
  return (
    <View
      className="my-1"
      style={[BAR_STYLE, { backgroundColor: applyOpacity(fillColor, TRACK_OPACITY) }]}
    >
      <Animated.View
        testID="progress-fill"
        style={[BAR_STYLE, { backgroundColor: fillColor }, fillStyle]}
      />
      {marker !== undefined && (
        <View
          className="absolute -top-[3px] -ml-px h-3.5 w-0.5 rounded-full bg-text opacity-60"
          style={{ left: `${clampNumber(marker, 0, 1) * 100}%` }}
        />
      )}
    </View>
  );
}
