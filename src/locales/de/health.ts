import type * as en from '@/locales/en/health';

export const health: typeof en.health = {
  platforms: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
  status: {
    disconnected: {
      label: 'Nicht verbunden',
      title: 'Gesundheitsdaten verbinden',
      message:
        'Hol dir Schritte, Training, Schlaf und Körperwerte aus {{platform}}. Rundum liest sie nur, und sie bleiben auf diesem Handy.',
    },
    installRequired: {
      label: 'Installation oder Update nötig',
      title: 'Health Connect fehlt oder ist veraltet',
      message:
        'Android teilt Gesundheitsdaten über die App Health Connect. Installiere oder aktualisiere sie und komm dann hierher zurück.',
    },
    unsupported: {
      label: 'Auf diesem Handy nicht verfügbar',
      message:
        '{{platform}} gibt es auf diesem Handy nicht. Gewicht und Training kannst du selbst eintragen.',
    },
    denied: {
      label: 'Kein Zugriff',
      title: 'Kein Zugriff auf Gesundheitsdaten',
      message:
        'Rundum darf noch nichts lesen. Stell die Verbindung neu her oder erlaube den Zugriff in {{platform}}.',
    },
    loading: {
      label: 'Wird geladen …',
      title: 'Deine Werte werden geladen',
      message: 'Zuerst kommen die letzten 30 Tage. Bis zu 12 Monate folgen im Hintergrund.',
    },
    empty: {
      label: 'Verbunden, noch keine Daten',
      title: 'Noch keine Gesundheitsdaten',
      messages: {
        appleHealth:
          'In Apple Health gibt es keine Werte, oder der Zugriff ist ausgeschaltet. Tippe dort zum Prüfen auf dein Bild, dann auf „Apps“ und „Rundum“.',
        healthConnect:
          'In Health Connect gibt es noch keine Werte. Prüfe dort unter „App-Berechtigungen“, ob deine Fitness-App oder Uhr Daten schreiben darf.',
      },
    },
    failed: {
      label: 'Letzter Abruf fehlgeschlagen',
      message:
        'Der Abruf aus {{platform}} hat nicht geklappt. Deine Werte sind vielleicht nicht aktuell.',
    },
    partial: {
      label: 'Teilweise verbunden',
      message:
        'Nicht für Rundum freigegeben: {{deniedNames}}. Das kannst du in {{platform}} ändern.',
    },
    connected: {
      label: 'Verbunden',
      message:
        'Rundum liest Schritte, aktive Energie, Training, Schlaf, Gewicht und Körperfett, soweit du es in {{platform}} erlaubst. Dort wird nichts verändert.',
    },
  },
  step: {
    title: 'Gesundheitsdaten',
    message: 'Deine Werte aus {{platform}}, direkt in deiner Tagesübersicht.',
    privacy:
      'Rundum liest diese Werte nur. Sie bleiben auf diesem Handy und landen nie in deinem Konto.',
  },
  connect: '{{platform}} verbinden',
  connectHint: 'Schritte, Schlaf und Training sehen',
  checkAccessHint: 'Prüfen, was Rundum lesen darf',
  connectFailed: 'Die Verbindung mit {{platform}} hat nicht geklappt. Versuch es noch einmal.',
  disconnect: 'Verbindung trennen',
  disconnectTitle: '{{platform}} trennen?',
  disconnectMessage:
    'Rundum liest nichts mehr und entfernt seine Kopie der Werte. In {{platform}} bleibt alles erhalten, und auch deine eigenen Einträge zu Gewicht und Training bleiben.',
  openPlatform: '{{platform}} öffnen',
  openStore: 'Google Play öffnen',
  refresh: 'Aktualisieren',
  lastRead: 'Stand aus {{platform}}: {{date}}, {{time}}',
  hiddenDenialHint:
    'Fehlt ein Wert? Den Zugriff prüfst du in Apple Health: Tippe auf dein Bild, dann auf „Apps“ und „Rundum“.',
  today: 'heute',
  total: 'Gesamt',
  targetMet: 'Ziel erreicht',
  dayCount_one: '{{count}} Tag',
  dayCount_other: '{{count}} Tage',
  noData: 'Keine Daten',
  noDataInPeriod: 'Keine Daten in diesem Zeitraum',
  addEntry: 'Neuer Eintrag',
  manual: 'manuell',
  staysOnPhone: 'Wird nur auf diesem Handy gespeichert',
  logged: '{{name}} eingetragen',
  deleted: '{{name}} gelöscht',
  sleep: {
    averageOf_one: 'in {{count}} Nacht',
    averageOf_other: 'Schnitt aus {{count}} Nächten',
    bedtime: 'Einschlafen',
    wakeTime: 'Aufwachen',
    typical: 'typisch',
  },
  body: {
    percent: '{{text}}\u00a0%',
    trend: 'Trend\u00a0{{value}}',
    start: 'Startwert',
    change: 'Veränderung',
    current: 'Aktuell',
    end: 'Endwert',
    average: 'Durchschnitt',
    range: 'Spanne',
    noReading: 'Noch kein Wert',
    chartSummary: '{{name}}, {{range}}: von {{start}} auf {{end}}.',
  },
  weight: { add: 'Gewicht eintragen', edit: 'Gewicht bearbeiten' },
  workout: {
    name: 'Training',
    add: 'Training eintragen',
    edit: 'Training bearbeiten',
    type: 'Sportart',
    duration: 'Dauer in Minuten',
    energy: 'Energie (optional)',
    byType: 'Nach Sportart',
    none: 'Kein Training',
    count_one: '{{count}} Training',
    count_other: '{{count}} Trainings',
  },
  workoutTypes: {
    running: 'Laufen',
    walking: 'Gehen',
    cycling: 'Radfahren',
    strength: 'Krafttraining',
    yoga: 'Yoga',
    swimming: 'Schwimmen',
    hiking: 'Wandern',
    intervalTraining: 'Intervalltraining',
    cardio: 'Cardio',
    elliptical: 'Crosstrainer',
    rowing: 'Rudern',
    stairs: 'Treppensteigen',
    pilates: 'Pilates',
    stretching: 'Dehnen',
    dance: 'Tanzen',
    martialArts: 'Kampfsport',
    climbing: 'Klettern',
    soccer: 'Fußball',
    basketball: 'Basketball',
    teamSport: 'Teamsport',
    tennis: 'Tennis',
    racketSport: 'Schlägersport',
    golf: 'Golf',
    winterSport: 'Wintersport',
    waterSport: 'Wassersport',
    wheelchair: 'Rollstuhl',
    other: 'Anderes Training',
  },
};
