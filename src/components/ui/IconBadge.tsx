import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, TRACK_OPACITY, type ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useColors } from '@/context/appearance';

import { Icon } from './Icon';

interface Props {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

/** An icon on a tinted, rounded square. */
export function IconBadge({ icon, color = 'muted', size = 36 }: Props): ReactElement {
  const backgroundColor = applyOpacity(useColors()[color], TRACK_OPACITY);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.52)} />
    </View>
  );
}
