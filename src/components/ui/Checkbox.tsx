import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

/** The round check at the start of a row. Its target extends into the card's padding. */
export function Checkbox({
  accessibilityLabel,
  isChecked,
  onChange,
  isDisabled,
}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className="-ml-2 items-center justify-center"
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        color={isChecked ? 'calories' : 'muted'}
        size={28}
      />
    </Touchable>
  );
}
