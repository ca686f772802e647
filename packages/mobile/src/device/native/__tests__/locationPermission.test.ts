import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { requestLocationPermission } from '../locationPermission';

jest.mock('react-native-permissions', () => ({
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
}));

const checkMock = checkMultiple as jest.Mock;
const requestMock = requestMultiple as jest.Mock;

beforeEach(() => {
  checkMock.mockResolvedValue({ fine: 'denied', coarse: 'denied' });
  requestMock.mockReset().mockResolvedValue({});
});

it.each([
  { fine: 'granted', coarse: 'granted', expected: 'granted' },
  { fine: 'blocked', coarse: 'granted', expected: 'granted' },
  { fine: 'denied', coarse: 'denied', expected: 'denied' },
  { fine: 'blocked', coarse: 'blocked', expected: 'blocked' },
  { fine: 'unavailable', coarse: 'unavailable', expected: 'blocked' },
])(
  'maps fine $fine and coarse $coarse to $expected',
  async ({ expected, ...statuses }) => {
    requestMock.mockResolvedValue(statuses);

    expect(await requestLocationPermission()).toBe(expected);
  }
);

it('does not ask again after an approximate grant', async () => {
  checkMock.mockResolvedValue({ fine: 'denied', coarse: 'granted' });

  await requestLocationPermission();

  expect(requestMock).not.toHaveBeenCalled();
});

it('asks Android for both precisions in one dialog', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await requestLocationPermission();
  platform.restore();

  expect(requestMock).toHaveBeenCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});
