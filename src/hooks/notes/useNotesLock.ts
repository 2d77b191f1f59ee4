import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotesSession } from '@/context/notes';
import { useServices } from '@/context/services';
import { useSheets } from '@/context/sheets';
import type { AppStatus } from '@/services/appState';
import type { NotesLockStatus } from '@/storage/notes/notesLock';

/**
 * The background changes nothing in these. The prompt itself can send the app there, and a prompt
 * that was cancelled or has failed is repeated only on request.
 */
const PROMPTED_STATUSES: NotesLockStatus[] = ['authenticating', 'authenticationFailed', 'locked'];

export function useUnlockNotes(): () => void {
  const { t } = useTranslation();
  const { lock } = useNotesSession();
  return () =>
    void lock.unlockNotes({ promptMessage: t('notes.prompt'), cancelLabel: t('common.cancel') });
}

/** Locks when the user leaves Notes or the app, and prompts when they arrive or return. */
export function useAutomaticLocking(): void {
  const { appState, crashReporter, screenProtection } = useServices();
  const { lock } = useNotesSession();
  const { removeAllSheets } = useSheets();
  const unlockNotes = useEffectEvent(useUnlockNotes());
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    let shouldPrompt = true;

    function handleAppStatus(status: AppStatus): void {
      if (status === 'background' && !PROMPTED_STATUSES.includes(lock.getState().status)) {
        lock.lockNotes();
        removeAllSheets();
        shouldPrompt = true;
      } else if (status === 'active' && shouldPrompt) {
        shouldPrompt = false;
        unlockNotes();
      }
    }

    handleAppStatus(appState.getStatus());
    const unsubscribe = appState.subscribe(handleAppStatus);
    return () => {
      unsubscribe();
      lock.lockNotes();
      // Not on every lock: the app switcher may take its picture before the lock screen is drawn.
      screenProtection.disableProtection().catch(crashReporter.reportError);
    };
  }, [isFocused, lock, appState, crashReporter, screenProtection, removeAllSheets]);
}
