import { strToU8, Zip, ZipDeflate } from 'fflate';
import Papa from 'papaparse';

/** Increase it when a table or column is removed, renamed or changes its meaning. */
const FORMAT_VERSION = 1;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses a formula that has more than one line. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export type ExportRecord = Record<string, unknown>;

export interface EncoderOptions {
  exportedAt: number;
  writeBytes: (bytes: Uint8Array) => void;
}

/** Writes as it goes, so the whole file is never in memory. */
export interface ExportEncoder {
  startTable: (tableName: string, columnNames: string[]) => TableEncoder;
  finishFile: () => void;
}

interface TableEncoder {
  /** `records` must not be empty. */
  writeRecords: (records: ExportRecord[]) => void;
  finishTable: () => void;
}

/** One record a line. */
export function createJsonEncoder({ exportedAt, writeBytes }: EncoderOptions): ExportEncoder {
  const writeText = (text: string): void => writeBytes(strToU8(text));
  const isoTime = new Date(exportedAt).toISOString();
  let tableSeparator = '';

  writeText(`{"app":"rundum","version":${FORMAT_VERSION},"exportedAt":"${isoTime}","tables":{`);
  return {
    startTable: (tableName) => {
      let recordSeparator = '';
      writeText(`${tableSeparator}\n"${tableName}":[`);
      tableSeparator = ',';
      return {
        writeRecords: (records) => {
          const lines = records.map((record) => JSON.stringify(record));
          writeText(`${recordSeparator}\n${lines.join(',\n')}`);
          recordSeparator = ',';
        },
        finishTable: () => writeText(']'),
      };
    },
    finishFile: () => writeText('\n}}\n'),
  };
}

function convertToCell(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

function formatCsvRows(rows: unknown[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** A zip archive with one CSV file for each table. */
export function createCsvEncoder({ exportedAt, writeBytes }: EncoderOptions): ExportEncoder {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, bytes) => {
    if (error) throw error;
    chunks.push(bytes);
  });
  // Outside the callback, because the archive catches what its callback throws.
  const flushChunks = (): void => chunks.splice(0).forEach((bytes) => writeBytes(bytes));

  return {
    startTable: (tableName, columnNames) => {
      const entry = new ZipDeflate(`${tableName}.csv`, { level: 1 });
      entry.mtime = exportedAt;
      archive.add(entry);
      entry.push(strToU8(BYTE_ORDER_MARK + formatCsvRows([columnNames])));
      return {
        writeRecords: (records) => {
          const rows = records.map((record) =>
            columnNames.map((name) => convertToCell(record[name])),
          );
          entry.push(strToU8(formatCsvRows(rows)));
          flushChunks();
        },
        finishTable: () => entry.push(new Uint8Array(), true),
      };
    },
    finishFile: () => {
      archive.end();
      flushChunks();
    },
  };
}
