import type { Database } from '../../db/database.js';
import type { GatewayCard } from '../../integrations/payments/PaymentGateway.js';
import { generateProviderRef } from '../../integrations/payments/providerRefs.js';
import type { TransactionScope } from '../orders/OrderFulfilment.js';
import { isUsableCard, listCards, markDefaultCard } from './cards.js';
import { cancelGatewayDeletion } from './gatewayDeletions.js';

/** Stored before the gateway learns it, so that erasure always finds the customer. */
export async function ensureCustomerRef(
  database: Database,
  userId: string
): Promise<string> {
  const customer = await database
    .insertInto('paymentCustomers')
    .values({ userId, providerRef: generateProviderRef('customer') })
    .onConflict(conflict => conflict.column('userId').doUpdateSet({ userId }))
    .returning('providerRef')
    .executeTakeFirstOrThrow();
  return customer.providerRef;
}

/** Returns the card's id. It becomes the default unless an unexpired card is. */
export async function saveCard(
  { transaction, now }: TransactionScope,
  userId: string,
  { cardRef, ...details }: GatewayCard
): Promise<string> {
  // A gateway may return the same reference when a card is entered again.
  await cancelGatewayDeletion(transaction, cardRef);
  const savedCard = await transaction
    .insertInto('paymentMethods')
    .values({
      ...details,
      userId,
      providerRef: cardRef,
      isDefault: false,
      createdAt: now,
    })
    .onConflict(conflict =>
      conflict.columns(['userId', 'providerRef']).doUpdateSet(details)
    )
    .returningAll()
    .executeTakeFirstOrThrow();

  const cards = await listCards(transaction, userId);
  if (!cards.some(card => card.isDefault && isUsableCard(card, now))) {
    await markDefaultCard(transaction, savedCard);
  }
  return savedCard.id;
}
