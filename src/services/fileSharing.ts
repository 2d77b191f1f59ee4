export interface TemporaryFile {
  appendBytes: (bytes: Uint8Array) => void;
  /** Resolves when the share sheet closes. The system does not say whether anything was shared. */
  shareFile: (options: { mimeType: string; dialogTitle: string }) => Promise<void>;
  deleteFile: () => void;
}

export interface FileSharing {
  createTemporaryFile: (fileName: string) => TemporaryFile;
}
