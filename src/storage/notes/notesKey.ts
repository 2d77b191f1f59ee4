import type { AppServices } from '@/services/appServices';

/** The secure store's entry for the encryption key. */
export const NOTES_KEY_NAME = 'notesKey';

/** Creates a key only while no file exists: a new key could not open the old notes. */
export async function findOrCreateNotesKey({
  notesDatabase,
  secureStore,
}: Pick<AppServices, 'notesDatabase' | 'secureStore'>): Promise<string | null> {
  const storedKey = await secureStore.getItem(NOTES_KEY_NAME);
  if (storedKey !== null || notesDatabase.hasFile()) return storedKey;

  const newKey = await notesDatabase.createKey();
  await secureStore.setItem(NOTES_KEY_NAME, newKey);
  return newKey;
}
