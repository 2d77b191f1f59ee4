import type { AppServices } from '@/services/appServices';
import type { NotesDatabaseProblem } from '@/services/notesDatabase';
import { migrateDatabase } from '@/storage/openStore';
import { createStore, type Store } from '@/storage/store';

import notesMigrations from './migrations/migrations';
import { findOrCreateNotesKey } from './notesKey';

export interface OpenNotesStore {
  status: 'open';
  store: Store;
  closeConnection: () => Promise<void>;
}

/** The caller authenticates the user first. No problem or failure changes the file or its key. */
export async function openNotesStore(
  services: Pick<AppServices, 'notesDatabase' | 'secureStore' | 'clock' | 'createId'>,
): Promise<OpenNotesStore | { status: NotesDatabaseProblem }> {
  const key = await findOrCreateNotesKey(services);
  if (key === null) return { status: 'keyMissing' };

  const connection = await services.notesDatabase.openConnection(key);
  if (connection.status !== 'open') return connection;

  const { database, closeConnection } = connection;
  try {
    await migrateDatabase(database, notesMigrations);
  } catch (error) {
    await closeConnection();
    throw error;
  }
  return { status: 'open', store: createStore(database, services), closeConnection };
}
