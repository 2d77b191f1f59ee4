import type { AppServices } from '@/services/appServices';

import { NOTES_KEY_NAME } from './notesKey';

/** Deletes all notes and their key, without unlocking them. */
export async function eraseNotes({
  notesDatabase,
  secureStore,
}: Pick<AppServices, 'notesDatabase' | 'secureStore'>): Promise<void> {
  // In this order, an interruption leaves an unused key and not an unreadable file.
  notesDatabase.deleteFile();
  await secureStore.removeItem(NOTES_KEY_NAME);
}
