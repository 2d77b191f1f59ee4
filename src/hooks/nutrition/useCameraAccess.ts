import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import type { CameraPermission } from '@/services/camera';

type CameraStatus = CameraPermission | 'checking' | 'unavailable';

export interface CameraAccess {
  status: CameraStatus;
  checkPermission: () => void;
  requestPermission: () => void;
  markUnavailable: () => void;
}

/** Checks the permission on mount, and again on each return, such as from the system settings. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');
  const markUnavailable = useCallback(() => setStatus('unavailable'), []);
  const checkPermission = useCallback(
    () => void camera.getPermission().then(setStatus, markUnavailable),
    [camera, markUnavailable],
  );

  useEffect(checkPermission, [checkPermission]);
  useForegroundEffect(checkPermission);

  return {
    status,
    checkPermission,
    requestPermission: () => void camera.requestPermission().then(setStatus, markUnavailable),
    markUnavailable,
  };
}
