import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { TRACK_OPACITY } from '@/constants/colors';
import { useColors } from '@/context/appearance';
import { useEasedValue } from '@/hooks/useEasedValue';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const BODY_PATH =
  'M25 14H47V20C47 29 70 29 70 48V126Q70 140 56 140H16Q2 140 2 126V48C2 29 25 29 25 20Z';
const CHECKMARK_PATH = 'M24 88L33 97L49 78';
const EMPTY_LEVEL_Y = 140;
const FULL_LEVEL_Y = 14;
const WAVE_HEIGHT = 7;

/** Fills the free height. Decorative: the figures under it carry the value. 1 is the target. */
export function WaterBottle({ progress }: { progress: number }): ReactElement {
  const { water, surface } = useColors();
  const clipId = useId();
  const level = useEasedValue(Math.min(progress, 1));
  const waterProps = useAnimatedProps(() => {
    const y = EMPTY_LEVEL_Y + (FULL_LEVEL_Y - EMPTY_LEVEL_Y) * level.get();
    // The wave flattens towards both ends, so an empty bottle shows no water and a full one no air.
    const crestY = y - WAVE_HEIGHT * Math.sin(Math.PI * level.get());
    return { d: `M0 ${y}Q18 ${crestY} 36 ${y}T72 ${y}V${EMPTY_LEVEL_Y}H0Z` };
  });
  return (
    <View className="min-h-24 grow">
      <Svg width="100%" height="100%" viewBox="0 0 72 140" style={StyleSheet.absoluteFill}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={BODY_PATH} />
          </ClipPath>
        </Defs>
        <Rect x={21} y={1} width={30} height={11} rx={4} fill={water} fillOpacity={0.5} />
        <Path d={BODY_PATH} fill={water} fillOpacity={TRACK_OPACITY} />
        <G clipPath={`url(#${clipId})`}>
          <AnimatedPath fill={water} animatedProps={waterProps} />
        </G>
        {progress >= 1 && (
          <Path
            d={CHECKMARK_PATH}
            fill="none"
            stroke={surface}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
