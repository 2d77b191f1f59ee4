import { v5 as createUuidV5 } from 'uuid';

export interface SyncedRow {
  id: string;
  updatedAt: number;
}

/** The fields of a synced row that its sync payload holds. */
export type RowFields<Row extends SyncedRow> = Omit<Row, keyof SyncedRow>;

export const ORIGINS = ['phone', 'watch'] as const;
export type Origin = (typeof ORIGINS)[number];

/** Stored ids derive from this value, so it must never change. */
const ID_NAMESPACE = '8f6d1c52-6a0e-4f0b-9a57-3d2c7e41b9a6';

/** The id of a row that two devices can both create: equal `keyParts` give an equal id. */
export function deriveRowId(...keyParts: string[]): string {
  return createUuidV5(keyParts.join('/'), ID_NAMESPACE);
}
