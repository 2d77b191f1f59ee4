import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '@/components/ui/ErrorScreen';

/** Offers only a retry: a database that fails to open is never deleted or replaced. */
export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      icon="server"
      title={t('errors.databaseTitle')}
      message={t('errors.databaseMessage')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
