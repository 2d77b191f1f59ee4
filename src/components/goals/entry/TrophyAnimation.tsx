import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Icon } from '@/components/ui/Icon';
import { SHEET_ANIMATION_MS } from '@/constants/layout';
import { MARK } from '@/constants/mark';
import { useColors } from '@/context/appearance';

const RING_SIZE = 104;
const PARTICLE_COUNT = 20;
const TIMING = { duration: 700, easing: Easing.out(Easing.back(2)) };

interface ParticleProps {
  index: number;
  /** 0 at the ring's edge, 1 at the particle's final position. */
  progress: SharedValue<number>;
}

function Particle({ index, progress }: ParticleProps): ReactElement {
  const backgroundColor = useColors()[MARK.colors[index % MARK.colors.length] ?? 'calories'];
  const isDot = index % 2 === 1;
  const angle = (index * 360) / PARTICLE_COUNT;
  const distance = isDot ? 32 : 20;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [
      { rotate: `${angle}deg` },
      { translateY: RING_SIZE / 2 + distance * progress.get() },
    ],
  }));
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: 5,
          height: isDot ? 5 : 14,
          borderRadius: 3,
          backgroundColor,
        },
        animatedStyle,
      ]}
    />
  );
}

/** A full ring that emits particles once. Under reduced motion they appear at their final position. */
export function TrophyAnimation(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(SHEET_ANIMATION_MS, withTiming(1, TIMING)));
  }, [progress]);
  return (
    <View className="h-48 w-48 items-center justify-center">
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
      <ProgressRing progress={1} color="calories" size={RING_SIZE}>
        <Icon name="trophy" color="warning" size={44} />
      </ProgressRing>
    </View>
  );
}
