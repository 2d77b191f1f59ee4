import { findTargets, type DatedTargets, type Targets } from '@/domain/targets';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { dailyTargets } from '@/storage/schema';
import { listTargetHistory } from '@/storage/settings/targets';

export function useTargetHistory(): DatedTargets[] {
  return useStoreQuery(['targetHistory'], [dailyTargets], listTargetHistory);
}

/** The targets as they were on `date`. */
export function useTargets(date: string): Targets {
  return findTargets(useTargetHistory(), date);
}
