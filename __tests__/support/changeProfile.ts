import type { Profile } from '@/domain/profile';
import { findProfile, saveProfile } from '@/storage/settings/profile';
import type { Store } from '@/storage/store';

export function changeProfile(store: Store, changes: Partial<Profile>) {
  saveProfile(store, { ...findProfile(store)!, ...changes });
}
