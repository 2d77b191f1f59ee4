import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface Props extends PressableProps {
  accessibilityLabel: string;
}

/** The base of every control: a label, a 44 pt target and pressed feedback. */
export function Touchable({
  role = 'button',
  className = '',
  ...pressableProps
}: Props): ReactElement {
  const disabledClass = pressableProps.disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabledClass} ${className}`}
      {...pressableProps}
    />
  );
}
