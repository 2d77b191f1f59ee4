import type * as en from '@/locales/en/notes';

export const notes: typeof en.notes = {
  title: 'Notizen',
  note: 'Notiz',
  lockedTitle: 'Deine Notizen sind gesperrt',
  lockedMessage:
    'Sie bleiben verschlüsselt auf diesem Handy und werden nie synchronisiert oder exportiert.',
  prompt: 'Entsperre deine Notizen',
  unlockWith: {
    faceId: 'Mit Face ID entsperren',
    touchId: 'Mit Touch ID entsperren',
    face: 'Mit Gesichtserkennung entsperren',
    fingerprint: 'Mit Fingerabdruck entsperren',
    biometrics: 'Mit Biometrie entsperren',
    passcode: 'Mit Gerätecode entsperren',
    unknown: 'Entsperren',
  },
  authenticationFailed:
    'Du wurdest nicht erkannt. Versuch es noch einmal oder gib auf Nachfrage deinen Gerätecode ein.',
  lock: 'Notizen sperren',
  problems: {
    passcodeMissing: {
      title: 'Leg einen Gerätecode fest, um Notizen zu nutzen',
      message:
        'Notizen entsperrst du wie dein Handy. Richte den Code in den Einstellungen deines Handys ein und komm dann zurück.',
    },
    keyMissing: {
      title: 'Der Schlüssel zu deinen Notizen fehlt',
      message:
        'Er ist nicht mehr auf diesem Handy, und ohne ihn lassen sie sich nicht lesen. Du kannst die Notizen zurücksetzen und neu anfangen.',
    },
    cipherMissing: {
      title: 'Notizen sind nicht verfügbar',
      message:
        'Diese Version von Rundum kann Notizen nicht verschlüsseln und speichert deshalb keine. Aktualisiere die App, um sie zu nutzen.',
    },
    openFailed: {
      title: 'Deine Notizen lassen sich nicht öffnen',
      message: 'Prüfe, ob auf deinem Handy Speicher frei ist, und versuch es noch einmal.',
    },
  },
  reset: 'Notizen zurücksetzen',
  resetTitle: 'Notizen zurücksetzen?',
  resetMessage:
    'Alle Notizen auf diesem Handy werden endgültig gelöscht. Deine übrigen Daten bleiben.',
  resetConfirm: 'Alle Notizen löschen',
  emptyTitle: 'Noch keine Notizen',
  emptyMessage:
    'Schreib auf, was nur dich angeht. Notizen sind in keinem Backup und ziehen nicht auf ein neues Handy um.',
  new: 'Neu',
  newNote: 'Neue Notiz',
  search: 'Notizen durchsuchen',
  noResultsTitle: 'Keine Notiz gefunden',
  noResultsMessage: 'Versuch es mit einem anderen Wort aus Titel oder Text.',
  recent: 'Letzte 7 Tage',
  count_one: '{{count, number}} Notiz · nur auf diesem Handy',
  count_other: '{{count, number}} Notizen · nur auf diesem Handy',
  titleField: 'Titel',
  bodyField: 'Text',
  bodyPlaceholder: 'Schreib los',
  autosave: 'Wird beim Tippen gespeichert',
  savedAt: 'Gespeichert · {{date}}, {{time}}',
  saveFailed:
    'Deine letzten Änderungen sind noch nicht gespeichert. Prüfe, ob auf deinem Handy Speicher frei ist.',
  delete: 'Notiz löschen',
  deleteTitle: 'Diese Notiz löschen?',
  deleteMessage: 'Es gibt keine Kopie davon. Das lässt sich nicht rückgängig machen.',
  deleted: 'Notiz gelöscht',
  deleteFailed: 'Die Notiz ließ sich nicht löschen. Versuch es noch einmal.',
};
