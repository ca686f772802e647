import { VisionCamera } from 'react-native-vision-camera';
import { camera } from '../camera';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

function setLibraryStatus(status: string) {
  Object.assign(VisionCamera, {
    cameraPermissionStatus: status,
    requestCameraPermission: async () => status === 'authorized',
  });
}

it('reports an undetermined permission before the first request', async () => {
  setLibraryStatus('not-determined');

  expect(await camera.getPermission()).toBe('undetermined');
});

it.each([
  ['authorized', 'granted'],
  ['not-determined', 'denied'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
])('reports a request that ends %s as %s', async (status, expected) => {
  setLibraryStatus(status);

  expect(await camera.requestPermission()).toBe(expected);
});
