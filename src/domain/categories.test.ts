import { createI18n } from '@/locales/i18n';

import { createCategorySchema, getBuiltInCategoryId, getCategoryName } from './categories';
import { findFieldMessages } from './validation';

describe('getCategoryName', () => {
  const { t } = createI18n('de-DE');
  const id = getBuiltInCategoryId('food');

  it('translates a built-in category', () => {
    expect(getCategoryName({ id, name: null }, t)).toBe('Lebensmittel');
  });

  it('keeps the name of a renamed built-in category', () => {
    expect(getCategoryName({ id, name: 'Groceries' }, t)).toBe('Groceries');
  });

  it('names a category that has not been synced yet', () => {
    expect(getCategoryName(undefined, t)).toBe('Unbekannte Kategorie');
  });
});

describe('createCategorySchema', () => {
  const schema = createCategorySchema([
    { name: 'Food', archived: false },
    { name: 'Travel', archived: true },
  ]);

  it.each([
    ['  ', 'validation.nameRequired'],
    [' FOOD ', 'finance.validation.duplicateName'],
    ['travel', 'finance.validation.archivedName'],
    ['a'.repeat(61), 'validation.maxLength'],
  ])('rejects the name %p with %s', (name, expected) => {
    expect(findFieldMessages(schema, { name, icon: 'paw' })?.name?.key).toBe(expected);
  });
});
