// A rider's cards, together with the subscriptions and rides that depend on them.
import { ConflictError } from '../../errors/ApiError.js';
import { findOpenRide } from '../bikes/rideQueries.js';
import { getExpiryStatus } from '../cards/cardExpiry.js';
import {
  findUsableCard,
  getCard,
  listCards,
  markDefaultCard,
} from '../cards/cards.js';
import { deleteCard } from '../cards/removeCards.js';
import type { ServiceContext } from '../context.js';
import { runInScope } from '../orders/runInScope.js';
import { listSubscriptionDescriptions } from '../subscriptions/describeSubscription.js';
import { isLiveStatus } from '../subscriptions/subscriptionRules.js';
import { lockActiveUser } from '../users/userLocks.js';

export async function listPaymentMethods(
  context: ServiceContext,
  userId: string
) {
  const cards = await listCards(context.database, userId);
  const subscriptions = await listSubscriptionDescriptions(context, userId);
  const renewalCardIds = subscriptions
    .filter(({ autoRenew, status }) => autoRenew && isLiveStatus(status))
    .map(
      ({ renewalCard, paymentMethodId }) => renewalCard?.id ?? paymentMethodId
    );
  return cards.map(card => ({
    ...card,
    expiryStatus: getExpiryStatus(card, context.clock.getCurrentTime()),
    renewsSubscription: renewalCardIds.includes(card.id),
  }));
}

export function removePaymentMethod(
  context: ServiceContext,
  userId: string,
  cardId: string
): Promise<void> {
  return runInScope(context, async scope => {
    const { transaction, now } = scope;
    await lockActiveUser(transaction, userId);
    const card = await getCard(transaction, userId, cardId);
    await deleteCard(scope, card);

    const remainingCard = await findUsableCard(transaction, userId, now);
    if (!remainingCard && (await findOpenRide(transaction, userId))) {
      throw new ConflictError(
        'card_in_use',
        `Payment method ${cardId} is the last card, and a ride is in progress`
      );
    }
    if (remainingCard && card.isDefault) {
      await markDefaultCard(transaction, remainingCard);
    }
  });
}
