import type { Emitter } from '@/domain/emitter';
import { createObservableState } from '@/domain/observableState';
import type { AppServices } from '@/services/appServices';
import type { AuthenticationPrompt, UnlockMethod } from '@/services/biometricAuthenticator';
import type { NotesDatabaseProblem } from '@/services/notesDatabase';

import { authenticateInForeground } from './authenticateInForeground';
import { eraseNotes } from './eraseNotes';
import { openNotesStore, type OpenNotesStore } from './openNotesStore';

export type NotesLockStatus =
  | 'locked'
  | 'passcodeMissing'
  | 'authenticating'
  | 'authenticationFailed'
  | 'opening'
  | 'openFailed'
  | NotesDatabaseProblem
  | 'open';

export interface NotesLockState {
  status: NotesLockStatus;
  /** Null until the first attempt has asked the system. */
  unlockMethod: Exclude<UnlockMethod, 'none'> | null;
  /** Null unless `status` is "open". */
  connection: OpenNotesStore | null;
}

export interface NotesLock {
  getState: () => NotesLockState;
  subscribe: Emitter<NotesLockState>['subscribe'];
  unlockNotes: (prompt: AuthenticationPrompt) => Promise<void>;
  /** Closes the database and discards the outcome of an attempt that is under way. */
  lockNotes: () => void;
  /** After an authenticated attempt that could not open the notes, starts with none. */
  resetNotes: () => Promise<void>;
}

export function createNotesLock(services: AppServices): NotesLock {
  const { biometricAuthenticator, crashReporter, screenProtection } = services;
  const { getState, updateState, subscribe } = createObservableState<NotesLockState>({
    status: 'locked',
    unlockMethod: null,
    connection: null,
  });
  let attempt = new AbortController();

  function lockNotes(): void {
    attempt.abort();
    attempt = new AbortController();
    getState().connection?.closeConnection().catch(crashReporter.reportError);
    updateState({ status: 'locked', connection: null });
  }

  async function openNotes({ shouldErase }: { shouldErase: boolean }): Promise<void> {
    const { signal } = attempt;
    updateState({ status: 'opening' });
    try {
      await screenProtection.enableProtection();
      if (shouldErase) await eraseNotes(services);
      const result = await openNotesStore(services);
      const connection = result.status === 'open' ? result : null;
      if (signal.aborted) await connection?.closeConnection();
      else updateState({ status: result.status, connection });
    } catch (error) {
      crashReporter.reportError(error);
      if (!signal.aborted) updateState({ status: 'openFailed' });
    }
  }

  async function unlockNotes(prompt: AuthenticationPrompt): Promise<void> {
    if (['authenticating', 'opening', 'open'].includes(getState().status)) return;
    const { signal } = attempt;
    updateState({ status: 'authenticating' });
    try {
      const unlockMethod = await biometricAuthenticator.getUnlockMethod();
      if (signal.aborted) return;
      if (unlockMethod === 'none') return updateState({ status: 'passcodeMissing' });

      updateState({ unlockMethod });
      const result = await authenticateInForeground(services, prompt);
      if (signal.aborted) return;
      if (result === 'success') await openNotes({ shouldErase: false });
      else updateState({ status: result === 'failed' ? 'authenticationFailed' : 'locked' });
    } catch (error) {
      crashReporter.reportError(error);
      if (!signal.aborted) updateState({ status: 'authenticationFailed' });
    }
  }

  async function resetNotes(): Promise<void> {
    const { status } = getState();
    if (status !== 'keyMissing' && status !== 'openFailed') return;
    await openNotes({ shouldErase: true });
  }

  return {
    getState,
    subscribe,
    unlockNotes,
    lockNotes,
    resetNotes,
  };
}
