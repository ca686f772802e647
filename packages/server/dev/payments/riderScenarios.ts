// Puts one rider's cards, tickets and passes into states that otherwise take days.
import { sql } from 'kysely';
import { NotFoundError } from '../../src/errors/ApiError.js';
import { addMilliseconds, SECOND_MS } from '../../src/helpers/time.js';
import { orderFulfilment } from '../../src/services/fulfilment/orderFulfilment.js';
import { refundOrder } from '../../src/services/fulfilment/refundOrder.js';
import { reconcileOrder } from '../../src/services/orders/reconciliation.js';
import { addDays } from '../../src/services/subscriptions/cityDates.js';
import {
  getToday,
  listSubscriptions,
  updateSubscription,
} from '../../src/services/subscriptions/subscriptionQueries.js';
import {
  saveTestCard,
  type FakeGatewayContext,
} from '../../test/gateway/saveTestCard.js';
import {
  createCardEntry,
  type CardBehaviour,
} from '../../test/gateway/testCards.js';
import type { FakeSubscriptionBilling } from './fakeSubscriptionBilling.js';

export interface DevPaymentContext extends FakeGatewayContext {
  subscriptionBilling: FakeSubscriptionBilling;
}

const EXPIRY_YEAR_OFFSETS = { valid: 4, expiring: 0, expired: -1 };

export function addTestCard(
  context: DevPaymentContext,
  userId: string,
  behaviour: CardBehaviour,
  expiry: keyof typeof EXPIRY_YEAR_OFFSETS = 'valid'
): Promise<string> {
  const now = context.clock.getCurrentTime();
  return saveTestCard(context, userId, {
    ...createCardEntry(behaviour),
    expMonth: now.getUTCMonth() + 1,
    expYear: now.getUTCFullYear() + EXPIRY_YEAR_OFFSETS[expiry],
  });
}

/** Backdates the valid tickets so that `remainingSeconds` are left on each. */
export async function expireTickets(
  { database, clock }: DevPaymentContext,
  userId: string,
  remainingSeconds: number
): Promise<void> {
  const now = clock.getCurrentTime();
  const validUntil = addMilliseconds(now, remainingSeconds * SECOND_MS);
  const validFrom = sql<Date>`${validUntil}::timestamptz - (valid_until - valid_from)`;
  await database
    .updateTable('tickets')
    .set({ purchasedAt: validFrom, validFrom, validUntil })
    .where('userId', '=', userId)
    .where('validUntil', '>=', now)
    .execute();
}

export async function refundLatestOrder(
  { database, clock }: DevPaymentContext,
  userId: string,
  amountMinor?: number
): Promise<void> {
  const { id } = await database
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'paid')
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow(
      () => new NotFoundError('not_found', 'The rider has no paid order')
    );
  const now = clock.getCurrentTime();
  await refundOrder(database, { reference: id, amountMinor, now });
}

async function backdateLatestSubscription(
  { database, clock, config }: DevPaymentContext,
  userId: string,
  daysSincePeriodEnd: number
) {
  const [subscription] = await listSubscriptions(database, userId);
  if (!subscription) {
    throw new NotFoundError('not_found', 'The rider has no subscription');
  }
  const today = getToday({ config, now: clock.getCurrentTime() });
  const periodEnd = addDays(today, -daysSincePeriodEnd);
  await updateSubscription(database, subscription.id, {
    startDate: addDays(periodEnd, 1 - subscription.periodDays),
    periodEnd,
    autoRenew: true,
    lastAttemptDate: null,
  });
  return {
    userId,
    subscriptionId: subscription.id,
    expectedPeriodEnd: periodEnd,
  };
}

export async function failRenewal(
  context: DevPaymentContext,
  userId: string
): Promise<void> {
  const target = await backdateLatestSubscription(context, userId, 0);
  context.subscriptionBilling.failNextRenewal(target.subscriptionId);
  const order = await context.subscriptionBilling.renewSubscription(target);
  await reconcileOrder(context, orderFulfilment, order.id);
}

export async function expireSubscription(
  context: DevPaymentContext,
  userId: string
): Promise<void> {
  await backdateLatestSubscription(context, userId, 7);
}
