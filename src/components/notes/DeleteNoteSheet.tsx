import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';

/** Does not name the note: sheets render above the cover that hides Notes in the app switcher. */
export function DeleteNoteSheet({ onDelete }: { onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('notes.deleteTitle')}
      message={t('notes.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={onDelete}
    />
  );
}
