import type { PhoneMessage, WatchMessage } from '@/domain/watch/messages';

import { calculateWatchTotals } from './FakeWatch';
import phoneMessage from '../../targets/watch-tests/Fixtures/phone-message.json';
import totalsCases from '../../targets/watch-tests/Fixtures/totals.json';
import watchMessage from '../../targets/watch-tests/Fixtures/watch-message.json';

describe('calculateWatchTotals, like the watch app,', () => {
  it.each(totalsCases)('$name', ({ today, entryDate, expected }) => {
    const { summary } = phoneMessage as PhoneMessage;
    const { entries } = watchMessage as WatchMessage;
    const pendingEntries = entries.map((entry) => ({ ...entry, date: entryDate }));

    expect(calculateWatchTotals(summary!, today, pendingEntries)).toEqual(expected);
  });
});
