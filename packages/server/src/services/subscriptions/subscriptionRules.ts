// Validity follows from the dates alone, so it does not depend on when a job runs.
import type {
  SubscriptionRow,
  SubscriptionStatus,
} from '../../db/tables/ticket.js';
import { addDays, countDaysBetween } from './cityDates.js';

const GRACE_DAY_COUNT = 3;

export function getGraceEnd({ periodEnd }: SubscriptionRow): string {
  return addDays(periodEnd, GRACE_DAY_COUNT);
}

export function getLastValidDate(subscription: SubscriptionRow): string {
  return subscription.autoRenew
    ? getGraceEnd(subscription)
    : subscription.periodEnd;
}

export function getSubscriptionStatus(
  subscription: SubscriptionRow,
  today: string
): SubscriptionStatus {
  const { status, autoRenew, periodEnd } = subscription;
  if (status === 'cancelled' || status === 'expired') return status;
  if (!autoRenew) return today <= periodEnd ? 'active' : 'cancelled';
  if (today > getGraceEnd(subscription)) return 'expired';
  return status === 'past_due' || today > periodEnd ? 'past_due' : 'active';
}

export function isLiveStatus(status: SubscriptionRow['status']): boolean {
  return status === 'active' || status === 'past_due';
}

/** Returns the first day of the latest paid period that has begun. */
export function getPeriodStart(
  { startDate, periodEnd, periodDays }: SubscriptionRow,
  today: string
): string {
  const lastPaidDate = today < periodEnd ? today : periodEnd;
  const elapsedDayCount = countDaysBetween(startDate, lastPaidDate);
  return addDays(startDate, elapsedDayCount - (elapsedDayCount % periodDays));
}

/** While it auto-renews, a higher catalogue price applies only as announced. */
export function getRenewalPrice(
  subscription: SubscriptionRow & { cataloguePriceMinor: number }
): number {
  if (!subscription.autoRenew) return subscription.cataloguePriceMinor;

  const { announcedPriceMinor, announcedPriceDate, periodEnd } = subscription;
  const agreedPriceMinor =
    announcedPriceMinor && announcedPriceDate && announcedPriceDate <= periodEnd
      ? announcedPriceMinor
      : subscription.priceMinor;
  return Math.min(agreedPriceMinor, subscription.cataloguePriceMinor);
}

/** True once a day, from `periodEnd` to the end of the grace period. */
export function isRenewalDue(
  subscription: SubscriptionRow,
  today: string
): boolean {
  return (
    subscription.autoRenew &&
    subscription.periodEnd <= today &&
    subscription.lastAttemptDate !== today &&
    isLiveStatus(getSubscriptionStatus(subscription, today))
  );
}
