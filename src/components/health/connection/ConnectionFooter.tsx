import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/services';
import { toLocalDate } from '@/domain/dates';
import { useOpenHealthApp } from '@/hooks/health/useHealthActions';
import {
  useEmptyHealthTypes,
  useHealthPlatformName,
  useHealthStatus,
  useLastHealthReadAt,
} from '@/hooks/health/useHealthStatus';
import { useHealthStatusMessage } from '@/hooks/health/useHealthStatusMessage';
import { useFormatter } from '@/hooks/useFormatter';

import { RefreshButton } from './RefreshButton';

function AccessNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const openHealthApp = useOpenHealthApp();
  const label = t('health.openPlatform', { platform: useHealthPlatformName() });
  return (
    <Notice message={message}>
      <PillButton variant="plain" label={label} onPress={openHealthApp} />
    </Notice>
  );
}

/** Ends the Health tab with the types that are missing and the time of the last read. */
export function ConnectionFooter(): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const platform = useHealthPlatformName();
  const status = useHealthStatus();
  const statusMessage = useHealthStatusMessage();
  const hidesDenials = useServices().healthSource.getPlatform() === 'appleHealth';
  const hasEmptyTypes = useEmptyHealthTypes().length > 0;
  const lastReadAt = useLastHealthReadAt();
  if (lastReadAt === null) return null;

  const date = formatRelativeDate(toLocalDate(lastReadAt), 'short');
  return (
    <>
      {status === 'partial' && <AccessNotice message={statusMessage} />}
      {status === 'connected' && hidesDenials && hasEmptyTypes && (
        <AccessNotice message={t('health.hiddenDenialHint')} />
      )}
      <View className="items-center pt-2">
        <Text variant="detail" color="muted" className="text-center">
          {t('health.lastRead', { platform, date, time: formatTime(lastReadAt) })}
        </Text>
        <RefreshButton label={t('health.refresh')} />
      </View>
    </>
  );
}
