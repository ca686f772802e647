// The caller holds the user's lock. The gateway's copy goes in a retried job.
import type { PaymentMethodRow } from '../../db/tables/payment.js';
import type { TransactionScope } from '../orders/OrderFulfilment.js';
import { listCards } from './cards.js';
import { queueGatewayDeletion } from './gatewayDeletions.js';

export async function deleteCard(
  scope: TransactionScope,
  card: PaymentMethodRow
): Promise<void> {
  await scope.transaction
    .deleteFrom('paymentMethods')
    .where('id', '=', card.id)
    .execute();
  await queueGatewayDeletion(scope, 'card', card.providerRef);
}

/** Also discards open card forms, so that none can add a card afterwards. */
export async function removeAllCards(
  scope: TransactionScope,
  userId: string
): Promise<void> {
  await scope.transaction
    .deleteFrom('cardSetups')
    .where('userId', '=', userId)
    .execute();
  for (const card of await listCards(scope.transaction, userId)) {
    await deleteCard(scope, card);
  }
}

export async function removeCustomer(
  scope: TransactionScope,
  userId: string
): Promise<void> {
  await removeAllCards(scope, userId);
  const customer = await scope.transaction
    .deleteFrom('paymentCustomers')
    .where('userId', '=', userId)
    .returning('providerRef')
    .executeTakeFirst();
  if (customer) {
    await queueGatewayDeletion(scope, 'customer', customer.providerRef);
  }
}
