import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentSheet, useSheets } from '@/context/sheets';
import { useDisconnectHealth } from '@/hooks/health/useHealthActions';
import {
  useGrantedHealthTypes,
  useHealthPlatformName,
  useHealthStatus,
} from '@/hooks/health/useHealthStatus';
import { useHealthStatusMessage } from '@/hooks/health/useHealthStatusMessage';

import { ConnectionButtons } from './ConnectionButtons';

export function ConnectionSheet(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { closeSheet } = useCurrentSheet();
  const disconnectHealth = useDisconnectHealth();
  const platform = useHealthPlatformName();
  const status = useHealthStatus();
  const message = useHealthStatusMessage();
  const isConnected = useGrantedHealthTypes() !== null;

  function confirmDisconnect(): void {
    closeSheet();
    openSheet(
      <ConfirmSheet
        title={t('health.disconnectTitle', { platform })}
        message={t('health.disconnectMessage', { platform })}
        confirmLabel={t('health.disconnect')}
        onConfirm={disconnectHealth}
      />,
    );
  }

  return (
    <Sheet
      title={platform}
      subtitle={t(`health.status.${status}.label`)}
      footer={
        <>
          <ConnectionButtons status={status} />
          {isConnected && (
            <Button variant="danger" label={t('health.disconnect')} onPress={confirmDisconnect} />
          )}
        </>
      }
    >
      <Text color="muted">{message}</Text>
    </Sheet>
  );
}
