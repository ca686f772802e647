// Payments whose result is not known yet. Each is stored before its request is
// sent, so its Idempotency-Key survives a timeout and the end of the process.
import type { KeyValueStorage } from '../device/KeyValueStorage';
import type { PaymentFields } from '../services/orders';
import { createPersistedStore } from './createPersistedStore';

export interface PaymentAttempt {
  /** The `key` of the purchase. A purchase has at most one attempt. */
  purchaseKey: string;
  fields: PaymentFields;
  /** When the request was last sent. */
  sentAtMs: number;
  /** The rider asked to cancel it, so its challenge must not open by itself. */
  isDismissed: boolean;
}

interface WalletState {
  attempts: PaymentAttempt[];
  /** The purchase whose sheet is open. Other attempts settle in the background. */
  openPurchaseKey: string | null;
}

export function createWalletStore(storage: KeyValueStorage) {
  const store = createPersistedStore<WalletState>(storage, {
    key: 'wallet',
    version: 1,
    initialState: { attempts: [], openPurchaseKey: null },
  });
  store.setState({ openPurchaseKey: null });
  return store;
}

type WalletStore = ReturnType<typeof createWalletStore>;

export function findAttempt(
  { attempts }: WalletState,
  purchaseKey: string | null
): PaymentAttempt | undefined {
  return attempts.find(attempt => attempt.purchaseKey === purchaseKey);
}

function listOtherAttempts(store: WalletStore, { fields }: PaymentAttempt) {
  return store
    .getState()
    .attempts.filter(
      other => other.fields.idempotencyKey !== fields.idempotencyKey
    );
}

export function saveAttempt(store: WalletStore, attempt: PaymentAttempt): void {
  store.setState({ attempts: [...listOtherAttempts(store, attempt), attempt] });
}

export function removeAttempt(
  store: WalletStore,
  attempt: PaymentAttempt
): void {
  store.setState({ attempts: listOtherAttempts(store, attempt) });
}
