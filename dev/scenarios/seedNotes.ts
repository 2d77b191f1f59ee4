import { shiftDate, toInstant, toLocalDate } from '@/domain/dates';
import type { NoteText } from '@/domain/notes';
import type { Language } from '@/domain/profile';
import { openNotesStore } from '@/storage/notes/openNotesStore';
import { notes } from '@/storage/notes/schema';

import { insertRows } from './seeding';
import type { FakeServices } from '../fakes/createFakeServices';

const DEMO_NOTES: ({ ageDays: number; time: string } & Record<Language, NoteText>)[] = [
  {
    ageDays: 0,
    time: '08:12',
    en: {
      title: 'Questions for the dentist',
      body: 'Lower left tooth reacts to cold since December\nIs the night guard covered by insurance?\nBook the next cleaning for July',
    },
    de: {
      title: 'Fragen an die Zahnärztin',
      body: 'Zahn unten links reagiert seit Dezember auf Kälte\nZahlt die Kasse die Schiene?\nNächste Zahnreinigung für Juli ausmachen',
    },
  },
  {
    ageDays: 1,
    time: '21:40',
    en: {
      title: 'Birthday ideas for Mia',
      body: 'Pottery class for two\nThe green scarf from the market\nA weekend by the sea in May',
    },
    de: {
      title: 'Geschenkideen für Mia',
      body: 'Töpferkurs zu zweit\nDer grüne Schal vom Markt\nEin Wochenende an der Ostsee im Mai',
    },
  },
  {
    ageDays: 4,
    time: '17:05',
    en: {
      title: 'Salary review',
      body: 'Led the office move and trained two new colleagues.\n\nAsk about a four-day week from autumn.',
    },
    de: {
      title: 'Gehaltsgespräch',
      body: 'Büroumzug geleitet und zwei neue Kollegen eingearbeitet.\n\nNach der Vier-Tage-Woche ab Herbst fragen.',
    },
  },
  {
    ageDays: 24,
    time: '22:18',
    en: {
      title: 'Looking back on the year',
      body: 'The best days were the unplanned ones. More Sundays without a phone, and more letters.',
    },
    de: {
      title: 'Jahresrückblick',
      body: 'Die schönsten Tage waren die ungeplanten. Mehr Sonntage ohne Handy und mehr Briefe.',
    },
  },
  {
    ageDays: 41,
    time: '12:30',
    en: { title: 'Bike', body: 'Frame number WBK 4471 0932\nSpare key is with Jonas' },
    de: { title: 'Fahrrad', body: 'Rahmennummer WBK 4471 0932\nErsatzschlüssel liegt bei Jonas' },
  },
];

export async function seedNotes(services: FakeServices, language: Language): Promise<void> {
  const result = await openNotesStore(services);
  if (result.status !== 'open') throw new Error(`notes store must be open, got ${result.status}`);

  const { store, closeConnection } = result;
  const now = store.getTime();
  const rows = DEMO_NOTES.map((note) => ({
    ...note[language],
    id: store.createId(),
    updatedAt: Math.min(now, toInstant(shiftDate(toLocalDate(now), -note.ageDays), note.time)),
  }));
  insertRows(store, notes, rows);
  await closeConnection();
}
