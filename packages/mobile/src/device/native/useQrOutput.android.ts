// ML Kit is linked on Android only; see react-native.config.js.
import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../Camera';

// A new array would recreate the output and restart the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({
  onScan,
  onUnavailable,
}: QrScannerProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onScan(barcode.rawValue);
    },
    onError: onUnavailable,
  });
}
