import {
  Camera as ExpoCamera,
  CameraView,
  PermissionStatus,
  type BarcodeSettings,
  type PermissionResponse,
} from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPermission, ScannerViewProps } from '@/services/camera';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a'] };

export function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === PermissionStatus.DENIED ? 'denied' : 'undetermined';
}

function ScannerView({ isTorchOn, onDetect, onError }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // The reported type is ignored, because iOS reports UPC-A as a 12-digit "ean13".
      onBarcodeScanned={({ data }) => onDetect(data)}
      onMountError={onError}
    />
  );
}

export function createDeviceCamera(): Camera {
  return {
    getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(toCameraPermission),
    requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toCameraPermission),
    ScannerView,
  };
}
