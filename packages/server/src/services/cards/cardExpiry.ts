import type { PaymentMethodRow } from '../../db/tables/payment.js';
import { DAY_MS } from '../../helpers/time.js';

export const CARD_EXPIRY_STATUSES = ['valid', 'expiring', 'expired'] as const;

type CardExpiryStatus = (typeof CARD_EXPIRY_STATUSES)[number];

/** Longer than a monthly period, so the warning precedes the last renewal that works. */
const WARNING_PERIOD_MS = 45 * DAY_MS;

/** A card is valid through the last day of its expiry month. */
export function getExpiryStatus(
  { expMonth, expYear }: Pick<PaymentMethodRow, 'expMonth' | 'expYear'>,
  now: Date
): CardExpiryStatus {
  // `Date.UTC` counts months from 0, so this is the start of the following month.
  const remainingMs = Date.UTC(expYear, expMonth) - now.getTime();
  if (remainingMs <= 0) return 'expired';
  return remainingMs <= WARNING_PERIOD_MS ? 'expiring' : 'valid';
}
