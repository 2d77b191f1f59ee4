import {
  createContext,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { NoteText } from '@/domain/notes';
import { createNotesLock, type NotesLock, type NotesLockState } from '@/storage/notes/notesLock';
import type { Store } from '@/storage/store';

import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

interface NotesSession {
  lock: NotesLock;
  /** By note id, the text whose save failed. It outlasts a relock, which would otherwise lose it. */
  unsavedTexts: Map<string, NoteText>;
}

const NotesSessionContext = createContext<NotesSession | null>(null);

/** Provided only while the notes are unlocked. */
export const NotesStoreContext = createContext<Store | null>(null);

export function useNotesSession(): NotesSession {
  return useRequiredContext(NotesSessionContext, 'NotesSessionContext');
}

export function useNotesLockState(): NotesLockState {
  const { lock } = useNotesSession();
  return useSyncExternalStore(lock.subscribe, lock.getState);
}

export function useNotesStore(): Store {
  return useRequiredContext(NotesStoreContext, 'NotesStoreContext');
}

export function NotesSessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [session] = useState<NotesSession>(() => ({
    lock: createNotesLock(services),
    unsavedTexts: new Map(),
  }));
  return <NotesSessionContext value={session}>{children}</NotesSessionContext>;
}
