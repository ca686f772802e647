import type { Database, Transaction } from '../../db/database.js';
import { prepareQuery } from '../../db/preparedQueries.js';
import type { PaymentMethodRow } from '../../db/tables/payment.js';
import { NotFoundError, UnprocessableError } from '../../errors/ApiError.js';
import type { ServiceContext } from '../context.js';
import { lockActiveUser } from '../users/userLocks.js';
import { getExpiryStatus } from './cardExpiry.js';

export interface Card extends PaymentMethodRow {
  customerRef: string;
}

function selectCards(database: Database) {
  return database
    .selectFrom('paymentMethods as cards')
    .innerJoin(
      'paymentCustomers as customers',
      'customers.userId',
      'cards.userId'
    )
    .selectAll('cards')
    .select('customers.providerRef as customerRef');
}

export function isUsableCard(card: PaymentMethodRow, now: Date): boolean {
  return getExpiryStatus(card, now) !== 'expired';
}

/** Returns the rider's cards, oldest first. */
export function listCards(database: Database, userId: string): Promise<Card[]> {
  return selectCards(database)
    .where('cards.userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

const selectCard = prepareQuery<{ userId: string; cardId: string }>()(
  (database, bindValue) =>
    selectCards(database)
      .where('cards.userId', '=', bindValue('userId'))
      .where('id', '=', bindValue('cardId'))
);

export async function findCard(
  database: Database,
  userId: string,
  cardId: string
): Promise<Card | undefined> {
  const [card] = await selectCard(database, { userId, cardId });
  return card;
}

export async function getCard(
  database: Database,
  userId: string,
  cardId: string
): Promise<Card> {
  const card = await findCard(database, userId, cardId);
  if (!card) {
    throw new NotFoundError('not_found', `Payment method ${cardId} not found`);
  }
  return card;
}

export async function getUsableCard(
  database: Database,
  userId: string,
  cardId: string,
  now: Date
): Promise<Card> {
  const card = await getCard(database, userId, cardId);
  if (!isUsableCard(card, now)) {
    throw new UnprocessableError(
      'card_expired',
      `Payment method ${cardId} expired in ${card.expMonth}/${card.expYear}`
    );
  }
  return card;
}

/** Among unexpired cards: the preferred one, else the default, else the newest. */
export function chooseUsableCard(
  cards: Card[],
  now: Date,
  preferredCardId?: string | null
): Card | undefined {
  const usableCards = cards.filter(card => isUsableCard(card, now));
  return (
    usableCards.find(card => card.id === preferredCardId) ??
    usableCards.find(card => card.isDefault) ??
    usableCards.at(-1)
  );
}

export async function findUsableCard(
  database: Database,
  userId: string,
  now: Date,
  preferredCardId?: string | null
): Promise<Card | undefined> {
  const cards = await listCards(database, userId);
  return chooseUsableCard(cards, now, preferredCardId);
}

export async function markDefaultCard(
  transaction: Transaction,
  { id, userId }: PaymentMethodRow
): Promise<void> {
  // Two statements: the unique index on the default is checked row by row.
  const update = transaction.updateTable('paymentMethods');
  await update.set({ isDefault: false }).where('userId', '=', userId).execute();
  await update.set({ isDefault: true }).where('id', '=', id).execute();
}

export function setDefaultCard(
  { database }: ServiceContext,
  userId: string,
  cardId: string
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, userId);
    const card = await getCard(transaction, userId, cardId);
    await markDefaultCard(transaction, card);
  });
}
