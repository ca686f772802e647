import { chooseUsableCard, listCards, type Card } from '../cards/cards.js';
import type { ServiceContext } from '../context.js';
import { signQrPayload } from '../tickets/qrPayload.js';
import { formatTicketCode } from '../tickets/ticketCode.js';
import { getCityDate, getEndOfDay, getStartOfDay } from './cityDates.js';
import {
  getSubscription,
  listSubscriptions,
  type Subscription,
} from './subscriptionQueries.js';
import {
  getGraceEnd,
  getLastValidDate,
  getPeriodStart,
  getRenewalPrice,
  getSubscriptionStatus,
  isLiveStatus,
} from './subscriptionRules.js';

export function getValidity(
  subscription: Subscription,
  now: Date,
  timeZone: string
) {
  const today = getCityDate(now, timeZone);
  const periodStart = getPeriodStart(subscription, today);
  return {
    status: getSubscriptionStatus(subscription, today),
    periodStart,
    validFrom: getStartOfDay(periodStart, timeZone),
    validUntil: getEndOfDay(getLastValidDate(subscription), timeZone),
  };
}

function describeSubscription(
  { config, clock }: ServiceContext,
  subscription: Subscription,
  cards: Card[]
) {
  const now = clock.getCurrentTime();
  const { id, productId, paymentMethodId } = subscription;
  const validity = getValidity(subscription, now, config.CITY_TIME_ZONE);
  const isLive = isLiveStatus(validity.status);
  const claims = { kind: 'subscription', id, productId, ...validity } as const;
  return {
    ...subscription,
    ...validity,
    code: formatTicketCode(id),
    graceEnd: getGraceEnd(subscription),
    qrPayload: isLive ? signQrPayload(config, claims) : null,
    canRenew: isLive && subscription.isOnSale && !subscription.pendingOrderId,
    renewalPriceMinor: getRenewalPrice(subscription),
    renewalCard: chooseUsableCard(cards, now, paymentMethodId) ?? null,
  };
}

export type SubscriptionDescription = ReturnType<typeof describeSubscription>;

export async function getSubscriptionDescription(
  context: ServiceContext,
  userId: string,
  subscriptionId: string
): Promise<SubscriptionDescription> {
  const { database } = context;
  const subscription = await getSubscription(database, userId, subscriptionId);
  const cards = await listCards(database, userId);
  return describeSubscription(context, subscription, cards);
}

/** Live subscriptions come first, then ended ones; each group is newest first. */
export async function listSubscriptionDescriptions(
  context: ServiceContext,
  userId: string
): Promise<SubscriptionDescription[]> {
  const subscriptions = await listSubscriptions(context.database, userId);
  const cards = await listCards(context.database, userId);
  const descriptions = subscriptions.map(subscription =>
    describeSubscription(context, subscription, cards)
  );
  return [
    ...descriptions.filter(({ status }) => isLiveStatus(status)),
    ...descriptions.filter(({ status }) => !isLiveStatus(status)),
  ];
}
