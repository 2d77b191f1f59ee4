export type FileSharing = object; // SLOT
