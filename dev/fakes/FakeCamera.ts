import type { Camera } from '@/services/camera';

export type FakeCamera = Camera;
export const createFakeCamera = (..._args: unknown[]): FakeCamera => ({}); // SLOT
