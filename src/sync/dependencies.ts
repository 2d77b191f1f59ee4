import type { AppServices } from '@/services/appServices';
import type { Store } from '@/storage/store';

export interface SyncDependencies extends Pick<
  AppServices,
  'apiUrl' | 'appState' | 'crashReporter' | 'networkStatus' | 'secureStore'
> {
  store: Store;
}
