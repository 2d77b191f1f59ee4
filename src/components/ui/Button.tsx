import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useColors } from '@/context/appearance';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHAPES = {
  large: { shapeClass: 'rounded-control px-4 py-[15px]', textVariant: 'body' },
  medium: { shapeClass: 'rounded-xl px-2 py-2', textVariant: 'label' },
  capsule: { shapeClass: 'rounded-full px-1.5 py-3.5', textVariant: 'label' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  shape?: keyof typeof SHAPES;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shows only the icon. */
  isLabelHidden?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  shape = 'large',
  isDisabled = false,
  isLoading = false,
  isLabelHidden = false,
  className = '',
}: Props): ReactElement {
  const colors = useColors();
  const { backgroundClass, color } = BUTTON_VARIANTS[variant];
  const { shapeClass, textVariant } = SHAPES[shape];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-1.5 ${shapeClass} ${backgroundClass} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      {!isLabelHidden && (
        <Text variant={textVariant} weight="semibold" color={color} className="shrink text-center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}
