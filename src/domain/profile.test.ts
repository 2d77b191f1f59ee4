import { createDefaultProfile } from './profile';

const LOCALE = { languageCodes: ['en'], regionCode: 'GB', currencyCode: 'GBP' };

it.each([
  [['de'], 'de'],
  [['fr', 'de', 'en'], 'de'],
  [['fr'], 'en'],
])('picks the language for %j', (languageCodes, expected) => {
  expect(createDefaultProfile({ ...LOCALE, languageCodes }).language).toBe(expected);
});

it('takes units and currency from the region', () => {
  const profile = createDefaultProfile({ ...LOCALE, regionCode: 'US', currencyCode: 'USD' });

  expect(profile).toMatchObject({ unitWeight: 'lb', unitVolume: 'oz', currency: 'USD' });
});
