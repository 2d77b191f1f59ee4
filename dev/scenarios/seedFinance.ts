import { getBuiltInCategoryId } from '@/domain/categories';
import { getMonth, shiftDate, toInstant } from '@/domain/dates';
import { sumValues } from '@/domain/numbers';
import type { Language } from '@/domain/profile';
import { createOccurrence, findNextOccurrence, listDueDates } from '@/domain/recurrence';
import type { Payment, Transaction } from '@/domain/transactions';
import { insertBuiltInCategories } from '@/storage/finance/categories';
import { budgets, recurringEntries, transactions } from '@/storage/schema';
import type { Store } from '@/storage/store';

import {
  BUDGETS,
  LATEST_PURCHASES,
  MONTH_TO_DATE,
  MONTHLY_PAYMENTS,
  PURCHASES,
  type DemoPayment,
} from './demoPayments';
import { insertRows, type SeedContext } from './seeding';

const PURCHASE_TIMES = ['08:10', '10:45', '12:30'];
const LATEST_PURCHASE_TIME = '13:15';

function createPayment(demoPayment: DemoPayment, language: Language): Payment {
  return {
    amountCents: demoPayment.amountCents,
    kind: demoPayment.category === 'salary' ? 'income' : 'expense',
    categoryId: getBuiltInCategoryId(demoPayment.category),
    note: demoPayment[language],
  };
}

function createPurchase(store: Store, payment: Payment, date: string, time: string): Transaction {
  const createdAt = toInstant(date, time);
  const id = store.createId();
  return {
    ...payment,
    id,
    date,
    createdAt,
    updatedAt: createdAt,
    recurringId: null,
    origin: 'phone',
  };
}

function scalePrice(amountCents: number, factor: number): number {
  return Math.max(10, Math.floor((amountCents * factor) / 10) * 10);
}

/** Changes the amounts of `purchases` in proportion, so that they add up to `totalCents`. */
function scaleToTotal(purchases: Transaction[], totalCents: number): void {
  const sumAmounts = (): number => sumValues(purchases.map(({ amountCents }) => amountCents));
  const factor = totalCents / sumAmounts();
  for (const purchase of purchases) purchase.amountCents = scalePrice(purchase.amountCents, factor);
  if (purchases[0]) purchases[0].amountCents += totalCents - sumAmounts();
}

function seedPurchases({ store, language, today, dates, random }: SeedContext): void {
  const payments = PURCHASES.map((demoPayment) => createPayment(demoPayment, language));
  const pastDates = dates.slice(0, -1);
  const purchases = pastDates.flatMap((date) =>
    PURCHASE_TIMES.map((time) => {
      const payment = random.pickItem(payments);
      const amountCents = scalePrice(payment.amountCents, random.getInteger(75, 125) / 100);
      return createPurchase(store, { ...payment, amountCents }, date, time);
    }),
  );

  const isInCurrentMonth = (date: string): boolean => getMonth(date) === getMonth(today);
  const dayShare = pastDates.filter(isInCurrentMonth).length / MONTH_TO_DATE.dayCount;
  for (const { category, amountCents } of MONTH_TO_DATE.totals) {
    const categoryId = getBuiltInCategoryId(category);
    scaleToTotal(
      purchases.filter((row) => row.categoryId === categoryId && isInCurrentMonth(row.date)),
      Math.round(amountCents * dayShare),
    );
  }

  const latestPurchases = LATEST_PURCHASES.map((demoPayment, index) =>
    createPurchase(
      store,
      createPayment(demoPayment, language),
      shiftDate(today, -index),
      LATEST_PURCHASE_TIME,
    ),
  );
  insertRows(store, transactions, [...purchases, ...latestPurchases]);
}

function seedRecurringEntries({ store, language, today, dates }: SeedContext): void {
  const firstMonth = getMonth(dates[0] ?? today);
  for (const demoPayment of MONTHLY_PAYMENTS) {
    const startDate = `${firstMonth}-${demoPayment.dayOfMonth}`;
    const entry = {
      ...createPayment(demoPayment, language),
      id: store.createId(),
      updatedAt: toInstant(startDate),
      interval: 'monthly' as const,
      startDate,
      endDate: null,
      active: true,
    };
    const occurrences = listDueDates({ ...entry, nextDue: startDate }, today).map((date) => ({
      ...createOccurrence(entry, date),
      updatedAt: 0,
    }));
    const nextDue = findNextOccurrence(entry, shiftDate(today, 1));
    insertRows(store, recurringEntries, [{ ...entry, nextDue }]);
    insertRows(store, transactions, occurrences);
  }
}

export function seedFinance(context: SeedContext): void {
  const { store } = context;
  insertBuiltInCategories(store);
  seedPurchases(context);
  seedRecurringEntries(context);
  insertRows(
    store,
    budgets,
    BUDGETS.map(({ category, limitCents }) => ({
      id: store.createId(),
      updatedAt: store.getTime(),
      categoryId: getBuiltInCategoryId(category),
      month: null,
      limitCents,
    })),
  );
}
