import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/context/services';

/** Tells the crash reporter each screen's route. Segments are file names, without parameter values. */
export function useNavigationBreadcrumbs(): void {
  const { crashReporter } = useServices();
  const routePattern = useSegments().join('/');
  useEffect(() => crashReporter.recordNavigation(routePattern), [crashReporter, routePattern]);
}
