import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/services';
import type { HealthStatus } from '@/domain/health/status';
import {
  useConnectHealth,
  useOpenHealthApp,
  useRefreshHealth,
} from '@/hooks/health/useHealthActions';
import { useHealthPlatformName } from '@/hooks/health/useHealthStatus';

const HEALTH_CONNECT_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

export function ConnectButton({ onConnected }: { onConnected?: () => void }): ReactElement {
  const { t } = useTranslation();
  const platform = useHealthPlatformName();
  const { connectHealth, isConnecting } = useConnectHealth(onConnected);
  return (
    <Button
      label={t('health.connect', { platform })}
      isLoading={isConnecting}
      onPress={connectHealth}
    />
  );
}

export function InstallButton(): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  return (
    <Button
      label={t('health.openStore')}
      onPress={() => systemUi.openUrl(HEALTH_CONNECT_STORE_URL)}
    />
  );
}

function OpenPlatformButton(): ReactElement {
  const { t } = useTranslation();
  const openHealthApp = useOpenHealthApp();
  const platform = useHealthPlatformName();
  return (
    <Button
      variant="tinted"
      label={t('health.openPlatform', { platform })}
      onPress={openHealthApp}
    />
  );
}

function RetryButton(): ReactElement {
  const { t } = useTranslation();
  const { refreshHealth, isRefreshing } = useRefreshHealth();
  return <Button label={t('common.retry')} isLoading={isRefreshing} onPress={refreshHealth} />;
}

/** What the user can do next in `status`. */
export function ConnectionButtons({ status }: { status: HealthStatus }): ReactElement | null {
  switch (status) {
    case 'disconnected':
      return <ConnectButton />;
    case 'installRequired':
      return <InstallButton />;
    case 'denied':
      // After two denials Android shows no dialog any more, and only Health Connect can grant access.
      return (
        <>
          <ConnectButton />
          <OpenPlatformButton />
        </>
      );
    case 'failed':
      return <RetryButton />;
    case 'empty':
    case 'partial':
    case 'connected':
      return <OpenPlatformButton />;
    case 'loading':
    case 'unsupported':
      return null;
  }
}
