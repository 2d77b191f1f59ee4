import type { BuiltInCategoryKey } from '@/domain/categories';
import type { Language } from '@/domain/profile';

export interface DemoPayment extends Record<Language, string> {
  category: BuiltInCategoryKey;
  amountCents: number;
}

/** `amountCents` is a typical price, which the seed varies. */
export const PURCHASES: readonly DemoPayment[] = [
  { category: 'food', en: 'Supermarket', de: 'Supermarkt', amountCents: 1700 },
  { category: 'food', en: 'Supermarket', de: 'Supermarkt', amountCents: 1200 },
  { category: 'food', en: 'Organic shop', de: 'Bioladen', amountCents: 1300 },
  { category: 'food', en: 'Fruit and vegetables', de: 'Obst und Gemüse', amountCents: 800 },
  { category: 'food', en: 'Drinks', de: 'Getränke', amountCents: 700 },
  { category: 'food', en: 'Bakery', de: 'Bäckerei', amountCents: 480 },
  { category: 'food', en: 'Bread rolls', de: 'Brötchen', amountCents: 300 },
  { category: 'transport', en: 'Bus ticket', de: 'Busfahrkarte', amountCents: 340 },
  { category: 'transport', en: 'Bike hire', de: 'Leihrad', amountCents: 300 },
  { category: 'transport', en: 'Day ticket', de: 'Tageskarte', amountCents: 880 },
  { category: 'leisure', en: 'Swimming pool', de: 'Schwimmbad', amountCents: 750 },
  { category: 'leisure', en: 'Bouldering', de: 'Bouldern', amountCents: 1300 },
  { category: 'leisure', en: 'Bookshop', de: 'Buchhandlung', amountCents: 1200 },
  { category: 'eatingOut', en: 'Coffee', de: 'Kaffee', amountCents: 380 },
  { category: 'eatingOut', en: 'Lunch', de: 'Mittagstisch', amountCents: 1250 },
  { category: 'shopping', en: 'Household goods', de: 'Drogerie', amountCents: 1500 },
  { category: 'health', en: 'Pharmacy', de: 'Apotheke', amountCents: 800 },
];

/** Today's purchase, then yesterday's last one. */
export const LATEST_PURCHASES: readonly DemoPayment[] = [
  { category: 'food', en: 'Weekly market', de: 'Wochenmarkt', amountCents: 2380 },
  { category: 'leisure', en: 'Cinema', de: 'Kino', amountCents: 2400 },
];

/** What `PURCHASES` add up to in the current month after `dayCount` days: one budget at each level. */
export const MONTH_TO_DATE = {
  dayCount: 21,
  totals: [
    { category: 'food', amountCents: 22_620 },
    { category: 'leisure', amountCents: 14_100 },
    { category: 'transport', amountCents: 5800 },
    { category: 'eatingOut', amountCents: 6240 },
    { category: 'shopping', amountCents: 4715 },
    { category: 'health', amountCents: 2146 },
  ],
} as const;

export const MONTHLY_PAYMENTS: readonly (DemoPayment & { dayOfMonth: string })[] = [
  { category: 'salary', en: 'Salary', de: 'Gehalt', amountCents: 285_000, dayOfMonth: '01' },
  { category: 'housing', en: 'Rent', de: 'Miete', amountCents: 78_000, dayOfMonth: '01' },
  { category: 'subscriptions', en: 'Phone', de: 'Handy', amountCents: 1900, dayOfMonth: '05' },
  { category: 'subscriptions', en: 'Music', de: 'Musik', amountCents: 1099, dayOfMonth: '15' },
  { category: 'housing', en: 'Internet', de: 'Internet', amountCents: 3999, dayOfMonth: '28' },
];

export const BUDGETS = [
  { category: 'food', limitCents: 30_000 },
  { category: 'leisure', limitCents: 15_000 },
  { category: 'transport', limitCents: 12_000 },
] as const;
