import type * as en from '@/locales/en/scanner';

export const scanner: typeof en.scanner = {
  title: 'Barcode scannen',
  scan: 'Scannen',
  hint: 'Halte den Barcode in den Rahmen',
  torchOn: 'Licht einschalten',
  torchOff: 'Licht ausschalten',
  typeNumber: 'Nummer eintippen',
  number: 'Barcode-Nummer',
  numberHint: 'Sie steht unter den Strichen.',
  invalidNumber: 'Gib alle 8, 12 oder 13 Ziffern ein',
  lookUp: 'Produkt suchen',
  lookingUp: 'Wird gesucht …',
  undeterminedTitle: 'Scannen statt tippen',
  undeterminedMessage:
    'Rundum nutzt die Kamera nur, um Barcodes zu lesen. Kein Bild wird gespeichert oder verlässt dein Handy.',
  deniedTitle: 'Kein Zugriff auf die Kamera',
  deniedMessage:
    'Erlaube Rundum in den Einstellungen deines Handys den Zugriff auf die Kamera, um Barcodes zu scannen.',
  unavailableTitle: 'Die Kamera startet nicht',
  unavailableMessage:
    'Vielleicht nutzt sie gerade eine andere App. Du kannst auch die Nummer unter den Strichen eintippen.',
  allow: 'Kamera erlauben',
  notFound: 'Produkt nicht gefunden – gib es selbst ein',
  offline: 'Du bist offline, deshalb wird dieser Barcode nicht nachgeschlagen.',
  failed: 'Die Produktdatenbank antwortet gerade nicht.',
  missingNutrients: 'Zu diesem Produkt fehlen Werte. Du findest sie auf der Verpackung.',
  barcode: 'Barcode {{barcode}}',
  source: 'Quelle: Open Food Facts',
  licence: 'Lizenz: ODbL',
};
