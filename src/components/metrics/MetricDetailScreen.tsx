import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { METRIC_STYLES, type Metric } from '@/constants/metrics';
import type { PeriodSelection } from '@/hooks/metrics/usePeriodSelection';

import { PeriodControls } from './PeriodControls';

interface Props<Item> {
  metric: Metric;
  selection: PeriodSelection;
  actions?: ReactNode;
  /** The cards above the list. They are mounted anew for each period. */
  children: ReactNode;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

/** The detail screen of every metric: period controls, a chart and the list of values. */
export function MetricDetailScreen<Item>({
  metric,
  selection,
  actions,
  children,
  items,
  getKey,
  renderRow,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { length, endDate } = selection.period;
  return (
    <Screen
      header={<ScreenHeader title={t(`metrics.names.${metric}`)}>{actions}</ScreenHeader>}
      isScrollable={false}
    >
      <CardList
        data={items}
        keyExtractor={getKey}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <PeriodControls {...selection} />
            <View key={length + endDate} className="gap-3">
              {children}
            </View>
          </View>
        }
        ListEmptyComponent={
          <Card>
            <EmptyState
              {...METRIC_STYLES[metric]}
              title={t('metrics.emptyTitle')}
              message={t('metrics.emptyMessage')}
            />
          </Card>
        }
        renderRow={renderRow}
      />
    </Screen>
  );
}
