import type { Language } from '../../config/language.js';
import type { Database } from '../../db/database.js';
import type { OrderRow } from '../../db/tables/payment.js';
import { formatDate } from '../../views/formatters.js';
import type {
  OrderFulfilment,
  OrderScope,
  TransactionScope,
} from '../orders/OrderFulfilment.js';
import { updateOrder } from '../orders/orderQueries.js';
import { addDays, getEndOfDay } from './cityDates.js';
import { queueSubscriptionMail } from './subscriptionMail.js';
import {
  getToday,
  selectSubscriptions,
  updateSubscription,
} from './subscriptionQueries.js';
import { getGraceEnd, isLiveStatus } from './subscriptionRules.js';

function findOrderSubscription(database: Database, order: OrderRow) {
  return selectSubscriptions(database)
    .innerJoin(
      'subscriptionOrders as link',
      'subscriptionId',
      'subscriptions.id'
    )
    .select('link.paidUntil')
    .where('link.orderId', '=', order.id)
    .executeTakeFirst();
}

function describePeriod(firstDate: string, lastDate: string) {
  const formatPeriod = (language: Language) =>
    [firstDate, lastDate]
      .map(date => formatDate(new Date(date), language, 'UTC'))
      .join(' – ');
  return { ro: formatPeriod('ro'), en: formatPeriod('en') };
}

/** The first period starts on the day it is paid; each later one follows the last. */
async function addPaidPeriod(scope: OrderScope, order: OrderRow) {
  const { transaction, config } = scope;
  const subscription = await findOrderSubscription(transaction, order);
  const isFirst = subscription?.status === 'pending';
  if (!subscription || !(isFirst || isLiveStatus(subscription.status))) {
    return 'unfulfillable';
  }

  const periodStart = isFirst
    ? getToday(scope)
    : addDays(subscription.periodEnd, 1);
  const periodEnd = addDays(periodStart, subscription.periodDays - 1);
  await updateSubscription(transaction, subscription.id, {
    status: 'active',
    startDate: isFirst ? periodStart : subscription.startDate,
    periodEnd,
    priceMinor: order.amountMinor,
    paymentMethodId: order.paymentMethodId,
  });
  await transaction
    .updateTable('subscriptionOrders')
    .set({ paidUntil: getEndOfDay(periodEnd, config.CITY_TIME_ZONE) })
    .where('orderId', '=', order.id)
    .execute();
  await updateOrder(transaction, order.id, {
    details: describePeriod(periodStart, periodEnd),
  });
  return 'fulfilled';
}

async function releaseUnpaidPeriod(scope: OrderScope, order: OrderRow) {
  const { transaction } = scope;
  const subscription = await findOrderSubscription(transaction, order);
  if (!subscription) return;

  const { id, status, autoRenew } = subscription;
  await transaction
    .deleteFrom('subscriptionOrders')
    .where('orderId', '=', order.id)
    .execute();
  const isAutomaticRenewal = order.idempotencyKey === null;
  if (status === 'pending') {
    await transaction
      .deleteFrom('subscriptions')
      .where('id', '=', id)
      .execute();
  } else if (isAutomaticRenewal && autoRenew && status === 'active') {
    await updateSubscription(transaction, id, { status: 'past_due' });
    await queueSubscriptionMail(scope, subscription, {
      kind: 'renewal_failed',
      date: getGraceEnd(subscription),
      priceMinor: order.amountMinor,
    });
  }
}

/** A full refund of a period that is not over takes it back and stops renewal. */
async function revokeRefundedPeriod(
  { transaction, now }: TransactionScope,
  order: OrderRow
) {
  if (order.status !== 'refunded') return;
  const subscription = await findOrderSubscription(transaction, order);
  if (!subscription?.paidUntil || subscription.paidUntil < now) return;

  const periodEnd = addDays(subscription.periodEnd, -subscription.periodDays);
  await updateSubscription(
    transaction,
    subscription.id,
    periodEnd < subscription.startDate
      ? { autoRenew: false, status: 'cancelled' }
      : { autoRenew: false, periodEnd }
  );
}

export const subscriptionFulfilment: OrderFulfilment = {
  fulfilOrder: addPaidPeriod,
  releaseOrder: releaseUnpaidPeriod,
  applyRefund: revokeRefundedPeriod,
};
