import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MetricRing } from '@/components/charts/MetricRing';
import { Text } from '@/components/ui/Text';
import type { Metric } from '@/constants/metrics';
import { sumNutrients, type Nutrients } from '@/domain/nutrition';
import { useFoodEntries } from '@/hooks/nutrition/useFoodEntries';
import { useNutrientFormatter } from '@/hooks/nutrition/useNutrientFormatter';
import { useTargets } from '@/hooks/settings/useTargets';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompact } from '@/hooks/useIsCompact';

interface FigureProps {
  metric: Metric;
  title: string;
  dayTotal: number;
  target: number;
  formatDifference: (difference: number) => string;
}

function PreviewFigure(props: FigureProps): ReactElement {
  const { metric, title, dayTotal, target, formatDifference } = props;
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const remainder = target - Math.round(dayTotal);
  const amount = formatDifference(Math.abs(remainder));
  return (
    <View accessible className="flex-1 flex-row items-center gap-2">
      <MetricRing metric={metric} progress={dayTotal / target} size={isCompact ? 36 : 44} />
      <View className="flex-1">
        <Text variant={isCompact ? 'label' : 'body'} weight="semibold">
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {t(remainder < 0 ? 'nutrition.overAfter' : 'nutrition.leftAfter', { amount })}
        </Text>
      </View>
    </View>
  );
}

interface Props {
  date: string;
  /** Null while the form's values are incomplete. */
  nutrients: Nutrients | null;
  /** The entry that `nutrients` replaces in the day's totals. */
  entryId?: string;
}

/** What a portion has, and where it leaves the day's targets. */
export function NutrientPreview({ date, nutrients, entryId }: Props): ReactElement {
  const { formatNumber } = useFormatter();
  const { formatGrams, formatKcal, formatProtein } = useNutrientFormatter();
  const { kcalTarget, proteinTargetG } = useTargets(date);
  const otherEntries = useFoodEntries(date).filter(({ id }) => id !== entryId);
  const dayTotals = sumNutrients(nutrients ? [...otherEntries, nutrients] : otherEntries);
  return (
    <View className="flex-row gap-2">
      <PreviewFigure
        metric="calories"
        title={formatKcal(nutrients?.kcal ?? null)}
        dayTotal={dayTotals.kcal}
        target={kcalTarget}
        formatDifference={formatNumber}
      />
      <PreviewFigure
        metric="protein"
        title={formatProtein(nutrients?.proteinG ?? null)}
        dayTotal={dayTotals.proteinG}
        target={proteinTargetG}
        formatDifference={formatGrams}
      />
    </View>
  );
}
