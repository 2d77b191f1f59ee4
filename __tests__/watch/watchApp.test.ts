import { readdirSync, readFileSync } from 'node:fs';

import { CATEGORY_ICONS } from '@/components/finance/categories/categoryIcons';
import { createNumberFormatter } from '@/domain/format/numbers';
import type { Units } from '@/domain/profile';
import { SYMBOL_NAMES } from '@/domain/watch/symbols';

import { GERMAN_TEXTS } from '../../dev/panel/watch/texts';
import formatCases from '../../targets/watch-tests/Fixtures/formats.json';

// Checks of the SwiftUI app that need no Swift toolchain.

const VIEWS_DIRECTORY = 'targets/watch/Views';

const catalog: Record<string, { localizations: { de?: { stringUnit?: { value: string } } } }> =
  JSON.parse(readFileSync('targets/watch/Localizable.xcstrings', 'utf8')).strings;

function listViewTexts() {
  const sources = readdirSync(VIEWS_DIRECTORY).map((name) =>
    readFileSync(`${VIEWS_DIRECTORY}/${name}`, 'utf8'),
  );
  const matches = sources.join('\n').matchAll(/\b(?:Text|Button)\("(.+?)"\)/g);
  return [...matches].map((match) => match[1]!);
}

/** Makes `\(count)` in a view equal to `%lld` or `%@` in the catalog. */
function maskPlaceholders(texts: string[]) {
  return new Set(texts.map((text) => text.replace(/\\\(\w+\)|%lld|%@/g, '*')));
}

describe('the string catalog', () => {
  it('holds exactly the texts of the views', () => {
    expect(maskPlaceholders(Object.keys(catalog))).toEqual(maskPlaceholders(listViewTexts()));
  });

  it('has every text in German', () => {
    const untranslatedTexts = Object.keys(catalog).filter(
      (text) => !catalog[text]?.localizations.de,
    );

    expect(untranslatedTexts).toEqual([]);
  });

  it("matches the texts of the control panel's watch", () => {
    const catalogTexts = Object.entries(catalog).map(([text, { localizations }]) => [
      text,
      localizations.de?.stringUnit?.value,
    ]);

    expect(Object.fromEntries(catalogTexts)).toMatchObject(GERMAN_TEXTS);
  });
});

it('has a symbol for every category icon', () => {
  expect(new Set(Object.keys(SYMBOL_NAMES))).toEqual(new Set(CATEGORY_ICONS));
});

describe.each(formatCases)('with $settings.localeTag, $settings.currency', (formatCase) => {
  const { settings, amountCents, expectedMoney, amountMl, expectedVolume } = formatCase;
  const formatter = createNumberFormatter(settings.localeTag, {
    ...settings,
    unitWeight: 'kg',
  } as Units);

  it('the phone formats money as the watch does', () => {
    expect(formatter.formatMoney(amountCents)).toBe(expectedMoney);
  });

  it('the phone formats a volume as the watch does', () => {
    expect(formatter.formatVolume(amountMl)).toBe(expectedVolume);
  });
});
