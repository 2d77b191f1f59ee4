import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip one of several options; without it the chip is a button. */
  isSelected?: boolean;
  /** Gives a button the selected look, as for a filter that is set. */
  isHighlighted?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isHighlighted = isSelected,
}: Props): ReactElement {
  const color = isHighlighted ? 'accent' : 'text';
  const stateClass = isHighlighted ? 'border-accent bg-accentTint' : 'border-transparent bg-field';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={() => onPress()}
      className="max-w-full py-[3px]"
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border-[1.5px] px-3 ${stateClass}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          weight={isHighlighted ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
