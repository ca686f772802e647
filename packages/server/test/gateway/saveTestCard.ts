import {
  ensureCustomerRef,
  saveCard,
} from '../../src/services/cards/saveCard.js';
import type { ServiceContext } from '../../src/services/context.js';
import { runInScope } from '../../src/services/orders/runInScope.js';
import { lockUser } from '../../src/services/users/userLocks.js';
import type { FakeGateway } from './fakeGateway.js';
import type { CardEntry } from './testCards.js';

export interface FakeGatewayContext extends ServiceContext {
  paymentGateway: FakeGateway;
}

/** Saves a card on both sides without the card form, and returns its id. */
export function saveTestCard(
  context: FakeGatewayContext,
  userId: string,
  entry: CardEntry
): Promise<string> {
  return runInScope(context, async scope => {
    await lockUser(scope.transaction, userId);
    const customerRef = await ensureCustomerRef(scope.transaction, userId);
    const card = context.paymentGateway.storeCard(customerRef, entry);
    return saveCard(scope, userId, card);
  });
}
