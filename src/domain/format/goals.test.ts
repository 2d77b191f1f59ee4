import type { Language } from '@/domain/profile';
import { createI18n } from '@/locales/i18n';

import { createDateFormatter } from './dates';
import { createGoalFormatter } from './goals';
import { createNumberFormatter } from './numbers';
import { createGoal, WEIGHT_GOAL } from '../../../__tests__/support/goals';

function createFormatter(language: Language = 'en') {
  const today = '2027-01-22';
  const localeTag = { en: 'en-GB', de: 'de-DE' }[language];
  const { t } = createI18n(localeTag);
  const formatter = {
    ...createNumberFormatter(localeTag, { currency: 'EUR', unitVolume: 'ml', unitWeight: 'kg' }),
    ...createDateFormatter(localeTag, today, t),
  };
  return createGoalFormatter({ formatter, language, today, t });
}

it.each([
  ['en', 3200, '€', '€3,200'],
  ['en', -12.5, '€', '−€12.50'],
  ['de', 3200.5, '€', '3.200,50\u00a0€'],
  ['en', 78.3, 'kg', '78.3\u00a0kg'],
  ['en', 12, '', '12'],
] as const)('formats in %s the value %d with the unit "%s"', (language, value, unit, expected) => {
  expect(createFormatter(language).formatValue(value, unit)).toBe(expected);
});

it.each([
  [4999, '99%'],
  [5000, '100%'],
])('formats %d of 5000 as %s', (currentValue, expected) => {
  expect(createFormatter().formatProgress(createGoal({ currentValue }))).toBe(expected);
});

it.each([
  ['2027-06-30', '€79.25 a week until 30 Jun'],
  ['2027-01-29', '€1,800 a week until 29 Jan'],
  ['2027-01-28', '€1,800 to go by 28 Jan'],
  ['2027-01-22', '€1,800 to go · deadline today'],
  ['2027-01-21', 'The deadline was 21 Jan'],
  [null, 'No deadline'],
])('describes the deadline %s on 22 January as "%s"', (deadline, expected) => {
  expect(createFormatter().describeStatus(createGoal({ deadline }))).toBe(expected);
});

it('does not describe an achieved goal as overdue', () => {
  const goal = createGoal({ currentValue: 5000, deadline: '2027-01-21' });

  expect(createFormatter().describeStatus(goal)).toBe('Achieved');
});

it('names the start of a goal that does not count up from zero', () => {
  const goal = createGoal({ ...WEIGHT_GOAL, currentValue: 78.3 });

  expect(createFormatter().describeValues(goal)).toBe('78.3\u00a0kg · from 82 to 75\u00a0kg');
});
