import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import type { SyncState } from '@/sync/summary';

export const SYNC_STATE_STYLES: Record<SyncState, { icon: IconName; color: ColorName }> = {
  synced: { icon: 'cloud-done', color: 'calories' },
  syncing: { icon: 'sync', color: 'water' },
  waiting: { icon: 'cloud-upload', color: 'water' },
  offline: { icon: 'cloud-offline', color: 'muted' },
  failed: { icon: 'cloud-offline', color: 'warning' },
  expired: { icon: 'key', color: 'warning' },
  upgradeRequired: { icon: 'arrow-up-circle', color: 'warning' },
  settingsDiffer: { icon: 'options', color: 'warning' },
  rejected: { icon: 'alert-circle', color: 'warning' },
};
