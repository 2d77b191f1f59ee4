export const FOOD_DATA_URL = 'https://world.openfoodfacts.org';
export const FOOD_DATA_LICENCE_URL = 'https://opendatacommons.org/licenses/odbl/1-0/';

export const CREDITS = [
  { subject: 'foodData', name: 'Open Food Facts', url: FOOD_DATA_URL },
  { subject: 'foodDatabaseLicence', name: 'Open Database License', url: FOOD_DATA_LICENCE_URL },
  {
    subject: 'foodContentsLicence',
    name: 'Database Contents License',
    url: 'https://opendatacommons.org/licenses/dbcl/1-0/',
  },
  { subject: 'currencyNames', name: 'Unicode CLDR', url: 'https://cldr.unicode.org' },
  { subject: 'typeface', name: 'Inter', url: 'https://rsms.me/inter/' },
  { subject: 'icons', name: 'Ionicons', url: 'https://ionic.io/ionicons' },
] as const;
