import { groupItems } from './collections';
import { countDaysBetween, getMonth, toLocalDate } from './dates';
import { createSearchMatcher } from './search';

const RECENT_DAY_COUNT = 7;
const MAX_PREVIEW_LENGTH = 200;
const CONTEXT_WORD_COUNT = 4;
/** The no-break space keeps the dot from starting a line or an excerpt. */
const LINE_SEPARATOR = '\u00A0· ';

export interface NoteText {
  title: string;
  body: string;
}

export interface Note extends NoteText {
  id: string;
  updatedAt: number;
}

export interface NoteGroup {
  /** "today", "recent" for the seven days before, or a month as `YYYY-MM`. */
  period: string;
  notes: Note[];
}

export function isBlankNote({ title, body }: NoteText): boolean {
  return title.trim() === '' && body.trim() === '';
}

export function searchNotes(notes: Note[], query: string): Note[] {
  if (query.trim() === '') return notes;
  const matchesQuery = createSearchMatcher(query);
  return notes.filter(({ title, body }) => matchesQuery(`${title}\n${body}`));
}

/** Starts shortly before the first word that matches a word of `query`. */
function getExcerpt(text: string, query: string): string {
  const wordMatchers = query.trim().split(/\s+/).map(createSearchMatcher);
  const words = text.split(' ');
  const matchIndex = words.findIndex((word) => wordMatchers.some((matches) => matches(word)));
  const startIndex = matchIndex - CONTEXT_WORD_COUNT;
  return startIndex > 0 ? `… ${words.slice(startIndex).join(' ')}` : text;
}

/** A note without a title is headed by its first line. */
export function getNotePreview(note: NoteText, query = ''): { heading: string; excerpt: string } {
  const [heading = '', ...lines] = [note.title, ...note.body.split('\n')]
    .map((line) => line.trim())
    .filter((line) => line !== '');
  return {
    heading: heading.slice(0, MAX_PREVIEW_LENGTH),
    excerpt: getExcerpt(lines.join(LINE_SEPARATOR), query).slice(0, MAX_PREVIEW_LENGTH),
  };
}

function getNotePeriod(date: string, today: string): string {
  if (date >= today) return 'today';
  return countDaysBetween(date, today) <= RECENT_DAY_COUNT ? 'recent' : getMonth(date);
}

/** Groups by the time of the last edit, in the order of `notes`. */
export function groupNotesByPeriod(notes: Note[], today: string): NoteGroup[] {
  const groups = groupItems(notes, (note) => getNotePeriod(toLocalDate(note.updatedAt), today));
  return [...groups].map(([period, groupNotes]) => ({ period, notes: groupNotes }));
}
