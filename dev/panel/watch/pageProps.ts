import type { NumberFormatter } from '@/domain/format/numbers';
import type { EntryContent, WatchSummary, WatchTotals } from '@/domain/watch/messages';

import type { WatchTexts } from './texts';

export interface PageProps extends WatchTexts {
  summary: WatchSummary;
  totals: WatchTotals;
  formatter: NumberFormatter;
  onAdd: (content: EntryContent) => void;
}
