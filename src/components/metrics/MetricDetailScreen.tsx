import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { CardSegment } from '@/components/ui/CardSegment';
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
      <FlatList
        data={items}
        keyExtractor={getKey}
        contentContainerClassName="px-4 pb-6 pt-1"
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
        renderItem={({ item, index }) => (
          <CardSegment index={index} count={items.length}>
            {renderRow(item)}
          </CardSegment>
        )}
      />
    </Screen>
  );
}
