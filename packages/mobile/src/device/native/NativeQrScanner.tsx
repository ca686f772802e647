import { useEffect, useEffectEvent, useState } from 'react';
import {
  Camera,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../Camera';
import { useQrOutput } from './useQrOutput';

// The library's `useCameraDevice` does not tell "loading" from "no camera".
async function findBackCamera(): Promise<CameraDevice> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  const device = deviceFactory.getDefaultCamera('back');
  if (!device) throw new Error('No camera has the position "back"');
  return device;
}

export function NativeQrScanner(props: QrScannerProps) {
  const { isTorchOn, onUnavailable, style } = props;
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const output = useQrOutput(props);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    findBackCamera().then(setDevice, () => reportUnavailable());
  }, []);

  function handleError(error: Error) {
    // Android cancels a torch request that a newer one or a pause interrupts.
    if (!error.message.includes('OperationCanceledException')) onUnavailable();
  }

  if (!device) return null;

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      isActive
      device={device}
      outputs={[output]}
      // Setting either mode fails without a torch, and on Android before the start.
      torchMode={device.hasTorch && isRunning ? torchMode : undefined}
      // Android's default SurfaceView ignores rounded corners and transforms.
      implementationMode="compatible"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
      style={style}
    />
  );
}
