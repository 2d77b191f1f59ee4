import type { ComponentType } from 'react';

/** After "denied" the system can still show its prompt; after "blocked" only its settings help. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a barcode is in view. */
  onDetect: (text: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface Camera {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** The camera's picture, filling its parent. It reads EAN-13, EAN-8 and UPC-A. */
  ScannerView: ComponentType<ScannerViewProps>;
}
