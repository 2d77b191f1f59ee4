import fc from 'fast-check';
import Papa from 'papaparse';

import { createCsvEncoder, createJsonEncoder, type ExportRecord } from './encoders';
import { decodeText, readArchive } from '../../../__tests__/support/readExport';

function encodePages(createEncoder: typeof createCsvEncoder, pages: ExportRecord[][]) {
  const chunks: Uint8Array[] = [];
  const encoder = createEncoder({
    exportedAt: Date.parse('2027-01-22T14:00:00'),
    writeBytes: (bytes) => chunks.push(bytes),
  });
  const table = encoder.startTable('items', ['id', 'value']);
  pages.forEach(table.writeRecords);
  table.finishTable();
  encoder.startTable('empty', ['id']).finishTable();
  encoder.finishFile();
  return new Uint8Array(Buffer.concat(chunks));
}

function encodeCsvValue(value: unknown) {
  return readArchive(encodePages(createCsvEncoder, [[{ id: 1, value }]]))['items.csv']!;
}

const TWO_PAGES = [[{ id: 1, value: 'Müsli' }], [{ id: 2, value: null }]];

it('writes one versioned JSON document', () => {
  expect(JSON.parse(decodeText(encodePages(createJsonEncoder, TWO_PAGES)))).toEqual({
    app: 'rundum',
    version: 1,
    exportedAt: '2027-01-22T13:00:00.000Z',
    tables: { items: TWO_PAGES.flat(), empty: [] },
  });
});

it('writes a CSV file for each table, with a byte order mark for Excel', () => {
  expect(readArchive(encodePages(createCsvEncoder, TWO_PAGES))).toEqual({
    'items.csv': '\uFEFFid,value\r\n1,Müsli\r\n2,\r\n',
    'empty.csv': '\uFEFFid\r\n',
  });
});

it.each([
  [1234.56, '1234.56'],
  [-2.5, '-2.5'],
  [false, 'false'],
  ['Brot, "Bio"', '"Brot, ""Bio"""'],
  ['two\nlines', '"two\nlines"'],
  ['=1+1', `"'=1+1"`],
  ['=1+1\n+2', `"'=1+1\n+2"`],
  ['+49 30', `"'+49 30"`],
  ['-tip', `"'-tip"`],
  ['@home', `"'@home"`],
  [[{ weekdays: [1, 3] }], '"[{""weekdays"":[1,3]}]"'],
])('writes %j as the cell %j', (value, expected) => {
  expect(encodeCsvValue(value)).toBe(`\uFEFFid,value\r\n1,${expected}\r\n`);
});

it('keeps any text in one cell', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (suffix) => {
      const { data } = Papa.parse<string[]>(encodeCsvValue(`a${suffix}`), { delimiter: ',' });

      expect(data[1]).toEqual(['1', `a${suffix}`]);
    }),
  );
});
