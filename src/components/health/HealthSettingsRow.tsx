import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useSheets } from '@/context/sheets';
import { useHealthPlatformName, useHealthStatus } from '@/hooks/health/useHealthStatus';

import { ConnectionSheet } from './connection/ConnectionSheet';

export function HealthSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const platformName = useHealthPlatformName();
  const status = useHealthStatus();
  return (
    <ListRow
      leading={<IconBadge icon="heart" color="training" />}
      title={platformName}
      subtitle={t(`health.status.${status}.label`)}
      hasChevron
      onPress={() => openSheet(<ConnectionSheet />)}
    />
  );
}
