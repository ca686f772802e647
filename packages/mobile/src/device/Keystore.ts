/** Secure storage. Every function rejects while the keystore is locked or failing. */
export interface Keystore {
  getSecret: (key: string) => Promise<string | null>;
  setSecret: (key: string, value: string) => Promise<void>;
  removeSecret: (key: string) => Promise<void>;
}
