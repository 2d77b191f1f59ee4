import type { ScreenProtection } from '@/services/screenProtection';

export const createDeviceScreenProtection = (): ScreenProtection => ({}); // SLOT
