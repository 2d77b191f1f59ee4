import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import { calculateMonthlyAverageCents, type RecurringEntry } from '@/domain/recurrence';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';

export function RecurringSummaryCard({
  entries,
}: {
  entries: readonly RecurringEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { currency } = useProfile();
  return (
    <Card className="gap-3">
      <Text variant="caption" color="muted" role="heading">
        {t('finance.recurring.monthlyAverage')}
      </Text>
      <StatisticRow
        statistics={(['income', 'expense'] as const).map((kind) => {
          const entriesOfKind = entries.filter((entry) => entry.kind === kind);
          return {
            label: t(`finance.totals.${kind}`),
            value: formatMoney(calculateMonthlyAverageCents(entriesOfKind, currency)),
          };
        })}
      />
    </Card>
  );
}
