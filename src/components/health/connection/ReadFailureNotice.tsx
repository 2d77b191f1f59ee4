import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useHealthStatusMessage } from '@/hooks/health/useHealthStatusMessage';

import { RefreshButton } from './RefreshButton';

export function ReadFailureNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" message={useHealthStatusMessage()}>
      <RefreshButton label={t('common.retry')} />
    </Notice>
  );
}
