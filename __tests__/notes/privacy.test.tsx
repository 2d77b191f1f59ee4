import { sql } from 'drizzle-orm';

import { addManualSample } from '@/storage/health/manualSamples';
import { saveNote } from '@/storage/notes/notes';
import type { Store } from '@/storage/store';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createRecordingReporter } from '../support/createRecordingReporter';
import { createWeightInput } from '../support/healthSamples';
import { accessNotes } from '../support/notes';
import { decodeText, readArchive } from '../support/readExport';
import { pressControl, renderApp, runAndFlush, typeText } from '../support/renderApp';

// __tests__/sync/privacy.integration.ts searches the sync requests for such markers.

const NOTE_MARKER = 'XYLOPHONE';
const WEIGHT_MARKER = '171.23';

const finishBackgroundWork = () => runAndFlush(() => jest.advanceTimersByTimeAsync(1000));

/** Makes SQLite refuse each insert with an error that quotes the value of `column`. */
function rejectInserts(store: Store, table: string, column: string) {
  const action = `select raise(abort, 'rejected ' || new.${column})`;
  store.database.run(
    sql.raw(`create trigger reject before insert on ${table} begin ${action}; end`),
  );
}

/** Passes what the app reports on to the real SDK. */
function connectSentry({ crashReporter }: FakeServices) {
  const { reporter, events } = createRecordingReporter();
  crashReporter.lastRoutePattern.subscribe((pattern) => reporter.recordNavigation(pattern!));
  crashReporter.errors.subscribe((errors) => reporter.reportError(errors.at(-1)));
  return events;
}

/** Timestamps have decimals, so they can contain the weight's digits by chance. */
function serializeEvents(events: unknown[]) {
  return JSON.stringify(events, (key, value) => (key === 'timestamp' ? undefined : value));
}

it.each([
  ['One file (JSON)', decodeText],
  ['Spreadsheets (CSV)', (bytes: Uint8Array) => JSON.stringify(readArchive(bytes))],
])('exports a weight but no note as %s', async (formatName, readText) => {
  const { services } = await renderApp({
    path: '/export',
    arrange: (store, fakeServices) => {
      addManualSample(store, createWeightInput(Number(WEIGHT_MARKER)));
      return accessNotes(fakeServices, (notesStore) =>
        saveNote(notesStore, 'id', { title: NOTE_MARKER, body: NOTE_MARKER }),
      );
    },
  });
  await pressControl(formatName, 'radio');

  await pressControl('Export and share');
  await finishBackgroundWork();

  const actual = readText(services.fileSharing.lastSharedFile.getValue()!.bytes);
  expect(actual).toContain(WEIGHT_MARKER);
  expect(actual).not.toContain(NOTE_MARKER);
});

it('sends no note text to Sentry when an SQL error quotes it', async () => {
  const { services } = await renderApp({ path: '/notes' });
  await accessNotes(services, (store) => rejectInserts(store, 'notes', 'body'));
  const events = connectSentry(services);
  await pressControl('New note');

  await typeText('Text', NOTE_MARKER);
  await finishBackgroundWork();

  expect(String(services.crashReporter.errors.getValue())).toContain(NOTE_MARKER);
  expect(events).toMatchObject([{ breadcrumbs: [{ message: '(main)/notes/[id]' }] }]);
  expect(serializeEvents(events)).not.toContain(NOTE_MARKER);
});

it('sends no weight to Sentry when an SQL error quotes it', async () => {
  const { services, store } = await renderApp({ path: '/health' });
  rejectInserts(store, 'manual_health_samples', 'value');
  const events = connectSentry(services);
  await pressControl('Log weight');

  await typeText('Weight', WEIGHT_MARKER);
  await pressControl('Save');
  await finishBackgroundWork();

  expect(String(services.crashReporter.errors.getValue())).toContain(WEIGHT_MARKER);
  expect(events).toHaveLength(1);
  expect(serializeEvents(events)).not.toContain(WEIGHT_MARKER);
});
