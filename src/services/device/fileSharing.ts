import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing } from '@/services/fileSharing';

/** Android's share sheet can close before the receiving app has opened the file. */
const ANDROID_DELETE_DELAY_MS = 60_000;

/** On a full disk a handle throws, whereas `file.write` raises a native exception on iOS. */
function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

function deleteDirectory(directory: Directory): void {
  try {
    if (directory.exists) directory.delete();
  } catch {
    // The next start tries again, and the system also clears the cache directory.
  }
}

export function createDeviceFileSharing(): FileSharing {
  const rootDirectory = new Directory(Paths.cache, 'sharing');
  // A file is left here if the app was closed during an export.
  deleteDirectory(rootDirectory);

  return {
    createTemporaryFile: (fileName) => {
      // A delayed deletion must not hit a later file of the same name.
      const directory = new Directory(rootDirectory, randomUUID());
      const file = new File(directory, fileName);
      file.create({ intermediates: true });
      return {
        appendBytes: (bytes) => appendBytes(file, bytes),
        shareFile: (options) => shareAsync(file.uri, options),
        deleteFile: () => {
          if (Platform.OS === 'ios') deleteDirectory(directory);
          else setTimeout(() => deleteDirectory(directory), ANDROID_DELETE_DELAY_MS);
        },
      };
    },
  };
}
