import type { Keystore } from '../../src/device/Keystore';
import type { KeyValueStorage } from '../../src/device/KeyValueStorage';
import type { PhoneStore } from './phoneState';

export function createTestStorage(items: Map<string, string>): KeyValueStorage {
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: key => void items.delete(key),
  };
}

export function createTestKeystore(
  secrets: Map<string, string>,
  phone: PhoneStore
): Keystore {
  function runIfUnlocked<Result>(getResult: () => Result): Promise<Result> {
    return phone.getState().isKeystoreLocked
      ? Promise.reject(new Error('The keystore is locked'))
      : Promise.resolve(getResult());
  }

  return {
    getSecret: key => runIfUnlocked(() => secrets.get(key) ?? null),
    setSecret: (key, value) =>
      runIfUnlocked(() => void secrets.set(key, value)),
    removeSecret: key => runIfUnlocked(() => void secrets.delete(key)),
  };
}
