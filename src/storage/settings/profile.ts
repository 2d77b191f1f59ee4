import type { Profile } from '@/domain/profile';
import { deriveRowId } from '@/domain/rows';
import { defineDeviceValue } from '@/storage/deviceState';
import { findRow, saveRow } from '@/storage/rows';
import { profiles } from '@/storage/schema';
import type { Store } from '@/storage/store';

const PROFILE_ID = deriveRowId('profile');

export const isOnboardingComplete = defineDeviceValue('isOnboardingComplete', false);

export function findProfile(store: Store): Profile | null {
  return findRow(store, profiles, PROFILE_ID) ?? null;
}

export function saveProfile(store: Store, profile: Profile): void {
  saveRow(store, profiles, { ...profile, id: PROFILE_ID });
}
