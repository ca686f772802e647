import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../helpers/time.js';

export const ORDER_LIFETIME_MS = 10 * MINUTE_MS;

/** After this long past its order's expiry, a request can no longer be in transit. */
export const LOST_REQUEST_TIMEOUT_MS = HOUR_MS;

const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Leaves time for the webhook, and limits how often polling reaches the gateway. */
export function getNextCheckTime(now: Date): Date {
  return addMilliseconds(now, CHECK_INTERVAL_MS);
}
