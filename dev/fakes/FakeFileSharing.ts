import type { FileSharing, TemporaryFile } from '@/services/fileSharing';

import { createFakeState, type FakeState } from './FakeState';

/** With "hang", the share sheet never closes. */
export const SHARING_FAILURES = ['none', 'write', 'share', 'hang'] as const;

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FakeFileSharing extends FileSharing {
  failure: FakeState<(typeof SHARING_FAILURES)[number]>;
  /** The copy that the receiving app keeps. */
  lastSharedFile: FakeState<SharedFile | null>;
  temporaryFileCount: FakeState<number>;
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFileSharing(): FakeFileSharing {
  const failure = createFakeState<(typeof SHARING_FAILURES)[number]>('none');
  const lastSharedFile = createFakeState<SharedFile | null>(null);
  const temporaryFileCount = createFakeState(0);

  function createTemporaryFile(fileName: string): TemporaryFile {
    const chunks: Uint8Array[] = [];
    temporaryFileCount.setValue(temporaryFileCount.getValue() + 1);
    return {
      appendBytes: (bytes) => {
        if (failure.getValue() === 'write') throw new Error('simulated write failure');
        chunks.push(bytes);
      },
      shareFile: ({ mimeType }) => {
        if (failure.getValue() === 'share') {
          return Promise.reject(new Error('simulated share failure'));
        }
        if (failure.getValue() === 'hang') return new Promise(() => undefined);
        lastSharedFile.setValue({ fileName, mimeType, bytes: concatenateBytes(chunks) });
        return Promise.resolve();
      },
      deleteFile: () => temporaryFileCount.setValue(temporaryFileCount.getValue() - 1),
    };
  }

  return { failure, lastSharedFile, temporaryFileCount, createTemporaryFile };
}
