import { createClock } from '@/services/clock';
import { replaceCachedSamples } from '@/storage/health/cache';
import { addManualSample, deleteManualSample } from '@/storage/health/manualSamples';
import { openHealthCache } from '@/storage/health/openHealthCache';
import { saveNote } from '@/storage/notes/notes';
import { openNotesStore, type OpenNotesStore } from '@/storage/notes/openNotesStore';

import { createFakeNotesDatabase } from '../../dev/fakes/FakeNotesDatabase';
import { createTestAccount } from '../../dev/server/testAccounts';
import { createWeightInput } from '../support/healthSamples';
import { createPhone, SERVER_URL, signInAndSync, type Phone } from '../support/server/phones';
import { addItem } from '../support/syncedRows';

const WEIGHT = createWeightInput(71.2345);

/** Writes a note and health samples, and returns their ids and values. */
async function writePrivateData(phone: Phone) {
  const { store, device, databases } = phone;
  const services = {
    ...phone,
    clock: createClock(store.getTime),
    createId: store.createId,
    notesDatabase: createFakeNotesDatabase(device, databases),
  };
  const noteId = store.createId();
  const notes = (await openNotesStore(services)) as OpenNotesStore;
  saveNote(notes.store, noteId, { title: 'NOTE-TITLE', body: 'NOTE-BODY' });

  const manualSample = addManualSample(store, WEIGHT);
  const deletedSample = addManualSample(store, WEIGHT);
  deleteManualSample(store, deletedSample.id);
  const platformSample = { ...manualSample, id: store.createId(), value: 69.8765 };
  replaceCachedSamples(await openHealthCache(services), ['weight'], platformSample, [
    platformSample,
  ]);

  const ids = [noteId, manualSample.id, deletedSample.id, platformSample.id];
  return [...ids, 'NOTE-TITLE', 'NOTE-BODY', '71.2345', '69.8765'];
}

it('sends no note and no health sample, neither at sign-in nor after a change', async () => {
  const phone = await createPhone();
  const markers = await writePrivateData(phone);
  addItem(phone.store, 'BEFORE-SIGN-IN');
  await signInAndSync(phone, await createTestAccount(SERVER_URL));
  markers.push(...(await writePrivateData(phone)));
  addItem(phone.store, 'AFTER-SIGN-IN');

  await phone.runSync();

  const traffic = JSON.stringify(phone.requests);
  const actual = [...markers, 'BEFORE-SIGN-IN', 'AFTER-SIGN-IN'].filter((marker) =>
    traffic.includes(marker),
  );
  expect(actual).toEqual(['BEFORE-SIGN-IN', 'AFTER-SIGN-IN']);
});
