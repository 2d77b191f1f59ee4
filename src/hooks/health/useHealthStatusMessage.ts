import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import { HEALTH_TYPES } from '@/domain/health/samples';

import { getHealthMetric } from './useHealthSeries';
import { useGrantedHealthTypes, useHealthPlatformName, useHealthStatus } from './useHealthStatus';

/** Explains the current status and says what the user can do about it. */
export function useHealthStatusMessage(): string {
  const { t } = useTranslation();
  const { healthSource } = useServices();
  const platform = useHealthPlatformName();
  const status = useHealthStatus();
  const grantedTypes = useGrantedHealthTypes();
  if (status === 'empty') return t(`health.status.empty.messages.${healthSource.getPlatform()}`);

  const deniedNames = HEALTH_TYPES.filter((type) => !grantedTypes?.includes(type))
    .map((type) => t(`metrics.names.${getHealthMetric(type)}`))
    .join(', ');
  return t(`health.status.${status}.message`, { platform, deniedNames });
}
