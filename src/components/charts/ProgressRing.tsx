import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { applyOpacity, TRACK_OPACITY, type ColorName } from '@/constants/colors';
import { useColors } from '@/context/appearance';
import { clampNumber } from '@/domain/numbers';
import { useEasedValue } from '@/hooks/useEasedValue';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The second lap stops short of closing, so that its end stays visible. */
const MAX_PROGRESS = 1.94;
const SECOND_LAP_SHADE_OPACITY = 0.4;

interface Geometry {
  cx: number;
  cy: number;
  r: number;
  strokeWidth: number;
}

interface LapProps extends Geometry {
  lapIndex: number;
  progress: SharedValue<number>;
  stroke: string;
}

function Lap({ lapIndex, progress, ...circleProps }: LapProps): ReactElement {
  const circumference = 2 * Math.PI * circleProps.r;
  const animatedProps = useAnimatedProps(() => {
    const lapProgress = Math.min(1, Math.max(0, progress.get() - lapIndex));
    return {
      strokeDashoffset: circumference * (1 - lapProgress),
      strokeOpacity: lapProgress > 0 ? 1 : 0,
    };
  });
  return (
    <AnimatedCircle
      {...circleProps}
      fill="none"
      strokeLinecap="round"
      strokeDasharray={[circumference, circumference]}
      animatedProps={animatedProps}
    />
  );
}

interface Props extends PropsWithChildren {
  /** 1 is the target. Above it, a shaded second lap runs over the first. */
  progress: number;
  color: ColorName;
  size: number;
  strokeWidth?: number;
}

/** Decorative: the figures inside or beside it carry the value. */
export function ProgressRing({
  progress,
  color,
  size,
  strokeWidth = size / 9,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const easedProgress = useEasedValue(clampNumber(progress, 0, MAX_PROGRESS));
  const center = size / 2;
  const geometry = { cx: center, cy: center, r: (size - strokeWidth) / 2, strokeWidth };
  const lapProps = { ...geometry, progress: easedProgress };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...geometry} fill="none" stroke={colors[color]} strokeOpacity={TRACK_OPACITY} />
        <G transform={`rotate(-90 ${center} ${center})`}>
          <Lap {...lapProps} lapIndex={0} stroke={colors[color]} />
          <Lap
            {...lapProps}
            lapIndex={1}
            stroke={applyOpacity(colors.text, SECOND_LAP_SHADE_OPACITY)}
          />
        </G>
      </Svg>
      {children}
    </View>
  );
}
