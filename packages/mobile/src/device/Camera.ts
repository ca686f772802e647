import type { StyleProp, ViewStyle } from 'react-native';
import type { PermissionStatus } from './types';

export interface Camera {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

/** The camera preview alone. It is mounted once the permission is granted. */
export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called for each frame that contains a QR code. */
  onScan: (value: string) => void;
  /** Called when the phone has no camera or the camera fails. */
  onUnavailable: () => void;
  style?: StyleProp<ViewStyle>;
}
