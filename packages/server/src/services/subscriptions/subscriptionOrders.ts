// The three ways to order a period. The user's lock and the unique index on open
// orders let only one of them order any given period.
import type { OrderRow } from '../../db/tables/payment.js';
import type { ProductRow } from '../../db/tables/ticket.js';
import { ConflictError } from '../../errors/ApiError.js';
import type { OrderContent } from '../orders/insertOrder.js';
import { createOffSessionOrder } from '../orders/offSessionOrders.js';
import type { OrderScope } from '../orders/OrderFulfilment.js';
import type { OrderDraft } from '../orders/placeOrder.js';
import { assertOnSale } from '../products/products.js';
import { lockActiveUser } from '../users/userLocks.js';
import { closeLapsedSubscription } from './subscriptionMaintenance.js';
import {
  getSubscription,
  getToday,
  listSubscriptions,
  updateSubscription,
  type Subscription,
} from './subscriptionQueries.js';
import {
  getRenewalPrice,
  getSubscriptionStatus,
  isLiveStatus,
  isRenewalDue,
} from './subscriptionRules.js';

export interface RenewalTarget {
  userId: string;
  subscriptionId: string;
  /** The `periodEnd` that the caller saw; the period after it is ordered. */
  expectedPeriodEnd: string;
}

function buildContent(
  description: ProductRow['name'],
  unitPriceMinor: number
): OrderContent {
  const lines = [{ description, quantity: 1, unitPriceMinor }];
  return { type: 'subscription', lines };
}

function linkOrder(scope: OrderScope, subscriptionId: string, order: OrderRow) {
  return scope.transaction
    .insertInto('subscriptionOrders')
    .values({ subscriptionId, orderId: order.id })
    .execute();
}

export async function prepareFirstOrder(
  scope: OrderScope,
  userId: string,
  product: ProductRow
): Promise<OrderDraft> {
  assertOnSale(product);
  const { id: productId, periodDays, priceMinor } = product;
  if (!periodDays) throw new Error(`Product ${productId} has no periodDays`);
  for (const earlier of await listSubscriptions(scope.transaction, userId)) {
    await closeLapsedSubscription(scope, earlier);
  }

  const subscription = await scope.transaction
    .insertInto('subscriptions')
    .values({
      userId,
      productId,
      status: 'pending',
      periodDays,
      startDate: getToday(scope),
      periodEnd: getToday(scope),
      autoRenew: true,
      priceMinor,
      createdAt: scope.now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!subscription) {
    throw new ConflictError(
      'subscription_exists',
      `A subscription to product ${productId} is live or being paid for`
    );
  }
  return {
    ...buildContent(product.name, priceMinor),
    reserveItems: order => linkOrder(scope, subscription.id, order),
  };
}

export function assertRenewable(subscription: Subscription, today: string) {
  const status = getSubscriptionStatus(subscription, today);
  if (!isLiveStatus(status)) {
    throw new ConflictError(
      'subscription_ended',
      `Subscription ${subscription.id} has status ${status}`
    );
  }
  assertOnSale({ id: subscription.productId, active: subscription.isOnSale });
}

async function getRenewableSubscription(
  scope: OrderScope,
  { userId, subscriptionId: id, expectedPeriodEnd }: RenewalTarget
): Promise<Subscription> {
  const subscription = await getSubscription(scope.transaction, userId, id);
  assertRenewable(subscription, getToday(scope));
  if (subscription.periodEnd !== expectedPeriodEnd) {
    throw new ConflictError(
      'subscription_already_renewed',
      `expectedPeriodEnd ${expectedPeriodEnd} differs from periodEnd ${subscription.periodEnd}`
    );
  }
  if (subscription.pendingOrderId) {
    throw new ConflictError(
      'subscription_renewal_pending',
      `Order ${subscription.pendingOrderId} of subscription ${id} is still open`
    );
  }
  return subscription;
}

export async function prepareManualRenewal(
  scope: OrderScope,
  target: RenewalTarget
): Promise<OrderDraft> {
  const subscription = await getRenewableSubscription(scope, target);
  return {
    ...buildContent(subscription.productName, getRenewalPrice(subscription)),
    reserveItems: order => linkOrder(scope, subscription.id, order),
  };
}

export async function orderAutomaticRenewal(
  scope: OrderScope,
  target: RenewalTarget
): Promise<OrderRow> {
  const today = getToday(scope);
  await lockActiveUser(scope.transaction, target.userId);
  const subscription = await getRenewableSubscription(scope, target);
  const { id, userId, productName, paymentMethodId } = subscription;
  if (!isRenewalDue(subscription, today)) {
    throw new ConflictError(
      'subscription_already_renewed',
      `Subscription ${id} has no automatic renewal due on ${today}`
    );
  }

  const order = await createOffSessionOrder(scope, {
    ...buildContent(productName, getRenewalPrice(subscription)),
    userId,
    preferredCardId: paymentMethodId,
  });
  await linkOrder(scope, id, order);
  await updateSubscription(scope.transaction, id, { lastAttemptDate: today });
  return order;
}
