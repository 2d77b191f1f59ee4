import type { Camera } from '@/services/camera';

export const createDeviceCamera = (): Camera => ({}); // SLOT
