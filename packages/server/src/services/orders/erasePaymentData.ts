import { sql } from 'kysely';
import { removeCustomer } from '../cards/removeCards.js';
import type { TransactionScope } from './OrderFulfilment.js';

/**
 * Detaches the rider's orders, and queues the deletion of their cards and
 * customer at the gateway. A payment that is not final there keeps its
 * reference until it is, so that late money can still be refunded.
 */
export async function erasePaymentData(
  scope: TransactionScope,
  userId: string
): Promise<void> {
  await scope.transaction
    .updateTable('orders')
    .set({
      userId: null,
      status: sql`case status when 'created' then 'failed' else status end`,
      failureReason: sql`case status when 'created' then 'cancelled' else failure_reason end`,
      providerRef: sql`case when next_check_at is not null then provider_ref end`,
      details: null,
      idempotencyKey: null,
      requestHash: null,
      paymentMethodId: null,
      card: null,
      pageOptions: null,
      challengeUrl: null,
    })
    .where('userId', '=', userId)
    .execute();
  await removeCustomer(scope, userId);
}
