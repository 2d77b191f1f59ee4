import initSqlJs from 'sql.js';

import { applyKey, encodeKey, type CipherConnection } from './sqlCipher';

const KEY = 'a1'.repeat(32);

/** Answers as SQLCipher does, failing its first read with `readError` if given. */
function createFakeCipherConnection(readError?: Error) {
  const statements: string[] = [];
  const connection: CipherConnection = {
    execAsync: async (source) => void statements.push(source),
    getFirstAsync: async (source) => {
      statements.push(source);
      if (source.startsWith('PRAGMA')) return { cipher_version: '4.7.0 community' };
      if (readError) throw readError;
      return { 'count(*)': 0 };
    },
  };
  return { connection, statements };
}

it('encodes each byte as two digits', () => {
  expect(encodeKey(new Uint8Array([0, 10, 255]))).toBe('000aff');
});

it('refuses plain SQLite, which ignores the key', async () => {
  const database = new (await initSqlJs()).Database();
  const connection: CipherConnection = {
    execAsync: async (source) => void database.exec(source),
    getFirstAsync: async (source) => database.exec(source)[0] ?? null,
  };

  expect(await applyKey(connection, KEY)).toBe('cipherMissing');
});

it('sets the raw key before any other statement', async () => {
  const { connection, statements } = createFakeCipherConnection();

  expect(await applyKey(connection, KEY)).toBe('open');
  expect(statements[0]).toBe(`PRAGMA key = "x'${KEY}'"`);
});

it('runs no statement with a malformed key', async () => {
  const { connection, statements } = createFakeCipherConnection();

  expect(await applyKey(connection, `a1'"`)).toBe('keyMissing');
  expect(statements).toEqual([]);
});

it('treats a key that does not fit the file as missing', async () => {
  const readError = new Error('Error code 26: file is not a database');

  expect(await applyKey(createFakeCipherConnection(readError).connection, KEY)).toBe('keyMissing');
});

it('passes on any other read failure', async () => {
  const { connection } = createFakeCipherConnection(new Error('Error code 10: disk I/O error'));

  await expect(applyKey(connection, KEY)).rejects.toThrow('disk I/O error');
});
