import { desc, eq, sql } from 'drizzle-orm';

import { isBlankNote, type Note, type NoteText } from '@/domain/notes';
import { definePreparedQuery } from '@/storage/preparedQueries';
import type { Store } from '@/storage/store';

import { notes } from './schema';

const getUpsertQuery = definePreparedQuery((database) =>
  database
    .insert(notes)
    .values({
      id: sql.placeholder('id'),
      title: sql.placeholder('title'),
      body: sql.placeholder('body'),
      updatedAt: sql.placeholder('updatedAt'),
    })
    .onConflictDoUpdate({
      target: notes.id,
      set: {
        title: sql`excluded.title`,
        body: sql`excluded.body`,
        updatedAt: sql`excluded.updated_at`,
      },
    })
    .prepare(),
);

/** Last edited first. */
export function listNotes(store: Store): Note[] {
  return store.database.select().from(notes).orderBy(desc(notes.updatedAt)).all();
}

export function findNote(store: Store, id: string): Note | undefined {
  return store.database.select().from(notes).where(eq(notes.id, id)).all()[0];
}

export function deleteNote(store: Store, id: string): void {
  store.database.delete(notes).where(eq(notes.id, id)).run();
  store.markChanged(notes);
}

/** Inserts or updates the note. A note without text is deleted instead, which gives null. */
export function saveNote(store: Store, id: string, text: NoteText): Note | null {
  if (isBlankNote(text)) {
    deleteNote(store, id);
    return null;
  }
  const note = { ...text, id, updatedAt: store.getTime() };
  getUpsertQuery(store).run(note);
  store.markChanged(notes);
  return note;
}
