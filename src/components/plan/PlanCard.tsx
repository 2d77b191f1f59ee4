import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { usePlanItems } from '@/hooks/plan/usePlan';

import { PlanHeader } from './PlanHeader';
import { PlanList } from './PlanList';

export function PlanCard({ date }: { date: string }): ReactElement {
  const items = usePlanItems(date);
  const [reorderingDate, setReorderingDate] = useState<string | null>(null);
  const isReordering = reorderingDate === date && items.length > 1;
  return (
    <Card padding="rows">
      <PlanHeader
        date={date}
        items={items}
        isReordering={isReordering}
        onToggleReordering={() => setReorderingDate(isReordering ? null : date)}
      />
      {/* Mounted even when empty: unmounting drops the scroll gesture that it shares with the page. */}
      <PlanList date={date} items={items} isReordering={isReordering} />
    </Card>
  );
}
