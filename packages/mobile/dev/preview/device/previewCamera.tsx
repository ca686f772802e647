import { useEffect, useEffectEvent } from 'react';
import type { Camera, QrScannerProps } from '../../../src/device/Camera';
import type { PermissionStatus } from '../../../src/device/types';
import { useSettings } from '../settingsStore';
import { PreviewGradient } from './PreviewGradient';

function getPermission(): Promise<PermissionStatus> {
  const isBlocked = useSettings.getState().camera === 'blocked';
  return Promise.resolve(isBlocked ? 'blocked' : 'granted');
}

export const previewCamera: Camera = {
  getPermission,
  requestPermission: getPermission,
};

/** Shows a blank camera image, and scans the `scannedCode` setting. */
export function PreviewQrScanner({
  isTorchOn,
  onScan,
  onUnavailable,
  style,
}: QrScannerProps) {
  const { camera, scannedCode } = useSettings();
  const reportFrame = useEffectEvent(() => {
    if (camera === 'missing') onUnavailable();
    else if (scannedCode) onScan(scannedCode);
  });
  useEffect(() => reportFrame(), [camera, scannedCode]);

  return (
    <PreviewGradient
      colors={isTorchOn ? ['#8E949C', '#4A4F57'] : ['#41464E', '#17191D']}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={style}
    />
  );
}
