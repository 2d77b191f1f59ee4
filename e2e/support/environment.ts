import { existsSync } from 'node:fs';
import path from 'node:path';

// Not the ports of `npm run dev`, so that tests can run beside it.
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8181);
export const API_ADDRESS = process.env.E2E_API_ADDRESS ?? '127.0.0.1:8180';
export const API_URL = `http://${API_ADDRESS}`;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, else a Chromium on PATH, else undefined for Playwright's own. */
export function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
