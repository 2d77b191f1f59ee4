import { requireNativeModule } from 'expo';

interface BackupExclusionModule {
  excludeFromBackup: (directoryUri: string) => void;
}

/** Keeps an existing directory out of iCloud and computer backups. Available on iOS only. */
export function excludeFromBackup(directoryUri: string): void {
  requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeFromBackup(directoryUri);
}
