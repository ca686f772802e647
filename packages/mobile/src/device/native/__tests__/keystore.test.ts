import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keystore } from '../keystore';

const mockEntries = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'aes-gcm' },
  getGenericPassword: jest.fn(
    async ({ service }) =>
      mockEntries.has(service) && { password: mockEntries.get(service) }
  ),
  setGenericPassword: jest.fn(async (_username, password, { service }) =>
    mockEntries.set(service, password)
  ),
  resetGenericPassword: jest.fn(async ({ service }) =>
    mockEntries.delete(service)
  ),
}));

beforeEach(() => mockEntries.clear());

it('reads a stored secret', async () => {
  await keystore.setSecret('tokens', 'secret');

  expect(await keystore.getSecret('tokens')).toBe('secret');
});

it('reads a removed secret as null', async () => {
  await keystore.setSecret('tokens', 'secret');

  await keystore.removeSecret('tokens');

  expect(await keystore.getSecret('tokens')).toBeNull();
});

it('keeps secrets out of backups', async () => {
  await keystore.setSecret('tokens', 'secret');

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'this-device-only',
  });
});

it('rejects a read while the keystore is locked', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(new Error('User interaction is not allowed.'));

  await expect(keystore.getSecret('tokens')).rejects.toThrow('not allowed');
});

it('rejects a write that the keystore refuses', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(keystore.setSecret('tokens', 'secret')).rejects.toThrow(
    'The keystore did not store key tokens'
  );
});
