export type NotesDatabase = object; // SLOT
