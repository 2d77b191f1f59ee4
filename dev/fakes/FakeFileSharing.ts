import type { FileSharing } from '@/services/fileSharing';

export type FakeFileSharing = FileSharing;
export const createFakeFileSharing = (..._args: unknown[]): FakeFileSharing => ({}); // SLOT
