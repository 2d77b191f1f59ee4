import { readFileSync } from 'node:fs';
import path from 'node:path';

import { eraseNotes } from './eraseNotes';
import { listNotes, saveNote } from './notes';
import { NOTES_KEY_NAME } from './notesKey';
import { openNotesStore } from './openNotesStore';
import { accessNotes } from '../../../__tests__/support/notes';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createMemoryDevice } from '../../../dev/fakes/FakeDevice';
import { NOTES_DATABASE_FILE } from '../../../dev/fakes/FakeNotesDatabase';

const TEXT = { title: 'Bike', body: 'Spare key' };

async function createServicesWithNote() {
  const services = createFakeServices(await createMemoryDevice());
  await accessNotes(services, (store) => saveNote(store, 'bike', TEXT));
  return services;
}

describe('saveNote', () => {
  it('replaces the text of a stored note', async () => {
    const services = await createServicesWithNote();

    await accessNotes(services, (store) => saveNote(store, 'bike', { title: '', body: 'Sold ' }));

    expect(await accessNotes(services, listNotes)).toMatchObject([{ title: '', body: 'Sold ' }]);
  });

  it('removes a note whose text was cleared', async () => {
    const services = await createServicesWithNote();

    await accessNotes(services, (store) => saveNote(store, 'bike', { title: ' ', body: '\n' }));

    expect(await accessNotes(services, listNotes)).toEqual([]);
  });
});

describe('openNotesStore', () => {
  it('stores a 256-bit key on first use', async () => {
    const services = await createServicesWithNote();

    expect(await services.secureStore.getItem(NOTES_KEY_NAME)).toMatch(/^[0-9a-f]{64}$/);
  });

  it('reports a missing key and creates no new one', async () => {
    const services = await createServicesWithNote();
    await services.secureStore.removeItem(NOTES_KEY_NAME);

    expect(await openNotesStore(services)).toEqual({ status: 'keyMissing' });
    expect(await services.secureStore.getItem(NOTES_KEY_NAME)).toBeNull();
  });

  it('keeps the key when the secure store fails to read', async () => {
    const services = await createServicesWithNote();
    const getItem = () => Promise.reject(new Error('keychain is locked'));
    const secureStore = { ...services.secureStore, getItem };

    await expect(openNotesStore({ ...services, secureStore })).rejects.toThrow(
      'keychain is locked',
    );

    expect(await accessNotes(services, listNotes)).toMatchObject([TEXT]);
  });

  it('creates no file when the key cannot be stored', async () => {
    const services = createFakeServices(await createMemoryDevice());
    const setItem = () => Promise.reject(new Error('keychain is locked'));
    const secureStore = { ...services.secureStore, setItem };

    await expect(openNotesStore({ ...services, secureStore })).rejects.toThrow(
      'keychain is locked',
    );

    expect(services.notesDatabase.hasFile()).toBe(false);
  });

  it('migrates the database of release 1.0.0', async () => {
    const fixture = readFileSync(path.join(__dirname, 'fixtures/notes-1.0.0.db'));
    const files = new Map<string, Uint8Array>([[NOTES_DATABASE_FILE, fixture]]);
    const services = createFakeServices(await createMemoryDevice({ files }));

    expect(await accessNotes(services, listNotes)).toMatchObject([
      { title: 'Für Mia 🎁', body: 'Töpferkurs\n"Grüner" Schal', updatedAt: 1800622800000 },
      { title: '', body: 'Spare key is with Jonas', updatedAt: 1800536400000 },
    ]);
  });
});

describe('eraseNotes', () => {
  it('deletes the file and the key', async () => {
    const services = await createServicesWithNote();

    await eraseNotes(services);

    expect(services.notesDatabase.hasFile()).toBe(false);
    expect(await services.secureStore.getItem(NOTES_KEY_NAME)).toBeNull();
  });
});
