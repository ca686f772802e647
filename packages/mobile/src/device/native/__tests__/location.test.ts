import Geolocation from '@react-native-community/geolocation';
import { createLocationService } from '../location';

jest.mock('react-native-permissions', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const watchMock = Geolocation.watchPosition as jest.Mock;
const POSITION = { lat: 45.64, lon: 25.59, accuracyMetres: 8 };

function emitFix() {
  const [onSuccess] = watchMock.mock.lastCall;
  onSuccess({ coords: { latitude: 45.64, longitude: 25.59, accuracy: 8 } });
}

function startWatch(service = createLocationService()) {
  const onPosition = jest.fn();
  const onFailure = jest.fn();
  const stopWatch = service.watchPosition(onPosition, onFailure);
  return { service, onPosition, onFailure, stopWatch };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

it('reports a fix', () => {
  const { onPosition } = startWatch();

  emitFix();

  expect(onPosition.mock.calls).toEqual([[POSITION]]);
});

it('reports no_fix after 15 s without a position', () => {
  const { onFailure } = startWatch();

  jest.advanceTimersByTime(15_000);

  expect(onFailure.mock.calls).toEqual([['no_fix']]);
});

it('reports no timeout once it has a fix', () => {
  const { onFailure } = startWatch();

  emitFix();
  jest.advanceTimersByTime(15_000);

  expect(onFailure).not.toHaveBeenCalled();
});

it.each([
  [1, 'denied'],
  [2, 'no_fix'],
])('reports error code %i as %s', (code, expected) => {
  const { onFailure } = startWatch();
  const [, onError] = watchMock.mock.lastCall;

  onError({ code, PERMISSION_DENIED: 1 });

  expect(onFailure.mock.calls).toEqual([[expected]]);
});

it('keeps its fix through a loss of signal', () => {
  const { onFailure } = startWatch();
  const [, onError] = watchMock.mock.lastCall;
  emitFix();

  onError({ code: 2, PERMISSION_DENIED: 1 });

  expect(onFailure).not.toHaveBeenCalled();
});

it('gives a later subscriber the current position at once', () => {
  const { service } = startWatch();
  emitFix();

  const { onPosition } = startWatch(service);

  expect(onPosition.mock.calls).toEqual([[POSITION]]);
});

it('keeps the native watch while a subscriber remains', () => {
  const { service, stopWatch } = startWatch();
  startWatch(service);

  stopWatch();

  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

it('stops the native watch with the last subscriber', () => {
  startWatch().stopWatch();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
