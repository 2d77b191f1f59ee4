import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';

export function ArchivedNotice({ onRestore }: { onRestore: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice icon="archive" message={t('goals.archive.notice')}>
      <PillButton variant="plain" label={t('goals.archive.restore')} onPress={onRestore} />
    </Notice>
  );
}
