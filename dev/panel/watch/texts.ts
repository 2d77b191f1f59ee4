/** The part of targets/watch/Localizable.xcstrings that the panel shows. A test keeps them equal. */
export const GERMAN_TEXTS = {
  'Add an expense category on your iPhone.': 'Leg auf dem iPhone eine Kategorie für Ausgaben an.',
  Added: 'Eingetragen',
  Calories: 'Kalorien',
  'Choose category': 'Kategorie wählen',
  'Delete digit': 'Ziffer löschen',
  Done: 'Fertig',
  'Enter amount': 'Betrag eingeben',
  Expense: 'Ausgabe',
  Food: 'Essen',
  'Foods you log on your iPhone appear here.': 'Was du auf dem iPhone einträgst, erscheint hier.',
  'No categories': 'Keine Kategorien',
  'No foods yet': 'Noch keine Lebensmittel',
  'Not saved. Enter it on your iPhone.': 'Nicht gespeichert. Trag es auf dem iPhone ein.',
  'Not synced today': 'Heute nicht synchronisiert',
  OK: 'OK',
  'Open Rundum on your iPhone': 'Öffne Rundum auf deinem iPhone',
  Protein: 'Eiweiß',
  Save: 'Speichern',
  Steps: 'Schritte',
  Today: 'Heute',
  Water: 'Wasser',
  'Your day will then appear here.': 'Dann erscheint hier dein Tag.',
};

type EnglishText = keyof typeof GERMAN_TEXTS;

export interface WatchTexts {
  getText: (text: EnglishText) => string;
  getWaitingText: (count: number) => string;
}

export function getWatchTexts(localeTag: string): WatchTexts {
  if (!localeTag.startsWith('de')) {
    return { getText: (text) => text, getWaitingText: (count) => `${count} waiting for iPhone` };
  }
  return {
    getText: (text) => GERMAN_TEXTS[text],
    getWaitingText: (count) => `${count} ${count === 1 ? 'wartet' : 'warten'} aufs iPhone`,
  };
}
