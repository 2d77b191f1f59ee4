import { findMedianSleepTime, listSleepDays } from './sleepDays';
import { createSample } from '../../../__tests__/support/healthSamples';

function createPeriod(startTime: string, endTime: string) {
  const [start, end] = [Date.parse(startTime), Date.parse(endTime)];
  return createSample({
    type: 'sleep',
    date: endTime.slice(0, 10),
    start,
    end,
    value: (end - start) / 60_000,
  });
}

it('takes bedtime and wake time from the night, not from a nap', () => {
  const night = createPeriod('2027-01-21T23:00', '2027-01-22T07:00');
  const nap = createPeriod('2027-01-22T14:00', '2027-01-22T14:30');

  expect(listSleepDays([night, nap])).toMatchObject([{ minutes: 510, mainPeriod: night }]);
});

it('orders a bedtime after midnight later than one before it', () => {
  const days = listSleepDays([
    createPeriod('2027-01-19T22:30', '2027-01-20T07:00'),
    createPeriod('2027-01-21T00:40', '2027-01-21T07:00'),
    createPeriod('2027-01-21T23:50', '2027-01-22T07:00'),
  ]);

  expect(findMedianSleepTime(days, 'start')).toBe('23:50');
});
