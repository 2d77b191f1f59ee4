import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/ui/PillButton';
import { useRefreshHealth } from '@/hooks/health/useHealthActions';

/** The visible alternative to pull-to-refresh. */
export function RefreshButton({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { refreshHealth, isRefreshing } = useRefreshHealth();
  const text = isRefreshing ? t('health.status.loading.label') : label;
  return <PillButton variant="plain" label={text} onPress={refreshHealth} />;
}
