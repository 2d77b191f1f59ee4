import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { AppStatus } from '@/services/appState';
import { listNotes, saveNote } from '@/storage/notes/notes';
import { NOTES_KEY_NAME } from '@/storage/notes/notesKey';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { accessNotes } from '../support/notes';
import { pressControl, renderApp, runAndFlush, typeText } from '../support/renderApp';

const NOTE = { title: 'Bike', body: 'Spare key' };
const LOCKED_TITLE = 'Your notes are locked';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function renderNotes(path: string, arrange?: (services: FakeServices) => unknown) {
  const { services } = await renderApp({
    path,
    arrange: async (_store, fakeServices) => {
      await accessNotes(fakeServices, (store) => saveNote(store, 'bike', NOTE));
      await arrange?.(fakeServices);
    },
  });
  return services;
}

function cancelPrompts({ biometricAuthenticator }: FakeServices) {
  biometricAuthenticator.promptAnswer.setValue('cancelled');
}

async function setAppStatuses({ appState }: FakeServices, statuses: AppStatus[]) {
  for (const status of statuses) await runAndFlush(() => appState.setStatus(status));
}

describe('lock', () => {
  it('keeps a deep link to a note locked', async () => {
    await renderNotes('/notes/bike', cancelPrompts);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(NOTE.body, INCLUDE_HIDDEN)).toBeNull();
  });

  it('unlocks on a retry, with a button that names the method', async () => {
    const services = await renderNotes('/notes', (fakeServices) => {
      fakeServices.biometricAuthenticator.unlockMethod.setValue('passcode');
      cancelPrompts(fakeServices);
    });
    services.biometricAuthenticator.promptAnswer.setValue('success');

    await pressControl('Unlock with passcode');

    expect(screen.getByText(NOTE.body)).toBeOnTheScreen();
  });

  it('does not repeat a cancelled prompt on its own', async () => {
    const services = await renderNotes('/notes', cancelPrompts);

    await setAppStatuses(services, ['background', 'active']);

    expect(services.biometricAuthenticator.promptCount.getValue()).toBe(1);
  });

  it('unlocks when the prompt itself sent the app to the background', async () => {
    const services = await renderNotes('/notes', ({ biometricAuthenticator }) =>
      biometricAuthenticator.promptAnswer.setValue('pending'),
    );

    await setAppStatuses(services, ['background']);
    await runAndFlush(() => services.biometricAuthenticator.promptAnswer.setValue('success'));
    await setAppStatuses(services, ['active']);

    expect(screen.getByText(NOTE.body)).toBeOnTheScreen();
    expect(services.biometricAuthenticator.promptCount.getValue()).toBe(1);
  });

  it('asks for a device passcode, and prompts once one is set', async () => {
    const services = await renderNotes('/notes', ({ biometricAuthenticator }) =>
      biometricAuthenticator.unlockMethod.setValue('none'),
    );
    expect(screen.getByText('Set a device passcode to use Notes')).toBeOnTheScreen();

    services.biometricAuthenticator.unlockMethod.setValue('passcode');
    await setAppStatuses(services, ['background', 'active']);

    expect(screen.getByText(NOTE.body)).toBeOnTheScreen();
  });

  it('locks when another screen opens above Notes', async () => {
    const services = await renderNotes('/notes');

    await runAndFlush(() => router.push('/export'));

    expect(screen.queryByText(NOTE.body, INCLUDE_HIDDEN)).toBeNull();
    expect(services.notesDatabase.connectionCount.getValue()).toBe(0);
  });

  it('leaves no note text in the query cache', async () => {
    const services = await renderNotes('/notes');
    await pressControl(/^Bike/);

    await setAppStatuses(services, ['background']);

    const client: QueryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
    const entries = [...client.getQueryCache().getAll(), ...client.getMutationCache().getAll()];
    expect(JSON.stringify(entries.map(({ state }) => state))).not.toContain(NOTE.body);
  });

  it('covers the notes while the app is inactive, without locking them', async () => {
    const services = await renderNotes('/notes');
    cancelPrompts(services);

    await setAppStatuses(services, ['inactive']);
    expect(screen.queryByText(NOTE.body)).toBeNull();

    await setAppStatuses(services, ['active']);
    expect(screen.getByText(NOTE.body)).toBeOnTheScreen();
  });

  it('protects the app switcher until the user leaves Notes', async () => {
    const services = await renderNotes('/notes');
    cancelPrompts(services);

    await setAppStatuses(services, ['background', 'active']);
    expect(services.screenProtection.isEnabled.getValue()).toBe(true);

    await pressControl('Back');
    expect(services.screenProtection.isEnabled.getValue()).toBe(false);
  });

  it('closes an open sheet on locking', async () => {
    const services = await renderNotes('/notes/bike');
    await pressControl('Delete note');

    await setAppStatuses(services, ['background']);

    expect(screen.queryByText('Delete this note?')).toBeNull();
  });

  it('offers no editor in a build without the cipher', async () => {
    await renderNotes('/notes/bike', ({ notesDatabase }) =>
      notesDatabase.hasCipher.setValue(false),
    );

    expect(screen.getByText('Notes are not available')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Text')).toBeNull();
  });

  it('resets notes without a key only after confirmation', async () => {
    await renderNotes('/notes', ({ secureStore }) => secureStore.removeItem(NOTES_KEY_NAME));

    await pressControl('Reset Notes');
    expect(screen.getByText('The key to your notes is missing', INCLUDE_HIDDEN)).toBeOnTheScreen();

    await pressControl('Delete all notes');
    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('lists a new note after going back', async () => {
    await renderNotes('/notes');
    await pressControl('New note');

    await typeText('Title', 'Trip');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Trip, 14:00' })).toBeOnTheScreen();
  });

  it('returns to the same note, with its last keystroke, after a relock', async () => {
    const services = await renderNotes('/notes/bike');

    await typeText('Text', 'Spare key!');
    await setAppStatuses(services, ['background', 'active']);

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Spare key!');
  });

  it('deletes a note after confirmation', async () => {
    await renderNotes('/notes');
    await pressControl(/^Bike/);

    await pressControl('Delete note');
    await pressControl('Delete');

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  it('keeps text that failed to save through a relock, and saves it on a retry', async () => {
    const services = await renderNotes('/notes/bike');
    services.databases.failure.setValue('write');
    await typeText('Text', 'Sold');
    services.databases.failure.setValue('none');
    await setAppStatuses(services, ['background', 'active']);

    await pressControl('Try again');

    expect(await accessNotes(services, listNotes)).toMatchObject([{ body: 'Sold' }]);
  });

  it('leaves text that failed to save only after asking', async () => {
    const services = await renderNotes('/notes');
    await pressControl(/^Bike/);
    services.databases.failure.setValue('write');
    await typeText('Text', 'Sold');

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByText(NOTE.body)).toBeOnTheScreen();
  });
});
