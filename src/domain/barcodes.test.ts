import { barcodeSchema, normalizeBarcode } from './barcodes';
import { findFieldMessages } from './validation';

it.each([
  ['an EAN-13 with a wrong check digit', '4001234567890', '4001234567890'],
  ['an EAN-8', '20000059', '20000059'],
  ['a UPC-A', '737628064502', '0737628064502'],
  ['an EAN-8 padded to 13 digits', '0000020000059', '20000059'],
])('normalises %s', (_description, text, expected) => {
  expect(normalizeBarcode(text)).toBe(expected);
});

it.each(['', '1234567', '123456789', '12345678901234', '4001234a67890', '../healthz'])(
  'rejects %p as a barcode',
  (text) => {
    expect(normalizeBarcode(text)).toBeNull();
  },
);

it.each([' 7 37628 06450 2 ', '7-37628-06450-2'])('accepts %p as a typed number', (barcode) => {
  expect(barcodeSchema.validateSync({ barcode })).toEqual({ barcode: '0737628064502' });
});

it.each(['', '400123'])('asks for all digits of the typed number %p', (barcode) => {
  expect(findFieldMessages(barcodeSchema, { barcode })).toEqual({
    barcode: { key: 'scanner.invalidNumber' },
  });
});
