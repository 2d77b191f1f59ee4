import { encodeKey } from '@/services/device/sqlCipher';
import type { NotesDatabase } from '@/services/notesDatabase';

import type { FakeDatabases } from './FakeDatabases';
import type { FakeDevice } from './FakeDevice';
import { createFakeState, createPersistentFakeState, type FakeState } from './FakeState';

export const NOTES_DATABASE_FILE = 'notes.db';

export interface FakeNotesDatabase extends NotesDatabase {
  hasCipher: FakeState<boolean>;
  connectionCount: FakeState<number>;
}

/** sql.js has no cipher: the file is plaintext, and opens only with the key that created it. */
export function createFakeNotesDatabase(
  device: FakeDevice,
  databases: FakeDatabases,
): FakeNotesDatabase {
  const hasCipher = createPersistentFakeState(device, 'hasCipher', true);
  const fileKey = createPersistentFakeState<string | null>(device, 'notesFileKey', null);
  const connectionCount = createFakeState(0);

  function closeConnection(): Promise<void> {
    connectionCount.setValue(connectionCount.getValue() - 1);
    return Promise.resolve();
  }

  return {
    hasCipher,
    connectionCount,
    createKey: () => Promise.resolve(encodeKey(crypto.getRandomValues(new Uint8Array(32)))),
    hasFile: () => fileKey.getValue() !== null,
    deleteFile: () => {
      databases.deleteDatabase(NOTES_DATABASE_FILE);
      fileKey.setValue(null);
    },
    openConnection: async (key) => {
      if (!hasCipher.getValue()) return { status: 'cipherMissing' };
      if ((fileKey.getValue() ?? key) !== key) return { status: 'keyMissing' };
      const database = await databases.openDatabase(NOTES_DATABASE_FILE);
      fileKey.setValue(key);
      connectionCount.setValue(connectionCount.getValue() + 1);
      return { status: 'open', database, closeConnection };
    },
  };
}
