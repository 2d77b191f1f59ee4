import { addFoodEntry } from './foodEntries';
import { getDayTotals, listDailyValues } from './totals';
import { addWaterEntry } from './waterEntries';
import { createTestStore } from '../../../__tests__/support/createTestStore';
import { TODAY } from '../../../__tests__/support/dates';
import { addTestFood } from '../../../__tests__/support/foods';

const WEEK = { startDate: '2027-01-16', endDate: TODAY };

it('lists the total of each logged day in the range', async () => {
  const { store } = await createTestStore();
  const food = addTestFood(store);
  for (const date of ['2027-01-15', '2027-01-16', TODAY, TODAY, '2027-01-23']) {
    addFoodEntry(store, food, { date, meal: 'lunch', amountG: 200 });
  }

  expect(listDailyValues(store, 'calories', WEEK, 'ml')).toEqual([
    ['2027-01-16', 500],
    [TODAY, 1000],
  ]);
});

it('lists a day whose only entry has no protein as 0 g', async () => {
  const { store } = await createTestStore();
  const food = addTestFood(store, { proteinPer100: 0 });

  addFoodEntry(store, food, { date: TODAY, meal: 'snack', amountG: 10 });

  expect(listDailyValues(store, 'protein', WEEK, 'ml')).toEqual([[TODAY, 0]]);
});

it.each([
  ['seven entries of 250 ml', 59.2, 7, 250],
  ['four entries of 16 oz', 64, 4, 473],
  ['eight entries of 8 oz', 64, 8, 237],
  ['six entries of 16 oz', 96, 6, 473],
])('adds up %s to %p oz', async (_description, expected, entryCount, amountMl) => {
  const { store } = await createTestStore();

  for (let index = 0; index < entryCount; index++) addWaterEntry(store, { date: TODAY, amountMl });

  expect(listDailyValues(store, 'water', WEEK, 'oz')).toEqual([[TODAY, expected]]);
});

it('gives a day without entries totals of 0', async () => {
  const { store } = await createTestStore();

  expect(getDayTotals(store, TODAY, 'ml')).toEqual({ kcal: 0, proteinG: 0, waterMl: 0 });
});
