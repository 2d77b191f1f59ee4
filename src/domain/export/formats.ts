import { createCsvEncoder, createJsonEncoder } from './encoders';

export const EXPORT_FORMATS = ['csv', 'json'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const FILE_TYPES = {
  csv: { extension: 'zip', mimeType: 'application/zip', createEncoder: createCsvEncoder },
  json: { extension: 'json', mimeType: 'application/json', createEncoder: createJsonEncoder },
} as const satisfies Record<ExportFormat, unknown>;

/** The groups in which the export screen counts rows. */
export const EXPORT_AREAS = [
  'nutrition',
  'health',
  'finance',
  'goals',
  'plan',
  'settings',
] as const;
export type ExportArea = (typeof EXPORT_AREAS)[number];
