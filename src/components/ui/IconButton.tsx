import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** "circle" is the outlined button of a screen's header. */
  variant?: 'plain' | 'circle';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
}: Props): ReactElement {
  const circleClass = variant === 'circle' ? 'rounded-full border border-border bg-surface' : '';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="items-center justify-center"
    >
      <View className={`h-10 w-10 items-center justify-center ${circleClass}`}>
        <Icon name={icon} color={color} size={variant === 'circle' ? 20 : 22} />
      </View>
    </Touchable>
  );
}
