import { createClock } from './clock';

it('notifies at the start of the next minute', () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-22T23:59:40') });
  const tickTimes: number[] = [];
  createClock(Date.now).subscribe(() => tickTimes.push(Date.now()));

  jest.advanceTimersByTime(30_000);

  expect(tickTimes).toEqual([Date.parse('2027-01-23T00:00:00')]);
});
