import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keystore } from '../Keystore';

function getServiceName(key: string): string {
  return `ro.drumo.app.${key}`;
}

export const keystore: Keystore = {
  async getSecret(key) {
    const entry = await getGenericPassword({ service: getServiceName(key) });
    return entry ? entry.password : null;
  },
  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      // Excluded from backups, and writable if the screen locks during a refresh.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keystore did not store key ${key}`);
  },
  async removeSecret(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
