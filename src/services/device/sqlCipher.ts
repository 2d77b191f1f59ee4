import type { SQLiteDatabase } from 'expo-sqlite';

import type { NotesDatabaseProblem } from '@/services/notesDatabase';

export type CipherConnection = Pick<SQLiteDatabase, 'execAsync'> & {
  getFirstAsync: (source: string) => Promise<unknown>;
};

const KEY_PATTERN = /^[0-9a-f]{64}$/;
/** SQLite's text for SQLITE_NOTADB. expo-sqlite exposes the result code only in the message. */
const WRONG_KEY_MESSAGE = 'file is not a database';

export function encodeKey(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Must run first on a new connection. It only reads. */
export async function applyKey(
  connection: CipherConnection,
  key: string,
): Promise<NotesDatabaseProblem | 'open'> {
  // A pragma takes no bound parameter, so `key` becomes part of the SQL.
  if (!KEY_PATTERN.test(key)) return 'keyMissing';
  await connection.execAsync(`PRAGMA key = "x'${key}'"`);

  // Plain SQLite accepts both pragmas, and returns no row for this one.
  if (!(await connection.getFirstAsync('PRAGMA cipher_version'))) return 'cipherMissing';

  try {
    // A wrong key fails only on the first read.
    await connection.getFirstAsync('SELECT count(*) FROM sqlite_master');
    return 'open';
  } catch (error) {
    if (String(error).includes(WRONG_KEY_MESSAGE)) return 'keyMissing';
    throw error;
  }
}
