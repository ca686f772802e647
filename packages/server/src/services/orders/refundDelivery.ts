// Sends each pending refund to the gateway until the gateway confirms it.
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { enqueueJob } from '../../db/jobQueue.js';
import { addMilliseconds, DAY_MS } from '../../helpers/time.js';
import type { GatewayRefund } from '../../integrations/payments/PaymentGateway.js';
import { generateProviderRef } from '../../integrations/payments/providerRefs.js';
import type { ServiceContext } from '../context.js';
import type { PaymentContext } from './OrderFulfilment.js';

const OVERDUE_AFTER_MS = 3 * DAY_MS;

export const SEND_REFUND_JOB = {
  name: 'send_refund',
  payloadSchema: z.object({ refundId: z.uuid() }),
};

export function enqueueRefund(
  database: Database,
  refundId: string
): Promise<void> {
  return enqueueJob(database, SEND_REFUND_JOB, { refundId });
}

/** A failed refund gets a new reference for its next attempt. A stale result matches no row. */
export async function applyRefundResult(
  { database, clock }: ServiceContext,
  { refundRef, status }: GatewayRefund
): Promise<void> {
  const update = database
    .updateTable('refunds')
    .where('providerRef', '=', refundRef);
  if (status === 'succeeded') {
    const confirmedAt = clock.getCurrentTime();
    await update
      .set({ status, confirmedAt, providerRef: null, paymentRef: null })
      .execute();
  } else if (status === 'failed') {
    await update.set({ providerRef: generateProviderRef('refund') }).execute();
  }
}

export async function sendRefund(
  context: PaymentContext,
  { refundId }: { refundId: string }
): Promise<void> {
  const { database, paymentGateway } = context;
  const { refundRef, paymentRef, amountMinor } = await database
    .selectFrom('refunds')
    .select(['providerRef as refundRef', 'paymentRef', 'amountMinor'])
    .where('id', '=', refundId)
    .executeTakeFirstOrThrow();
  if (!refundRef || !paymentRef) return;

  const result =
    (await paymentGateway.getRefund(refundRef)) ??
    (await paymentGateway.createRefund({ refundRef, paymentRef, amountMinor }));
  await applyRefundResult(context, result);
}

/** Queues every pending refund again, since a job's own retries are finite. */
export async function retryPendingRefunds({
  database,
  clock,
  logger,
}: ServiceContext): Promise<void> {
  const refunds = await database
    .selectFrom('refunds')
    .select(['id', 'orderId', 'createdAt'])
    .where('status', '=', 'pending')
    .execute();
  for (const { id, orderId, createdAt } of refunds) {
    await enqueueRefund(database, id);
    if (addMilliseconds(createdAt, OVERDUE_AFTER_MS) < clock.getCurrentTime()) {
      logger.error(
        `Refund ${id} of order ${orderId} is overdue: pending since ${createdAt.toISOString()}`
      );
    }
  }
}
