import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateSource, AppStatus } from '@/services/appState';

function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createDeviceAppState(): AppStateSource {
  return {
    getStatus: () => toAppStatus(AppState.currentState),
    subscribe: (listener) => {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toAppStatus(status)),
      );
      return () => subscription.remove();
    },
  };
}
