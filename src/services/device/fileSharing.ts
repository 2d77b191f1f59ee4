import type { FileSharing } from '@/services/fileSharing';

export const createDeviceFileSharing = (): FileSharing => ({}); // SLOT
