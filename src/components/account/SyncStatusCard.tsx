import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import { toLocalDate } from '@/domain/dates';
import { MISSING_VALUE } from '@/domain/format/numbers';
import { useSyncNow, useSyncSummary } from '@/hooks/account/useSync';
import { useFormatter } from '@/hooks/useFormatter';
import type { SyncProgress } from '@/sync/runner';

import { SYNC_STATE_STYLES } from './syncStateStyles';

function ProgressDetails({ direction, rowCount, fraction }: SyncProgress): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  return (
    <View accessible className="gap-1">
      <ProgressBar progress={fraction ?? 0} color="water" />
      <View className="flex-row gap-2">
        <Text variant="detail" color="muted" isTabular className="flex-1">
          {t(`account.status.${direction}Progress`, { rowCount })}
        </Text>
        {fraction !== null && (
          <Text variant="detail" weight="semibold" isTabular>
            {formatPercent(fraction)}
          </Text>
        )}
      </View>
    </View>
  );
}

export function SyncStatusCard({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDate, formatTime } = useFormatter();
  const { state, isSyncing, progress, lastSyncedAt, pendingCount, rejectedCount } =
    useSyncSummary();
  const syncNow = useSyncNow();
  const lastBackup =
    lastSyncedAt === null
      ? MISSING_VALUE
      : `${formatRelativeDate(toLocalDate(lastSyncedAt), 'short')}, ${formatTime(lastSyncedAt)}`;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBadge size={52} {...SYNC_STATE_STYLES[state]} />
        <View className="flex-1">
          <Text variant="cardTitle" role="heading">
            {t(`account.states.${state}.title`)}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={2}>
            {email}
          </Text>
        </View>
      </View>
      <Text variant="label" weight="regular" color="muted">
        {t(`account.states.${state}.message`)}
      </Text>
      {progress && <ProgressDetails {...progress} />}
      <StatisticRow
        statistics={[
          { label: t('account.status.lastBackup'), value: lastBackup },
          { label: t('account.status.waiting'), value: formatNumber(pendingCount) },
          { label: t('account.status.rejected'), value: formatNumber(rejectedCount) },
        ]}
      />
      {state === 'expired' ? (
        <Button
          shape="medium"
          label={t('account.signInAgain')}
          onPress={() => router.navigate('/account/sign-in')}
        />
      ) : (
        <Button
          variant="tinted"
          shape="medium"
          icon="sync"
          label={t('account.status.syncNow')}
          isLoading={isSyncing}
          isDisabled={state === 'offline'}
          onPress={syncNow}
        />
      )}
    </Card>
  );
}
