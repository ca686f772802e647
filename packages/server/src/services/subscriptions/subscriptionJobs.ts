import { sql } from 'kysely';
import { z } from 'zod';
import { enqueueJob } from '../../db/jobQueue.js';
import { ApiError } from '../../errors/ApiError.js';
import type { ServiceContext } from '../context.js';
import type { OrderScope } from '../orders/OrderFulfilment.js';
import { runInScope } from '../orders/runInScope.js';
import { lockUser } from '../users/userLocks.js';
import type { BillingContext } from './subscriptionBilling.js';
import { maintainSubscription } from './subscriptionMaintenance.js';
import type { RenewalTarget } from './subscriptionOrders.js';
import { getSubscription, getToday } from './subscriptionQueries.js';
import { isRenewalDue } from './subscriptionRules.js';

export const PROCESS_SUBSCRIPTION_JOB = {
  name: 'process_subscription',
  payloadSchema: z.object({ subscriptionId: z.uuid() }),
  // Each renewal order is charged before more are made, so none expires in the queue.
  isLowPriority: true,
};

const HAS_CATALOGUE_CHANGE = sql<boolean>`auto_renew and (
  not products.active
  or announced_price_minor is distinct from case
    when products.price_minor > subscriptions.price_minor then products.price_minor
  end
)`;

/** Queues each live subscription whose period has ended or whose product changed. */
export async function enqueueDueSubscriptions({
  database,
  config,
  clock,
}: ServiceContext): Promise<void> {
  const today = getToday({ config, now: clock.getCurrentTime() });
  const payloads = await database
    .selectFrom('subscriptions')
    .innerJoin('products', 'products.id', 'subscriptions.productId')
    .select('subscriptions.id as subscriptionId')
    .where('status', 'in', ['active', 'past_due'])
    .where(builder =>
      builder('periodEnd', '<=', today).or(HAS_CATALOGUE_CHANGE)
    )
    .execute();
  for (const payload of payloads) {
    await enqueueJob(database, PROCESS_SUBSCRIPTION_JOB, payload);
  }
}

/** Maintains the subscription, and returns its renewal if one is due. */
async function prepareDueRenewal(
  scope: OrderScope,
  subscriptionId: string
): Promise<RenewalTarget | undefined> {
  const { transaction } = scope;
  const owner = await transaction
    .selectFrom('subscriptions')
    .select('userId')
    .where('id', '=', subscriptionId)
    .executeTakeFirst();
  if (!owner) return undefined;

  const { userId } = owner;
  await lockUser(transaction, userId);
  const subscription = await getSubscription(
    transaction,
    userId,
    subscriptionId
  );
  await maintainSubscription(scope, subscription);
  return isRenewalDue(subscription, getToday(scope))
    ? { userId, subscriptionId, expectedPeriodEnd: subscription.periodEnd }
    : undefined;
}

export async function processSubscription(
  context: BillingContext,
  { subscriptionId }: { subscriptionId: string }
): Promise<void> {
  const target = await runInScope(context, scope =>
    prepareDueRenewal(scope, subscriptionId)
  );
  if (!target) return;

  try {
    await context.subscriptionBilling.renewSubscription(target);
  } catch (error) {
    // A refusal is final: the rider or another replica acted first.
    if (!(error instanceof ApiError)) throw error;
    context.logger.info(`Automatic renewal skipped: ${error.message}`);
  }
}
