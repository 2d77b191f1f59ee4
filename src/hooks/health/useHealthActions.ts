import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHealthConnection } from '@/context/health';
import { useServices } from '@/context/services';
import { useShowToast } from '@/context/toast';
import { useStoreWrite } from '@/hooks/useStoreWrite';

import { useHealthPlatformName } from './useHealthStatus';

export function useConnectHealth(onConnected?: () => void): {
  connectHealth: () => void;
  isConnecting: boolean;
} {
  const { t } = useTranslation();
  const { connectPlatform } = useHealthConnection();
  const { crashReporter } = useServices();
  const platform = useHealthPlatformName();
  const showToast = useShowToast();
  const [isConnecting, setIsConnecting] = useState(false);

  function showFailure(error: unknown): void {
    crashReporter.reportError(error);
    showToast({ message: t('health.connectFailed', { platform }) });
  }

  function connectHealth(): void {
    setIsConnecting(true);
    void connectPlatform()
      .then(onConnected, showFailure)
      .finally(() => setIsConnecting(false));
  }

  return { connectHealth, isConnecting };
}

/** A read that the user asks for, and whose progress is therefore shown. */
export function useRefreshHealth(): { refreshHealth: () => void; isRefreshing: boolean } {
  const { refreshSamples } = useHealthConnection();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshHealth(): void {
    if (isRefreshing) return;
    setIsRefreshing(true);
    void refreshSamples().then(() => setIsRefreshing(false));
  }

  return { refreshHealth, isRefreshing };
}

/** The returned function tells whether disconnecting succeeded. */
export function useDisconnectHealth(): () => boolean {
  const { disconnectPlatform } = useHealthConnection();
  const writeStore = useStoreWrite();
  return () => writeStore(disconnectPlatform);
}

export function useOpenHealthApp(): () => void {
  const { healthSource, crashReporter } = useServices();
  return () => void healthSource.openPlatformApp().catch(crashReporter.reportError);
}
