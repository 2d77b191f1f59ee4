import { eq } from 'drizzle-orm';

import { MINUTE_MS, toInstant, type Interval } from '@/domain/dates';
import type { ManualSample, ManualSampleInput } from '@/domain/health/samples';
import { manualHealthSamples } from '@/storage/schema';
import type { Store } from '@/storage/store';

/** The forms ask for no time, so an entry for a past date is the last one of that day. */
function getEntryTime(store: Store, date: string): number {
  return Math.min(store.getTime(), toInstant(date, '23:59'));
}

function getEntryInterval({ type, value }: ManualSampleInput, end: number): Interval {
  return { start: type === 'workout' ? end - value * MINUTE_MS : end, end };
}

/** Given a deleted sample, this is its Undo. */
export function insertManualSample(store: Store, sample: ManualSample): void {
  store.database.insert(manualHealthSamples).values(sample).onConflictDoNothing().run();
  store.markChanged(manualHealthSamples);
}

export function addManualSample(store: Store, input: ManualSampleInput): ManualSample {
  const interval = getEntryInterval(input, getEntryTime(store, input.date));
  const sample: ManualSample = { ...input, ...interval, id: store.createId(), isManual: true };
  insertManualSample(store, sample);
  return sample;
}

export function updateManualSample(
  store: Store,
  sample: ManualSample,
  input: ManualSampleInput,
): void {
  const end = input.date === sample.date ? sample.end : getEntryTime(store, input.date);
  store.database
    .update(manualHealthSamples)
    .set({ ...input, ...getEntryInterval(input, end) })
    .where(eq(manualHealthSamples.id, sample.id))
    .run();
  store.markChanged(manualHealthSamples);
}

export function deleteManualSample(store: Store, id: string): void {
  store.database.delete(manualHealthSamples).where(eq(manualHealthSamples.id, id)).run();
  store.markChanged(manualHealthSamples);
}
