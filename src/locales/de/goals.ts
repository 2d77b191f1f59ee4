import type * as en from '@/locales/en/goals';

export const goals: typeof en.goals = {}; // SLOT
