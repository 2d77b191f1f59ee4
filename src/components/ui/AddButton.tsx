import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCompact } from '@/hooks/useIsCompact';

import { PillButton } from './PillButton';

/** Below this, the German label makes the totals beside it wrap. */
const MIN_LABELLED_WIDTH = 390;

interface Props {
  accessibilityLabel: string;
  onPress: () => void;
}

/** "+ Add" in a card's header; only "+" in a compact layout. */
export function AddButton(props: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact(MIN_LABELLED_WIDTH);
  return <PillButton icon="add" label={isCompact ? undefined : t('common.add')} {...props} />;
}
