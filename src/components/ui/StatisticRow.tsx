import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompact } from '@/hooks/useIsCompact';

import { Text } from './Text';

export interface Statistic {
  label: string;
  value: string;
  /** Under the value: "over 6 days". */
  detail?: string;
}

/** The labelled figures under a chart. They wrap rather than truncate. */
export function StatisticRow({ statistics }: { statistics: readonly Statistic[] }): ReactElement {
  const valueVariant = useIsCompact() ? 'label' : 'body';
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2 border-t border-border pt-3">
      {statistics.map(({ label, value, detail }) => (
        <View key={label} accessible className="max-w-full grow">
          <Text variant="detail" color="muted">
            {label}
          </Text>
          <Text variant={valueVariant} weight="semibold">
            {value}
          </Text>
          {detail !== undefined && (
            <Text variant="footnote" color="muted">
              {detail}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
