import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from './Chip';

interface Props extends PropsWithChildren {
  accessibilityLabel?: string;
  /** Adds a "More" chip for the options that have no chip. */
  onPressMore?: () => void;
}

/** Wrapping rows of `Chip`s, of which at most one is selected. */
export function ChipGroup({ accessibilityLabel, onPressMore, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      className="flex-row flex-wrap gap-x-1.5"
    >
      {children}
      {onPressMore && <Chip label={t('common.more')} onPress={onPressMore} />}
    </View>
  );
}
