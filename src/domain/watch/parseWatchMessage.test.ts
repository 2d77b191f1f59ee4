import { parseWatchMessage } from './parseWatchMessage';
import {
  createEntry,
  encodeMessage,
  EXPENSE,
  FOOD,
  getEntryId,
  WATER,
} from '../../../__tests__/support/watch';
import watchMessage from '../../../targets/watch-tests/Fixtures/watch-message.json';

const changeFood = (changes: object) => ({ ...FOOD, food: { ...FOOD.food, ...changes } });

describe('parseWatchMessage', () => {
  it('accepts what the watch app sends', () => {
    const actual = parseWatchMessage(JSON.stringify(watchMessage));

    expect(actual).toEqual({ validEntries: watchMessage.entries, invalidEntryIds: [] });
  });

  it('sorts entries by their sequence number', () => {
    const json = encodeMessage(createEntry(10), createEntry(2), createEntry(9));

    const { validEntries } = parseWatchMessage(json);

    expect(validEntries.map(({ sequence }) => sequence)).toEqual([2, 9, 10]);
  });

  it.each([
    ['3,000 ml', { ...WATER, amountMl: 3000 }],
    [
      '5,000 g at the nutrient limits',
      changeFood({ amountG: 5000, kcalPer100: 900, proteinPer100: 100 }),
    ],
    ['a food without nutrients', changeFood({ kcalPer100: 0, proteinPer100: 0 })],
    ['an expense of 10,000,000', { ...EXPENSE, amountCents: 1_000_000_000 }],
  ])('accepts %s', (_, content) => {
    const { validEntries } = parseWatchMessage(encodeMessage(createEntry(1, { content })));

    expect(validEntries).toHaveLength(1);
  });

  it.each([
    ['0 ml', { content: { ...WATER, amountMl: 0 } }],
    ['3,001 ml', { content: { ...WATER, amountMl: 3001 } }],
    ['an amount as text', { content: { ...WATER, amountMl: '250' } }],
    ['5,001 g', { content: changeFood({ amountG: 5001 }) }],
    ['901 kcal per 100 g', { content: changeFood({ kcalPer100: 901 }) }],
    ['101 g of protein per 100 g', { content: changeFood({ proteinPer100: 101 }) }],
    ['a food without a name', { content: changeFood({ name: '' }) }],
    ['a missing food', { content: { kind: 'food' } }],
    ['a negative expense', { content: { ...EXPENSE, amountCents: -450 } }],
    ['half a cent', { content: { ...EXPENSE, amountCents: 0.5 } }],
    ['an expense above 10,000,000', { content: { ...EXPENSE, amountCents: 1_000_000_001 } }],
    ['an unknown kind', { content: { kind: 'coffee', amountMl: 250 } }],
    ['missing content', { content: undefined }],
    ['30 February', { date: '2027-02-30' }],
    ['the time 24:00', { time: '24:00' }],
  ])('reports an entry with %s as invalid', (_, changes) => {
    const actual = parseWatchMessage(encodeMessage({ ...createEntry(1), ...changes }));

    expect(actual).toEqual({ validEntries: [], invalidEntryIds: [getEntryId(1)] });
  });

  it('skips entries without an id', () => {
    const actual = parseWatchMessage(encodeMessage(null, 7, { id: 7 }, createEntry(1)));

    expect(actual).toEqual({ validEntries: [createEntry(1)], invalidEntryIds: [] });
  });

  it.each(['', '{"entries": [', 'null', '[]', '{"entries": 1}'])(
    'finds no entries in %j',
    (json) => {
      expect(parseWatchMessage(json)).toEqual({ validEntries: [], invalidEntryIds: [] });
    },
  );
});
