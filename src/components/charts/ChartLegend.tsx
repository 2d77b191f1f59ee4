import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/context/appearance';
import { useIsCompact } from '@/hooks/useIsCompact';

const SWATCH_STROKES = {
  line: { x1: 1.5, x2: 13.5, strokeWidth: 3, strokeLinecap: 'round' },
  dashed: { x1: 0, x2: 15, strokeWidth: 2, strokeDasharray: [3, 3] },
  bar: { x1: 4, x2: 11, strokeWidth: 8, strokeLinecap: 'round' },
} as const;

export interface LegendItem {
  label: string;
  value?: string;
  color: ColorName;
  shape: keyof typeof SWATCH_STROKES;
}

/** Names the series of a chart. Screen readers get the chart's summary instead. */
export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactElement {
  const colors = useColors();
  // One item per line where space is tight, so that changing values never move the chart.
  const layoutClass = useIsCompact() ? '' : 'flex-row flex-wrap gap-x-3';
  return (
    <View className={layoutClass} aria-hidden>
      {items.map(({ label, value, color, shape }) => (
        <View key={label} className="flex-row items-center gap-1">
          <Svg width={15} height={8}>
            <Line {...SWATCH_STROKES[shape]} y1={4} y2={4} stroke={colors[color]} />
          </Svg>
          <Text variant="detail" color="muted" className="shrink">
            {label}
            {value !== undefined && <Text variant="detail" weight="semibold">{` ${value}`}</Text>}
          </Text>
        </View>
      ))}
    </View>
  );
}
