import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateSource, AppStatus } from '@/services/appState';

function mapStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createDeviceAppState(): AppStateSource {
  return {
    getStatus: () => mapStatus(AppState.currentState),
    subscribe: (listener) => {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(mapStatus(status)),
      );
      return () => subscription.remove();
    },
  };
}
