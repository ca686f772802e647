import type { OrderRow } from '../../db/tables/payment.js';
import { findUsableCard } from '../cards/cards.js';
import { insertOrder, type OrderContent } from './insertOrder.js';
import type { OrderScope } from './OrderFulfilment.js';
import { enqueueOrderCheck } from './reconciliation.js';

interface OffSessionOrder extends OrderContent {
  userId: string;
  /** Used ahead of the default card, if it is still saved and not expired. */
  preferredCardId?: string | null;
}

/**
 * Stores an order that a job charges once the transaction commits. The caller
 * holds the user's lock. Without a usable card, that job fails the order.
 */
export async function createOffSessionOrder(
  scope: OrderScope,
  { userId, preferredCardId, ...content }: OffSessionOrder
): Promise<OrderRow> {
  const { transaction, now } = scope;
  const card = await findUsableCard(transaction, userId, now, preferredCardId);
  const order = await insertOrder(scope, content, { userId, card });
  await enqueueOrderCheck(transaction, order.id);
  return order;
}
