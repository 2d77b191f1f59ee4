import { useEffect, type ReactElement } from 'react';

import { createEmitter } from '@/domain/emitter';
import type { Camera, CameraPermission, ScannerViewProps } from '@/services/camera';

import { FakeCameraPicture } from './FakeCameraPicture';
import type { FakeDevice } from './FakeDevice';
import { createFakeState, createPersistentFakeState, type FakeState } from './FakeState';

export const PROMPT_ANSWERS = ['granted', 'denied', 'blocked'] as const;
const DETECTIONS_PER_SCAN = 3;

export interface FakeCamera extends Camera {
  permission: FakeState<CameraPermission>;
  /** The permission after the next system prompt. */
  promptAnswer: FakeState<CameraPermission>;
  /** When false, the scanner view fails to start. */
  isAvailable: FakeState<boolean>;
  /** Reports `text` to the open scanner view several times, as a camera does. */
  scanBarcode: (text: string) => void;
}

export function createFakeCamera(device: FakeDevice): FakeCamera {
  const permission = createPersistentFakeState<CameraPermission>(
    device,
    'cameraPermission',
    'undetermined',
  );
  const promptAnswer = createFakeState<CameraPermission>('granted');
  const isAvailable = createFakeState(true);
  const detections = createEmitter<string>();

  function FakeScannerView({ isTorchOn, onDetect, onError }: ScannerViewProps): ReactElement {
    useEffect(() => detections.subscribe(onDetect), [onDetect]);
    useEffect(() => {
      if (!isAvailable.getValue()) onError();
    }, [onError]);
    return <FakeCameraPicture isTorchOn={isTorchOn} />;
  }

  return {
    permission,
    promptAnswer,
    isAvailable,
    ScannerView: FakeScannerView,
    getPermission: () => Promise.resolve(permission.getValue()),
    requestPermission: () => {
      const showsPrompt = ['undetermined', 'denied'].includes(permission.getValue());
      if (showsPrompt) permission.setValue(promptAnswer.getValue());
      return Promise.resolve(permission.getValue());
    },
    scanBarcode: (text) => {
      for (let count = 0; count < DETECTIONS_PER_SCAN; count++) detections.emit(text);
    },
  };
}
