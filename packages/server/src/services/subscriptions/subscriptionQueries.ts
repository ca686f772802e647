import type { InferResult, Updateable } from 'kysely';
import type { Database } from '../../db/database.js';
import type { Schema } from '../../db/schema.js';
import { NotFoundError } from '../../errors/ApiError.js';
import type { OrderScope } from '../orders/OrderFulfilment.js';
import { countDaysBetween, getCityDate } from './cityDates.js';
import { isLiveStatus } from './subscriptionRules.js';

export function getToday({ now, config }: Omit<OrderScope, 'transaction'>) {
  return getCityDate(now, config.CITY_TIME_ZONE);
}

export function selectSubscriptions(database: Database) {
  return database
    .selectFrom('subscriptions')
    .innerJoin('products', 'products.id', 'subscriptions.productId')
    .selectAll('subscriptions')
    .select(builder => {
      const orderIds = builder
        .selectFrom('subscriptionOrders')
        .select('orderId')
        .whereRef('subscriptionId', '=', 'subscriptions.id');
      return [
        'products.name as productName',
        'products.validityArea',
        'products.active as isOnSale',
        'products.priceMinor as cataloguePriceMinor',
        orderIds.where('paidUntil', 'is', null).as('pendingOrderId'),
        orderIds
          .where('paidUntil', 'is not', null)
          .orderBy('paidUntil', 'desc')
          .limit(1)
          .as('orderId'),
      ];
    });
}

export type Subscription = InferResult<
  ReturnType<typeof selectSubscriptions>
>[number];

/** A subscription exists for its rider once the first period is paid. */
function selectRiderSubscriptions(database: Database, userId: string) {
  return selectSubscriptions(database)
    .where('userId', '=', userId)
    .where('status', '<>', 'pending');
}

export function listSubscriptions(
  database: Database,
  userId: string
): Promise<Subscription[]> {
  return selectRiderSubscriptions(database, userId)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function getSubscription(
  database: Database,
  userId: string,
  id: string
): Promise<Subscription> {
  return selectRiderSubscriptions(database, userId)
    .where('subscriptions.id', '=', id)
    .executeTakeFirstOrThrow(
      () => new NotFoundError('not_found', `Subscription ${id} not found`)
    );
}

export async function updateSubscription(
  database: Database,
  subscriptionId: string,
  changes: Updateable<Schema['subscriptions']>
): Promise<void> {
  await database
    .updateTable('subscriptions')
    .set(changes)
    .where('id', '=', subscriptionId)
    .execute();
}

/** Counts today too, and sums over the rider's subscriptions. */
export async function countPaidDaysLeft(
  scope: OrderScope,
  userId: string
): Promise<number> {
  const today = getToday(scope);
  const subscriptions = await listSubscriptions(scope.transaction, userId);
  return subscriptions
    .filter(
      ({ status, periodEnd }) => isLiveStatus(status) && periodEnd >= today
    )
    .reduce(
      (dayCount, { periodEnd }) =>
        dayCount + countDaysBetween(today, periodEnd) + 1,
      0
    );
}
