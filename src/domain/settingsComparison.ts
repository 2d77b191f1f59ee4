import type { Profile } from './profile';
import type { Targets } from './targets';

/** The profile with today's targets. */
export type Settings = Profile & Targets;

export interface SettingsComparison {
  phone: Settings;
  account: Settings;
}

const TARGET_NAMES = ['kcalTarget', 'proteinTargetG', 'waterTargetMl', 'stepTarget'] as const;
const PROFILE_NAMES = ['currency', 'unitWeight', 'unitVolume', 'language', 'theme'] as const;

export function areTargetsEqual(first: Targets, second: Targets): boolean {
  return TARGET_NAMES.every((name) => first[name] === second[name]);
}

export function areProfilesEqual(first: Profile, second: Profile | null): boolean {
  return PROFILE_NAMES.every((name) => first[name] === second?.[name]);
}

export function listDifferingSettings({ phone, account }: SettingsComparison): (keyof Settings)[] {
  return [...TARGET_NAMES, ...PROFILE_NAMES].filter((name) => phone[name] !== account[name]);
}
