import { createSearchMatcher } from './search';

it.each([
  ['apfel', 'Äpfel'],
  ['äpfel', 'Äpfel'],
  ['musli', 'Müsli'],
  ['muesli', 'Müsli'],
  ['müsli', 'Muesli'],
  ['weissbrot', 'Weißbrot'],
  ['creme', 'Crème fraîche'],
])('matches the spelling "%s" to %s', (query, text) => {
  expect(createSearchMatcher(query)(text)).toBe(true);
});

it('matches words in any order', () => {
  expect(createSearchMatcher(' curry  chick ')('Chicken curry')).toBe(true);
});

it.each(['%', '_', '.*'])('treats %s as plain text', (query) => {
  expect(createSearchMatcher(query)('Milk')).toBe(false);
});
