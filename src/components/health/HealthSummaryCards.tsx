import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { HealthStatus } from '@/domain/health/status';
import { useLatestHealthSample } from '@/hooks/health/useHealthSamples';
import { useHealthStatus, useShownHealthTypes } from '@/hooks/health/useHealthStatus';
import { useIsCompact } from '@/hooks/useIsCompact';

import { WeightSummaryCard } from './body/WeightSummaryCard';
import { ReadFailureNotice } from './connection/ReadFailureNotice';
import { SleepSummaryCard } from './sleep/SleepSummaryCard';

const CONNECTABLE_STATUSES: HealthStatus[] = ['disconnected', 'denied', 'installRequired'];

function HealthTabLink({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <Card padding="none">
      <Touchable
        accessibilityLabel={`${title}, ${subtitle}`}
        onPress={() => router.navigate('/health')}
        className="flex-row items-center gap-3 p-4"
      >
        <IconBadge icon="heart" color="training" size={42} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Touchable>
    </Card>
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
