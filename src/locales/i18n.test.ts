import { de } from './de';
import { en } from './en';

/** Each text as its key and the placeholders that it uses. */
function listSignatures(texts: object, keyPrefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listSignatures(value, `${keyPrefix}${key}.`);
    const placeholders = new Set(value.match(/{{.+?}}/g));
    return `${keyPrefix}${key} ${[...placeholders].sort().join(' ')}`;
  });
}

it('has the same keys and placeholders in German and English', () => {
  expect(listSignatures(de).sort()).toEqual(listSignatures(en).sort());
});
