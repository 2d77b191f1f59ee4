import { getRandomBytesAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { NotesDatabase } from '@/services/notesDatabase';

import { createDatabase } from './createDatabase';
import { applyKey, encodeKey } from './sqlCipher';
import { excludeFromBackup } from '../../../modules/backup-exclusion';

const FILE_NAME = 'notes.db';
const KEY_BYTE_COUNT = 32;

/** Each keystroke is a commit. In this mode a commit does not wait for the disk. */
const JOURNAL_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL';

export function createDeviceNotesDatabase(): NotesDatabase {
  // A directory of its own, so that deletion and backup exclusion also cover the journal files.
  const directory = new Directory(Paths.document, 'notes');

  return {
    createKey: async () => encodeKey(await getRandomBytesAsync(KEY_BYTE_COUNT)),
    hasFile: () => new File(directory, FILE_NAME).exists,
    deleteFile: () => {
      if (directory.exists) directory.delete();
    },
    openConnection: async (key) => {
      directory.create({ idempotent: true });
      // On Android, plugins/withBackupRules.ts leaves the directory out.
      if (Platform.OS === 'ios') excludeFromBackup(directory.uri);

      // A shared connection would stay keyed after locking.
      const options = { useNewConnection: true };
      const connection = await openDatabaseAsync(FILE_NAME, options, directory.uri);
      const closeConnection = (): Promise<void> => connection.closeAsync();
      let isOpen = false;
      try {
        const status = await applyKey(connection, key);
        if (status !== 'open') return { status };
        await connection.execAsync(JOURNAL_PRAGMAS);
        isOpen = true;
        return { status, database: createDatabase(connection), closeConnection };
      } finally {
        if (!isOpen) await closeConnection();
      }
    },
  };
}
