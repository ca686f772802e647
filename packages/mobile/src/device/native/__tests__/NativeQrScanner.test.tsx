import { act, render, renderHook } from '@testing-library/react-native';
import {
  Camera,
  useObjectOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { NativeQrScanner } from '../NativeQrScanner';
import { useQrOutput as useAndroidQrOutput } from '../useQrOutput.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {},
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function createProps() {
  return { isTorchOn: true, onScan: jest.fn(), onUnavailable: jest.fn() };
}

function getLastArgument(mock: unknown) {
  return (mock as jest.Mock).mock.lastCall[0];
}

async function renderScanner(backCamera?: { hasTorch: boolean }) {
  Object.assign(VisionCamera, {
    createDeviceFactory: async () => ({ getDefaultCamera: () => backCamera }),
  });
  const props = createProps();
  render(<NativeQrScanner {...props} />);
  await act(async () => {});
  return props;
}

function startCamera() {
  act(() => getLastArgument(Camera).onStarted());
}

it('reports a phone without a back camera', async () => {
  const { onUnavailable } = await renderScanner(undefined);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('reports a camera that fails', async () => {
  const { onUnavailable } = await renderScanner({ hasTorch: true });

  getLastArgument(Camera).onError(new Error('Camera in use'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('keeps scanning after a cancelled torch request', async () => {
  const { onUnavailable } = await renderScanner({ hasTorch: true });

  getLastArgument(Camera).onError(
    new Error('CameraControl$OperationCanceledException: Camera is not active.')
  );

  expect(onUnavailable).not.toHaveBeenCalled();
});

it('sets no torch mode before the camera has started', async () => {
  await renderScanner({ hasTorch: true });

  expect(getLastArgument(Camera).torchMode).toBeUndefined();
});

it('switches the torch on', async () => {
  await renderScanner({ hasTorch: true });

  startCamera();

  expect(getLastArgument(Camera).torchMode).toBe('on');
});

it('sets no torch mode on a camera without a torch', async () => {
  await renderScanner({ hasTorch: false });

  startCamera();

  expect(getLastArgument(Camera).torchMode).toBeUndefined();
});

it('reports a code that iOS scans', async () => {
  const { onScan } = await renderScanner({ hasTorch: true });

  getLastArgument(useObjectOutput).onObjectsScanned([{ value: '1042' }]);

  expect(onScan.mock.calls).toEqual([['1042']]);
});

it('reports only the Android frames that hold a code', () => {
  const props = createProps();
  renderHook(() => useAndroidQrOutput(props));
  const { onBarcodeScanned } = getLastArgument(useBarcodeScannerOutput);

  onBarcodeScanned([]);
  onBarcodeScanned([{ rawValue: '1042' }]);

  expect(props.onScan.mock.calls).toEqual([['1042']]);
});
