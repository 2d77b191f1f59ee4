import { toLocalDate } from '@/domain/dates';
import { FILE_TYPES } from '@/domain/export/formats';
import type { FileSharing } from '@/services/fileSharing';

import { writeExport, type ExportOptions } from './writeExport';

interface ShareOptions extends ExportOptions {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
}

/** A resolved promise would continue before touches and rendering are handled. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Writes the export to a temporary file, shows the share sheet, and deletes the file in any case. */
export async function shareExport(fileSharing: FileSharing, options: ShareOptions): Promise<void> {
  const { stores, format, t, signal, onProgress } = options;
  const { extension, mimeType } = FILE_TYPES[format];
  const date = toLocalDate(stores.store.getTime());
  const file = fileSharing.createTemporaryFile(`rundum-${date}.${extension}`);
  try {
    for (const progress of writeExport(options, file.appendBytes)) {
      onProgress(progress);
      await yieldToEventLoop();
      if (signal.aborted) return;
    }
    await file.shareFile({ mimeType, dialogTitle: t('dataExport.shareTitle') });
  } finally {
    file.deleteFile();
  }
}
