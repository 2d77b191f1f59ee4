import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useIsCompact } from '@/hooks/useIsCompact';

import { BackupScopeCard } from './BackupScopeCard';

export function AccountIntro(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <>
      <EmptyState
        size={isCompact ? 'card' : 'screen'}
        icon="cloud-upload"
        title={t('account.intro.title')}
        message={t('account.intro.message')}
      />
      <BackupScopeCard />
    </>
  );
}
