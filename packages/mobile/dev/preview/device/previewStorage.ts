import type { Keystore } from '../../../src/device/Keystore';
import type { KeyValueStorage } from '../../../src/device/KeyValueStorage';
import { KEYSTORE_PREFIX, STORAGE_PREFIX } from '../storageEntries';

function createStorage(prefix: string): KeyValueStorage {
  return {
    getItem: key => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: key => localStorage.removeItem(prefix + key),
  };
}

export const previewStorage = createStorage(STORAGE_PREFIX);

const secrets = createStorage(KEYSTORE_PREFIX);

export const previewKeystore: Keystore = {
  getSecret: key => Promise.resolve(secrets.getItem(key)),
  setSecret: (key, value) => Promise.resolve(secrets.setItem(key, value)),
  removeSecret: key => Promise.resolve(secrets.removeItem(key)),
};
