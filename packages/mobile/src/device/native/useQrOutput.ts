// iOS reads QR codes with AVFoundation. Android has useQrOutput.android.ts.
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../Camera';

// A new array would recreate the output and restart the camera.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput({ onScan }: QrScannerProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const value = objects.find(isScannedCode)?.value;
      if (value) onScan(value);
    },
  });
}
