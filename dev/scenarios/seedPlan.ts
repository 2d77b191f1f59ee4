import { shiftDate } from '@/domain/dates';
import { SORT_INDEX_GAP, type PlanItem } from '@/domain/plan';
import type { Language } from '@/domain/profile';
import { planItems } from '@/storage/schema';

import { insertRows, type SeedContext } from './seeding';

type ItemTemplate = Record<Language, string> &
  Partial<Pick<PlanItem, 'startTime' | 'durationMin' | 'done'>>;

const PAST_ITEM_PROBABILITY = 0.35;
const COMPLETION_PROBABILITY = 0.9;

const PAST_ITEMS: ItemTemplate[] = [
  { en: 'Morning run', de: 'Morgenlauf', startTime: '07:00', durationMin: 35 },
  { en: 'Team meeting', de: 'Teambesprechung', startTime: '10:00', durationMin: 60 },
  { en: 'Lunch with Mia', de: 'Mittagessen mit Mia', startTime: '12:30', durationMin: 60 },
  { en: 'Gym', de: 'Fitnessstudio', startTime: '18:00', durationMin: 75 },
  { en: 'Call Mum', de: 'Mama anrufen', startTime: '19:30' },
  { en: 'Buy groceries', de: 'Einkaufen' },
  { en: 'Do the laundry', de: 'Wäsche waschen' },
  { en: 'Water the plants', de: 'Blumen gießen' },
];

const TODAY_ITEMS: ItemTemplate[] = [
  { en: 'Morning run', de: 'Morgenlauf', startTime: '07:00', durationMin: 35, done: true },
  { en: 'Dentist', de: 'Zahnarzt', startTime: '14:30', durationMin: 45 },
  { en: 'Return library books', de: 'Bücher zurückbringen' },
];

const TOMORROW_ITEMS: ItemTemplate[] = [
  { en: 'Brunch with Jonas', de: 'Brunch mit Jonas', startTime: '10:30', durationMin: 120 },
  { en: 'Pick up the parcel', de: 'Paket abholen' },
];

export function seedPlan({ store, language, today, dates, random }: SeedContext): void {
  function createDayItems(date: string, templates: ItemTemplate[]): PlanItem[] {
    return templates.map((template, index) => ({
      id: store.createId(),
      updatedAt: store.getTime(),
      date,
      title: template[language],
      startTime: template.startTime ?? null,
      durationMin: template.durationMin ?? null,
      done: template.done ?? (date < today && random.getBoolean(COMPLETION_PROBABILITY)),
      sortIndex: index * SORT_INDEX_GAP,
    }));
  }

  const pickPastItems = (): ItemTemplate[] =>
    PAST_ITEMS.filter(() => random.getBoolean(PAST_ITEM_PROBABILITY));

  insertRows(store, planItems, [
    ...dates.slice(0, -1).flatMap((date) => createDayItems(date, pickPastItems())),
    ...createDayItems(today, TODAY_ITEMS),
    ...createDayItems(shiftDate(today, 1), TOMORROW_ITEMS),
  ]);
}
