// An entitlement is a ticket or a subscription: what a rider shows an inspector.
import { getEpochMs } from './time';

export interface Entitlement {
  id: string;
  status: string;
  qrPayload: string | null;
  validFrom: string | null;
  validUntil: string | null;
}

export type Valid<Item extends Entitlement> = Item & {
  qrPayload: string;
  validFrom: string;
  validUntil: string;
};

const VALID_STATUSES = ['active', 'past_due'];

/** `validFrom` is not compared, so that a slow clock cannot hide a paid ticket. */
export function isValidAt(
  { status, qrPayload, validFrom, validUntil }: Entitlement,
  nowMs: number
): boolean {
  if (!qrPayload || !validFrom || !validUntil) return false;
  return VALID_STATUSES.includes(status) && nowMs <= getEpochMs(validUntil);
}

/** An entitlement that ran out while offline still has its valid status stored. */
export function getEndedStatus({ status }: Entitlement) {
  return status === 'refunded' || status === 'cancelled' ? status : 'expired';
}
