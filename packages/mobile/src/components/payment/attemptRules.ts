// Decides what a failure or a lookup says about a payment attempt.
import { MINUTE_MS } from '../../helpers/time';
import type { ApiError, ApiErrorCode } from '../../services/api';
import type { Order } from '../../services/generated';
import type { PaymentAttempt } from '../../stores/walletStore';

/** Longer than the server lets a request run, so none can arrive later. */
const MAX_DELIVERY_DELAY_MS = MINUTE_MS;

/** These refusals say nothing about an earlier request with the same key. */
const INCONCLUSIVE_CODES: ApiErrorCode[] = [
  'idempotency_key_reused',
  'invalid_refresh_token',
  'rate_limited',
  'unauthorized',
  'unknown',
];

export interface OrderLookup {
  order: Order | null;
  requestedAtMs: number;
}

/** A key must be unique among one rider's orders; it need not be unguessable. */
export function generateIdempotencyKey(nowMs: number): string {
  return `${nowMs.toString(36)}-${Math.random().toString(36).slice(2)}`;
}

/** True when `error` proves that the attempt has no order, and so no charge. */
export function isFinalRefusal(
  { code, status }: ApiError,
  isRetry: boolean
): boolean {
  if (code === 'sales_unavailable') return true;
  if (isRetry && INCONCLUSIVE_CODES.includes(code)) return false;
  return status !== null && status >= 400 && status < 500;
}

/** True when the order has its result, or the request can no longer arrive. */
export function isFinalLookup(
  attempt: PaymentAttempt,
  { order, requestedAtMs }: OrderLookup
): boolean {
  if (order) return order.status !== 'created';
  return requestedAtMs - attempt.sentAtMs > MAX_DELIVERY_DELAY_MS;
}
