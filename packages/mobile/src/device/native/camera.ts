import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../Camera';

const PERMISSION_STATUSES = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
} as const;

function readPermission() {
  return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
}

export const camera: Camera = {
  getPermission: () => Promise.resolve(readPermission()),
  async requestPermission() {
    if (await VisionCamera.requestCameraPermission()) return 'granted';
    // Android reports a refusal as `not-determined` while it can ask again.
    return readPermission() === 'blocked' ? 'blocked' : 'denied';
  },
};
