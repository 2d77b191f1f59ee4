import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useColors } from '@/context/appearance';
import { useHealthStatus } from '@/hooks/health/useHealthStatus';
import { useHealthStatusMessage } from '@/hooks/health/useHealthStatusMessage';

import { ConnectionButtons } from './ConnectionButtons';
import { ReadFailureNotice } from './ReadFailureNotice';

/** Leads the Health tab while the platform delivers no data. */
export function ConnectionCard(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const status = useHealthStatus();
  const message = useHealthStatusMessage();
  if (status === 'connected' || status === 'partial') return null;
  if (status === 'failed') return <ReadFailureNotice />;
  if (status === 'unsupported') return <Notice message={message} />;
  return (
    <Card className="gap-1">
      <EmptyState
        icon="heart"
        color="training"
        title={t(`health.status.${status}.title`)}
        message={message}
      />
      <View className="min-h-[52px] justify-center gap-2">
        {status === 'loading' && <ActivityIndicator color={colors.muted} aria-hidden />}
        <ConnectionButtons status={status} />
      </View>
    </Card>
  );
}
