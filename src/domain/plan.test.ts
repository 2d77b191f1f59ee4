import {
  calculateDurationMin,
  calculateEndTime,
  findPlanHighlight,
  getNextFullHour,
  type PlanItem,
} from './plan';

function createItem(id: string, startTime: string | null, durationMin: number | null): PlanItem {
  const date = '2027-01-22';
  return { id, updatedAt: 0, date, title: id, startTime, durationMin, done: false, sortIndex: 0 };
}

describe('findPlanHighlight', () => {
  const dentist = createItem('dentist', '14:30', 45);
  const call = createItem('call', '19:00', null);

  it.each([
    ['14:29', { itemId: 'dentist', kind: 'next' }],
    ['14:30', { itemId: 'dentist', kind: 'current' }],
    ['15:14', { itemId: 'dentist', kind: 'current' }],
    ['15:15', { itemId: 'call', kind: 'next' }],
    ['19:00', { itemId: 'call', kind: 'current' }],
    ['19:01', null],
  ])('at %s gives %j', (time, expectedHighlight) => {
    const items = [createItem('books', null, null), call, dentist];

    expect(findPlanHighlight(items, time)).toEqual(expectedHighlight);
  });

  it('skips a completed item', () => {
    expect(findPlanHighlight([{ ...dentist, done: true }, call], '14:40')?.itemId).toBe('call');
  });

  it('prefers the later start of two overlapping items', () => {
    const work = createItem('work', '09:00', 480);

    expect(findPlanHighlight([work, dentist], '14:40')?.itemId).toBe('dentist');
  });
});

it('wraps an end time at midnight', () => {
  expect(calculateEndTime('23:30', 95)).toBe('01:05');
});

it.each([
  ['14:30', '15:15', 45],
  ['23:30', '01:00', 90],
  ['14:30', '14:30', null],
])('gives %s to %s a duration of %s', (startTime, endTime, expectedDurationMin) => {
  expect(calculateDurationMin(startTime, endTime)).toBe(expectedDurationMin);
});

it.each(['14:00', '14:59'])('gives 15:00 as the next full hour after %s', (time) => {
  expect(getNextFullHour(time)).toBe('15:00');
});
