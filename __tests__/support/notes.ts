import type { AppServices } from '@/services/appServices';
import { openNotesStore } from '@/storage/notes/openNotesStore';
import type { Store } from '@/storage/store';

/** Runs `access` on the notes database, without a prompt. */
export async function accessNotes<Result>(services: AppServices, access: (store: Store) => Result) {
  const result = await openNotesStore(services);
  if (result.status !== 'open') throw new Error(`notes store must be open, got ${result.status}`);
  try {
    return access(result.store);
  } finally {
    await result.closeConnection();
  }
}
