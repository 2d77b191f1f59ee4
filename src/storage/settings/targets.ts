import { deriveRowId } from '@/domain/rows';
import type { DatedTargets, Targets } from '@/domain/targets';
import { saveRow } from '@/storage/rows';
import { dailyTargets } from '@/storage/schema';
import type { Store } from '@/storage/store';

export function listTargetHistory(store: Store): DatedTargets[] {
  return store.database.select().from(dailyTargets).orderBy(dailyTargets.effectiveDate).all();
}

/** Days before `effectiveDate` keep their targets. */
export function saveTargets(store: Store, effectiveDate: string, targets: Targets): void {
  saveRow(store, dailyTargets, {
    ...targets,
    effectiveDate,
    id: deriveRowId('daily_targets', effectiveDate),
  });
}
