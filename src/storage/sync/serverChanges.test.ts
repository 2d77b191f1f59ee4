import fc from 'fast-check';

import type { Change } from '@/api/sync';
import { findRow } from '@/storage/rows';
import { goals } from '@/storage/schema';

import { applyServerChanges } from './serverChanges';
import { createTestStore } from '../../../__tests__/support/createTestStore';

const GOAL = {
  title: 'Savings',
  unit: '',
  startValue: 0,
  targetValue: 1,
  startDate: '2027-01-22',
  deadline: null,
  status: 'active',
} as const;

function createGoalChange(rowId: string, fields: object = {}): Change {
  return { table: 'goals', rowId, op: 'upsert', updatedAt: 1, payload: { ...GOAL, ...fields } };
}

it('stores any text and any number with two decimals exactly', async () => {
  const { store } = await createTestStore();
  const anyTitle = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('007', '1e3', 'null', '[1, 2]', '"quoted" \\ back\tslash\n'),
  );
  const anyValue = fc.integer({ min: -1e11, max: 1e11 }).map((hundredths) => hundredths / 100);

  const property = fc.property(anyTitle, anyValue, (title, targetValue) => {
    const id = store.createId();
    applyServerChanges(store, [createGoalChange(id, { title, targetValue })]);
    expect(findRow(store, goals, id)).toEqual({ ...GOAL, id, updatedAt: 1, title, targetValue });
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it('reports no change for a version that is already stored, so no screen reads again', async () => {
  const { store } = await createTestStore();
  const change = createGoalChange(store.createId());
  applyServerChanges(store, [change]);
  const listener = jest.fn();
  store.subscribe(listener);

  applyServerChanges(store, [change]);

  expect(listener).not.toHaveBeenCalled();
});
