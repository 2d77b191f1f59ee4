import type * as en from '@/locales/en/onboarding';

export const onboarding: typeof en.onboarding = {}; // SLOT
