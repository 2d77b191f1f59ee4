import type { NotesDatabase } from '@/services/notesDatabase';

export type FakeNotesDatabase = NotesDatabase;
export const createFakeNotesDatabase = (..._args: unknown[]): FakeNotesDatabase => ({}); // SLOT
