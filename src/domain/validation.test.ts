import { object, type Schema } from 'yup';

import { createDecimalSchema, createTextSchema, findFieldMessages } from './validation';

const findMessageKey = (schema: Schema, text: string) =>
  findFieldMessages(object({ field: schema }), { field: text })?.field?.key;

describe('createDecimalSchema', () => {
  const schema = createDecimalSchema({ language: 'en', max: 5000 });

  it.each([
    ['', 'validation.numberRequired'],
    ['1.000', 'validation.decimal'],
    ['12abc', 'validation.decimal'],
    ['1e3', 'validation.decimal'],
    ['0', 'validation.positive'],
    ['−5', 'validation.positive'],
    ['5000.01', 'validation.max'],
  ])('answers "%s" with %s', (text, expected) => {
    expect(findMessageKey(schema, text)).toBe(expected);
  });

  it('accepts the limit itself', () => {
    expect(schema.validateSync('5,000')).toBe(5000);
  });
});

describe('createTextSchema', () => {
  const schema = createTextSchema(3, 'validation.titleRequired');

  it.each([
    ['  ', 'validation.titleRequired'],
    ['abcd', 'validation.maxLength'],
  ])('answers "%s" with %s', (text, expected) => {
    expect(findMessageKey(schema, text)).toBe(expected);
  });

  it('counts an emoji as one character', () => {
    expect(schema.validateSync('🍎🍎🍎')).toBe('🍎🍎🍎');
  });

  it.each(['a\nb', 'a\r\nb', 'a\tb', 'a\0b'])(
    'replaces the pasted control characters in %j',
    (text) => {
      expect(schema.validateSync(text)).toBe('a b');
    },
  );
});
