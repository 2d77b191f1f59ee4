import { listNotes, saveNote } from './notes';
import { createNotesLock } from './notesLock';
import { accessNotes } from '../../../__tests__/support/notes';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createMemoryDevice } from '../../../dev/fakes/FakeDevice';

const PROMPT = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function createLock() {
  const services = createFakeServices(await createMemoryDevice());
  return { services, lock: createNotesLock(services), ...services.biometricAuthenticator };
}

it.each([
  ['success', 'open', 1],
  ['cancelled', 'locked', 0],
  ['failed', 'authenticationFailed', 0],
] as const)('after the answer "%s" is %s with %i connections', async (answer, status, count) => {
  const { services, lock, promptAnswer } = await createLock();
  promptAnswer.setValue(answer);

  await lock.unlockNotes(PROMPT);

  expect(lock.getState().status).toBe(status);
  expect(services.notesDatabase.connectionCount.getValue()).toBe(count);
});

it('shows one prompt on a double tap', async () => {
  const { lock, promptCount } = await createLock();

  await Promise.all([lock.unlockNotes(PROMPT), lock.unlockNotes(PROMPT)]);

  expect(promptCount.getValue()).toBe(1);
});

it('closes the database on locking', async () => {
  const { services, lock } = await createLock();
  await lock.unlockNotes(PROMPT);

  lock.lockNotes();

  expect(services.notesDatabase.connectionCount.getValue()).toBe(0);
});

it('ignores a success that arrives after locking', async () => {
  const { lock, promptAnswer } = await createLock();
  promptAnswer.setValue('pending');
  const attempt = lock.unlockNotes(PROMPT);
  await flushPromises();

  lock.lockNotes();
  promptAnswer.setValue('success');
  await attempt;

  expect(lock.getState().status).toBe('locked');
});

it('closes a database that finishes opening after locking', async () => {
  const { services, lock } = await createLock();
  services.screenProtection.isEnabled.subscribe(lock.lockNotes);

  await lock.unlockNotes(PROMPT);

  expect(lock.getState().status).toBe('locked');
  expect(services.notesDatabase.connectionCount.getValue()).toBe(0);
});

it.each([
  [0, 'open'],
  [60_000, 'locked'],
])('resuming %i ms after a success in the background gives %s', async (delayMs, expected) => {
  const { services, lock } = await createLock();
  services.appState.setStatus('background');
  services.clock.getTime = () => 0;
  const attempt = lock.unlockNotes(PROMPT);
  await flushPromises();

  services.clock.getTime = () => delayMs;
  services.appState.setStatus('active');
  await attempt;

  expect(lock.getState().status).toBe(expected);
});

it('refuses a reset without authentication', async () => {
  const { services, lock } = await createLock();
  await accessNotes(services, (store) => saveNote(store, 'bike', { title: 'Bike', body: '' }));

  await lock.resetNotes();

  expect(await accessNotes(services, listNotes)).toHaveLength(1);
});
