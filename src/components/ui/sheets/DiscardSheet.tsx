import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before a form's unsaved input is discarded. */
export function DiscardSheet({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
    />
  );
}
