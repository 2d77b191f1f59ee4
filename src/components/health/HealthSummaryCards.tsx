import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkCard } from '@/components/ui/LinkCard';
import type { HealthStatus } from '@/domain/health/status';
import { useLatestHealthSample } from '@/hooks/health/useHealthSamples';
import { useHealthStatus, useShownHealthTypes } from '@/hooks/health/useHealthStatus';
import { useIsCompact } from '@/hooks/useIsCompact';

import { WeightSummaryCard } from './body/WeightSummaryCard';
import { ReadFailureNotice } from './connection/ReadFailureNotice';
import { SleepSummaryCard } from './sleep/SleepSummaryCard';

const CONNECTABLE_STATUSES: HealthStatus[] = ['disconnected', 'denied', 'installRequired'];

function HealthTabLink(texts: { title: string; subtitle: string }): ReactElement {
  return (
    <LinkCard icon="heart" color="training" onPress={() => router.navigate('/health')} {...texts} />
  );
}

/** Today's sleep and weight, or the way to get them. */
export function HealthSummaryCards({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const status = useHealthStatus();
  const shownTypes = useShownHealthTypes();
  const latestWeight = useLatestHealthSample('weight', date);
  const isCompact = useIsCompact();
  const cardClass = isCompact ? '' : 'flex-1';
  return (
    <>
      {status === 'failed' && <ReadFailureNotice />}
      {(shownTypes.length > 0 || latestWeight !== null) && (
        <View className={isCompact ? 'gap-3' : 'flex-row gap-3'}>
          {shownTypes.includes('sleep') && (
            <View className={cardClass}>
              <SleepSummaryCard date={date} />
            </View>
          )}
          <View className={cardClass}>
            <WeightSummaryCard date={date} />
          </View>
        </View>
      )}
      {CONNECTABLE_STATUSES.includes(status) && (
        <HealthTabLink
          title={t('health.status.disconnected.title')}
          subtitle={t('health.connectHint')}
        />
      )}
      {status === 'empty' && (
        <HealthTabLink
          title={t('health.status.empty.title')}
          subtitle={t('health.checkAccessHint')}
        />
      )}
    </>
  );
}
