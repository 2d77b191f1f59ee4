import { object, string, type ObjectSchema } from 'yup';

import { createMessage } from './validation';

/**
 * Gives all spellings of an EAN-8, UPC-A or EAN-13 code one form, as the server does.
 * The check digit is not tested, because the catalog has products with a wrong one.
 */
export function normalizeBarcode(text: string): string | null {
  if (!/^(\d{8}|\d{12,13})$/.test(text)) return null;
  const digits = text.replace(/^0+/, '');
  return digits.padStart(digits.length <= 8 ? 8 : 13, '0');
}

/** Accepts the number as it is printed, in groups, and gives the normalised barcode. */
export const barcodeSchema: ObjectSchema<{ barcode: string }> = object({
  barcode: string()
    .transform((text: string) => normalizeBarcode(text.replace(/[\s-]/g, '')))
    .required(createMessage('scanner.invalidNumber')),
});
