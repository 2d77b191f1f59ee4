import type { Database } from './databases';

/**
 * "cipherMissing": the build has plain SQLite, which would store plaintext.
 * "keyMissing": the file exists, but the key that it was encrypted with does not.
 */
export type NotesDatabaseProblem = 'cipherMissing' | 'keyMissing';

interface NotesConnection {
  status: 'open';
  database: Database;
  closeConnection: () => Promise<void>;
}

/** The encrypted file that holds the notes. The phone's own backups leave it out. */
export interface NotesDatabase {
  /** 32 random bytes as hexadecimal digits. */
  createKey: () => Promise<string>;
  hasFile: () => boolean;
  /** Creates the file if it is missing. Writes nothing when it reports a problem. */
  openConnection: (key: string) => Promise<NotesConnection | { status: NotesDatabaseProblem }>;
  deleteFile: () => void;
}
