import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useQueueCounts } from '@/hooks/account/useSync';

export function UnpushedChangesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { pendingCount, rejectedCount } = useQueueCounts();
  const count = pendingCount + rejectedCount;
  if (count === 0) return null;
  return <Notice tone="warning" message={t('account.status.notBackedUp', { count })} />;
}
