import { deleteBudget, listBudgetUsage, saveBudget } from '@/storage/finance/budgets';
import {
  addRecurringEntry,
  deleteRecurringEntry,
  materializeRecurringEntries,
  pauseRecurringEntry,
  updateRecurringEntry,
} from '@/storage/finance/recurringEntries';
import { deleteRow, updateRow } from '@/storage/rows';
import { transactions } from '@/storage/schema';

import { HOUSING_ID, listAllTransactions, RENT } from '../support/finance';
import {
  createPhonePair,
  listPushedBatches,
  syncInOrder,
  type Phone,
} from '../support/server/phones';

async function createPairWithRent() {
  const pair = await createPhonePair('2027-02-10T09:00:00');
  const rentId = addRecurringEntry(
    pair.phoneA.store,
    { ...RENT, date: '2027-01-01' },
    '2027-02-10',
  );
  await syncInOrder(pair.phoneA, pair.phoneB);
  return { ...pair, rentId };
}

function openApp(phone: Phone, date: string) {
  phone.setTime(`${date}T09:00:00`);
  materializeRecurringEntries(phone.store, date);
}

/** Each payment as "month: amount". */
function listPayments(phone: Phone) {
  return listAllTransactions(phone.store).map(
    ({ date, amountCents }) => `${date.slice(5, 7)}: ${amountCents / 100}`,
  );
}

describe('a recurring entry', () => {
  it('gives one transaction per date when two offline phones materialise it', async () => {
    const { phoneA, phoneB } = await createPairWithRent();
    openApp(phoneA, '2027-04-02');
    openApp(phoneB, '2027-04-03');

    await syncInOrder(phoneA, phoneB, phoneA);

    const expected = ['01: 800', '02: 800', '03: 800', '04: 800'];
    expect([listPayments(phoneA), listPayments(phoneB)]).toEqual([expected, expected]);
  });

  it('keeps June deleted and July at 850 when a stale phone materialises both', async () => {
    const { phoneA, phoneB } = await createPairWithRent();
    openApp(phoneA, '2027-07-02');
    const [june, july] = listAllTransactions(phoneA.store).slice(5);
    deleteRow(phoneA.store, transactions, june!.id);
    updateRow(phoneA.store, transactions, july!.id, { amountCents: 85_000 });
    openApp(phoneB, '2027-07-20');

    await syncInOrder(phoneA, phoneB, phoneA);

    const expected = ['01: 800', '02: 800', '03: 800', '04: 800', '05: 800', '07: 850'];
    expect([listPayments(phoneA), listPayments(phoneB)]).toEqual([expected, expected]);
  });

  it.each([
    ['paused', pauseRecurringEntry],
    ['deleted', deleteRecurringEntry],
  ])(
    'that was %s in February leaves no rent from a phone opened offline in May',
    async (_, stopEntry) => {
      const { phoneA, phoneB, rentId } = await createPairWithRent();
      stopEntry(phoneA.store, rentId, '2027-02-10');
      openApp(phoneB, '2027-05-20');

      await syncInOrder(phoneA, phoneB, phoneA);

      const expected = ['01: 800', '02: 800'];
      expect([listPayments(phoneA), listPayments(phoneB)]).toEqual([expected, expected]);
    },
  );

  it('is materialised again with the amount that another phone has set', async () => {
    const { phoneA, phoneB, rentId } = await createPairWithRent();
    const raisedRent = { ...RENT, amountCents: 90_000, date: '2027-03-01' };
    updateRecurringEntry(phoneA.store, rentId, raisedRent, '2027-02-10');
    openApp(phoneB, '2027-04-20');

    await syncInOrder(phoneA, phoneB, phoneA);

    const expected = ['01: 800', '02: 800', '03: 900', '04: 900'];
    expect([listPayments(phoneA), listPayments(phoneB)]).toEqual([expected, expected]);
  });

  it('keeps an occurrence that the user edited before a pause arrived', async () => {
    const { phoneA, phoneB, rentId } = await createPairWithRent();
    pauseRecurringEntry(phoneA.store, rentId, '2027-02-10');
    openApp(phoneB, '2027-04-20');
    updateRow(phoneB.store, transactions, listAllTransactions(phoneB.store)[2]!.id, {
      amountCents: 40_000,
    });

    await syncInOrder(phoneA, phoneB);

    expect(listPayments(phoneB)).toEqual(['01: 800', '02: 800', '03: 400']);
  });

  it('is pushed after its occurrences', async () => {
    const { phoneA } = await createPairWithRent();

    const actual = listPushedBatches(phoneA)
      .at(-1)
      ?.map(({ table }) => table);

    expect(actual).toEqual(['transactions', 'transactions', 'recurring_entries']);
  });
});

describe('two budgets for one category and month', () => {
  async function createPairWithBudgets() {
    const { phoneA, phoneB } = await createPhonePair('2027-01-22T09:00:00');
    saveBudget(
      phoneA.store,
      { categoryId: HOUSING_ID, limitCents: 30_000, scope: 'everyMonth' },
      '2027-01',
    );
    phoneB.setTime('2027-01-22T10:00:00');
    saveBudget(
      phoneB.store,
      { categoryId: HOUSING_ID, limitCents: 40_000, scope: 'everyMonth' },
      '2027-01',
    );
    await syncInOrder(phoneA, phoneB, phoneA);
    return { phoneA, phoneB };
  }

  const listLimits = ({ store }: Phone) =>
    listBudgetUsage(store, '2027-01').map(({ limitCents }) => limitCents);

  it('count as the newer one on both phones', async () => {
    const { phoneA, phoneB } = await createPairWithBudgets();

    expect([listLimits(phoneA), listLimits(phoneB)]).toEqual([[40_000], [40_000]]);
  });

  it('are deleted together', async () => {
    const { phoneA, phoneB } = await createPairWithBudgets();

    deleteBudget(phoneA.store, { categoryId: HOUSING_ID, month: null });
    await syncInOrder(phoneA, phoneB);

    expect([listLimits(phoneA), listLimits(phoneB)]).toEqual([[], []]);
  });
});
