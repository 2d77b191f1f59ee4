import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BaseProps {
  onPress: () => void;
  label?: string;
  /** Defaults to `label`. It can name the object too: "Add to lunch", where `label` is "Add". */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: ButtonVariant;
}

type Props = BaseProps & ({ label: string } | { accessibilityLabel: string });

/** The small action in a card's header. */
export function PillButton({
  onPress,
  label,
  accessibilityLabel = label ?? '',
  icon,
  variant = 'tinted',
}: Props): ReactElement {
  const { backgroundClass, color } = BUTTON_VARIANTS[variant];
  const paddingClass = label && variant !== 'plain' ? 'px-3' : '';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className="items-center justify-center"
    >
      <View
        className={`min-h-9 min-w-9 flex-row items-center justify-center gap-1 rounded-full ${paddingClass} ${backgroundClass}`}
      >
        {icon && <Icon name={icon} size={label ? 16 : 20} color={color} />}
        {label !== undefined && (
          <Text variant="label" color={color}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
