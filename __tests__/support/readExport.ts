import { unzipSync } from 'fflate';

/** Keeps a byte order mark, unlike TextDecoder. */
export function decodeText(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('utf8');
}

/** The text of each file in a zip archive, by file name. */
export function readArchive(bytes: Uint8Array) {
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(entries.map(([name, fileBytes]) => [name, decodeText(fileBytes)]));
}
