// Deletes cards and customers at the gateway after they are gone from our tables.
// A row holds only the reference, and goes once the gateway confirms.
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { enqueueJob } from '../../db/jobQueue.js';
import type { GatewayDeletionRow } from '../../db/tables/payment.js';
import { addMilliseconds, DAY_MS } from '../../helpers/time.js';
import type { ServiceContext } from '../context.js';
import type {
  PaymentContext,
  TransactionScope,
} from '../orders/OrderFulfilment.js';

const OVERDUE_AFTER_MS = 3 * DAY_MS;

export const SEND_GATEWAY_DELETION_JOB = {
  name: 'send_gateway_deletion',
  payloadSchema: z.object({ deletionId: z.uuid() }),
};

export async function queueGatewayDeletion(
  { transaction, now }: TransactionScope,
  kind: GatewayDeletionRow['kind'],
  providerRef: string
): Promise<void> {
  const deletion = await transaction
    .insertInto('gatewayDeletions')
    .values({ kind, providerRef, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, SEND_GATEWAY_DELETION_JOB, {
    deletionId: deletion.id,
  });
}

export async function cancelGatewayDeletion(
  database: Database,
  providerRef: string
): Promise<void> {
  await database
    .deleteFrom('gatewayDeletions')
    .where('providerRef', '=', providerRef)
    .execute();
}

export async function sendGatewayDeletion(
  { database, paymentGateway }: PaymentContext,
  { deletionId }: { deletionId: string }
): Promise<void> {
  const deletion = await database
    .selectFrom('gatewayDeletions')
    .select(['kind', 'providerRef'])
    .where('id', '=', deletionId)
    .executeTakeFirst();
  if (!deletion) return;

  if (deletion.kind === 'card') {
    await paymentGateway.removeCard(deletion.providerRef);
  } else {
    await paymentGateway.deleteCustomer(deletion.providerRef);
  }
  await database
    .deleteFrom('gatewayDeletions')
    .where('id', '=', deletionId)
    .execute();
}

/** Queues every outstanding deletion again, since a job's own retries are finite. */
export async function retryGatewayDeletions({
  database,
  clock,
  logger,
}: ServiceContext): Promise<void> {
  const deletions = await database
    .selectFrom('gatewayDeletions')
    .select(['id', 'kind', 'createdAt'])
    .execute();
  for (const { id, kind, createdAt } of deletions) {
    await enqueueJob(database, SEND_GATEWAY_DELETION_JOB, { deletionId: id });
    if (addMilliseconds(createdAt, OVERDUE_AFTER_MS) < clock.getCurrentTime()) {
      logger.error(
        `Gateway deletion ${id} of a ${kind} is overdue: pending since ${createdAt.toISOString()}`
      );
    }
  }
}
