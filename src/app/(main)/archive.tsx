import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveList } from '@/components/goals/archive/ArchiveList';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';

export default function ArchiveScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('goals.archive.title')} />} isScrollable={false}>
      <ArchiveList />
    </Screen>
  );
}
