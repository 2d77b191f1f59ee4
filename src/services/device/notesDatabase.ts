import type { NotesDatabase } from '@/services/notesDatabase';

export const createDeviceNotesDatabase = (): NotesDatabase => ({}); // SLOT
