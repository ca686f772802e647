import { z } from 'zod';
import { enqueueJob } from '../../db/jobQueue.js';
import { addMilliseconds, HOUR_MS } from '../../helpers/time.js';
import type { ServiceContext } from '../context.js';
import type { PaymentContext } from '../orders/OrderFulfilment.js';
import { findCardSetup, syncCardSetup } from './cardSetups.js';

const SETUP_LIFETIME_MS = HOUR_MS;

export const DELETE_CARD_SETUP_JOB = {
  name: 'delete_card_setup',
  payloadSchema: z.object({ setupId: z.uuid() }),
  isLowPriority: true,
};

export async function enqueueOldCardSetups({
  database,
  clock,
}: ServiceContext): Promise<void> {
  const cutoff = addMilliseconds(clock.getCurrentTime(), -SETUP_LIFETIME_MS);
  const payloads = await database
    .selectFrom('cardSetups')
    .select('id as setupId')
    .where('createdAt', '<', cutoff)
    .execute();
  for (const payload of payloads) {
    await enqueueJob(database, DELETE_CARD_SETUP_JOB, payload);
  }
}

/** The last check saves a card whose webhook was lost after the app had closed. */
export async function deleteCardSetup(
  context: PaymentContext,
  { setupId }: { setupId: string }
): Promise<void> {
  const { database } = context;
  const setup = await findCardSetup(database, 'id', setupId);
  if (!setup) return;

  await syncCardSetup(context, setup);
  await database.deleteFrom('cardSetups').where('id', '=', setupId).execute();
}
