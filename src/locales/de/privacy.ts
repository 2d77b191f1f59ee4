import type * as en from '@/locales/en/privacy';

export const privacy: typeof en.privacy = {
  title: 'Datenschutz',
  topics: {
    device: {
      title: 'Zuerst auf deinem Handy',
      text: 'Rundum läuft ohne Konto und ohne Werbung. Was du einträgst, liegt auf diesem Handy und in deinem Handy-Backup, falls du eines nutzt. Niemand wertet aus, wie du die App benutzt.',
    },
    account: {
      title: 'Mit einem Konto',
      text: 'Der Rundum-Server speichert deine E-Mail-Adresse, einen Hash deines Passworts und eine Kopie von Einstellungen, Plan, Essen, Wasser, Finanzen, Zielen und Gewohnheiten. Die Verbindung ist verschlüsselt, aber wer den Server betreibt, kann diese Kopie lesen. Löschst du dein Konto, wird all das entfernt.',
    },
    health: {
      title: 'Gesundheitsdaten',
      text: 'Wenn du es erlaubst, liest Rundum Schritte, aktive Energie, Trainings, Schlaf, Gewicht und Körperfett, nur um sie dir zu zeigen. Die App ändert sie nie und schickt sie nie an den Server. Das gilt auch für Gewicht und Trainings, die du selbst einträgst. Nur die heutigen Schritte gehen an deine eigene Apple Watch. Trennst du die Verbindung, werden die gelesenen Werte entfernt.',
    },
    notes: {
      title: 'Notizen',
      text: 'Notizen sind verschlüsselt und bleiben auf diesem Handy. Sie stehen in keinem Backup und keinem Export. Verlierst du das Handy, sind sie weg.',
    },
    camera: {
      title: 'Kamera',
      text: 'Die Kamera liest nur Barcodes und speichert kein Bild. Um ein neues Produkt nachzuschlagen, schickt Rundum die Barcode-Nummer an den Server, ohne dein Konto.',
    },
    crashReports: {
      title: 'Fehlerberichte',
      text: 'Wenn etwas schiefgeht, kann Rundum einen technischen Bericht an den Dienst Sentry schicken. Er nennt die Stelle in der App und enthält keine Notizen, Gesundheitsdaten oder Beträge.',
    },
    control: {
      title: 'Du entscheidest',
      text: 'In den Einstellungen kannst du deine Daten jederzeit exportieren, von diesem Handy löschen und auch dein Konto löschen.',
    },
  },
};
