// Changes that follow from the date or the catalogue. The caller holds the user's lock.
import type { OrderScope } from '../orders/OrderFulfilment.js';
import { addDays } from './cityDates.js';
import { queueSubscriptionMail } from './subscriptionMail.js';
import {
  getToday,
  updateSubscription,
  type Subscription,
} from './subscriptionQueries.js';
import {
  getGraceEnd,
  getSubscriptionStatus,
  isLiveStatus,
} from './subscriptionRules.js';

const PRICE_NOTICE_DAY_COUNT = 7;

/** Stores the final status, unless a renewal order is still open. */
export async function closeLapsedSubscription(
  scope: OrderScope,
  subscription: Subscription
): Promise<void> {
  const status = getSubscriptionStatus(subscription, getToday(scope));
  const hasLapsed = isLiveStatus(subscription.status) && !isLiveStatus(status);
  if (!hasLapsed || subscription.pendingOrderId) return;

  await updateSubscription(scope.transaction, subscription.id, { status });
  if (status === 'expired') {
    await queueSubscriptionMail(scope, subscription, {
      kind: 'expired',
      date: getGraceEnd(subscription),
      priceMinor: subscription.priceMinor,
    });
  }
}

/** A subscription in its grace period keeps those days, and then expires. */
async function stopWithdrawnRenewal(
  scope: OrderScope,
  subscription: Subscription
): Promise<void> {
  const { id, periodEnd, priceMinor } = subscription;
  if (periodEnd < getToday(scope)) return;

  await updateSubscription(scope.transaction, id, { autoRenew: false });
  await queueSubscriptionMail(scope, subscription, {
    kind: 'withdrawn',
    date: periodEnd,
    priceMinor,
  });
}

export async function updatePriceAnnouncement(
  scope: OrderScope,
  subscription: Subscription
): Promise<void> {
  const { id, priceMinor, cataloguePriceMinor } = subscription;
  if (cataloguePriceMinor <= priceMinor) {
    await updateSubscription(scope.transaction, id, {
      announcedPriceMinor: null,
      announcedPriceDate: null,
    });
  } else if (cataloguePriceMinor !== subscription.announcedPriceMinor) {
    const date = addDays(getToday(scope), PRICE_NOTICE_DAY_COUNT);
    await updateSubscription(scope.transaction, id, {
      announcedPriceMinor: cataloguePriceMinor,
      announcedPriceDate: date,
    });
    await queueSubscriptionMail(scope, subscription, {
      kind: 'price_increase',
      date,
      priceMinor: cataloguePriceMinor,
    });
  }
}

export async function maintainSubscription(
  scope: OrderScope,
  subscription: Subscription
): Promise<void> {
  if (!isLiveStatus(getSubscriptionStatus(subscription, getToday(scope)))) {
    await closeLapsedSubscription(scope, subscription);
  } else if (subscription.autoRenew && !subscription.isOnSale) {
    await stopWithdrawnRenewal(scope, subscription);
  } else if (subscription.autoRenew) {
    await updatePriceAnnouncement(scope, subscription);
  }
}
