import type { NutrientsPer100 } from '@/domain/foods';
import type { Nutrients } from '@/domain/nutrition';
import type { VolumeUnit } from '@/domain/profile';
import type { Targets } from '@/domain/targets';

// targets/watch/Core declares the same types in Swift. The tests of both sides read the fixtures
// in targets/watch-tests/Fixtures.

/** A frequent food at its last amount. `kcal` and `proteinG` are for that amount. */
export interface QuickFood extends NutrientsPer100, Nutrients {
  id: string;
  name: string;
  amountG: number;
}

export type EntryContent =
  | { kind: 'water'; amountMl: number }
  | { kind: 'food'; food: QuickFood }
  | { kind: 'expense'; amountCents: number; categoryId: string };

export interface QuickEntry {
  id: string;
  sequence: number;
  /** The watch's local date. */
  date: string;
  /** The watch's local time of day. */
  time: string;
  createdAt: number;
  content: EntryContent;
}

export const MAX_ENTRIES_PER_MESSAGE = 50;

/** The watch's oldest entries without a receipt. An empty list only asks for a summary. */
export interface WatchMessage {
  entries: QuickEntry[];
}

export interface Receipt {
  /** The id of a `QuickEntry`. */
  id: string;
  status: 'applied' | 'rejected';
}

export interface WatchTotals extends Nutrients {
  waterMl: number;
  steps: number | null;
}

export interface ExpenseCategory {
  id: string;
  name: string;
  /** The name of an SF Symbol. */
  symbolName: string;
}

export interface WatchSummary {
  /** `totals` is valid for this date only. */
  date: string;
  totals: WatchTotals;
  targets: Targets;
  settings: {
    localeTag: string;
    unitVolume: VolumeUnit;
    currency: string;
    currencyFractionDigits: number;
  };
  quickWaterAmountsMl: readonly number[];
  foods: QuickFood[];
  categories: ExpenseCategory[];
}

/** Totals and receipts arrive together, so the watch never counts an entry twice or not at all. */
export interface PhoneMessage {
  receipts: Receipt[];
  /** Null after the user has erased the phone's data. */
  summary: WatchSummary | null;
}
