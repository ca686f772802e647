// Adding a card. The rider types it into the gateway's form; we learn only its reference.
import type { Config } from '../../config/config.js';
import { CURRENCY } from '../../config/paymentConfig.js';
import type { Database } from '../../db/database.js';
import type { CardSetupRow } from '../../db/tables/payment.js';
import {
  ConflictError,
  NotFoundError,
  UnavailableError,
} from '../../errors/ApiError.js';
import type { CardSetupRequest } from '../../integrations/payments/PaymentGateway.js';
import { generateProviderRef } from '../../integrations/payments/providerRefs.js';
import { lockSessionUser, type Rider } from '../auth/sessions.js';
import type { PaymentContext } from '../orders/OrderFulfilment.js';
import { runInScope } from '../orders/runInScope.js';
import { lockUser } from '../users/userLocks.js';
import { listCards } from './cards.js';
import {
  buildPageOptions,
  CARD_FORM_PAGE_PATH,
  type PageAppearance,
} from './paymentPages.js';
import { ensureCustomerRef, saveCard } from './saveCard.js';

const MAX_CARD_COUNT = 10;

function describeCardSetup(config: Config, setup: CardSetupRow) {
  const { id, status, paymentMethodId, failureReason } = setup;
  const formUrl = `${config.PUBLIC_URL}${CARD_FORM_PAGE_PATH}/${id}`;
  return { id, status, formUrl, paymentMethodId, failureReason };
}

async function createGatewayForm(
  { paymentGateway, logger }: PaymentContext,
  request: CardSetupRequest
): Promise<string> {
  try {
    await paymentGateway.createCustomer(request.customerRef);
    return (await paymentGateway.createCardSetup(request)).formUrl;
  } catch (error) {
    logger.warn({ err: error }, 'createCardSetup failed');
    throw new UnavailableError(
      'sales_unavailable',
      'The payment gateway did not provide a card form'
    );
  }
}

export async function startCardSetup(
  context: PaymentContext,
  rider: Rider,
  appearance: PageAppearance
) {
  const { database, config } = context;
  const { userId } = rider;
  if ((await listCards(database, userId)).length >= MAX_CARD_COUNT) {
    throw new ConflictError(
      'card_limit_reached',
      `An account holds at most ${MAX_CARD_COUNT} cards`
    );
  }
  const providerRef = generateProviderRef('cardSetup');
  const gatewayFormUrl = await createGatewayForm(context, {
    setupRef: providerRef,
    customerRef: await ensureCustomerRef(database, userId),
    currency: CURRENCY,
    pageOptions: buildPageOptions(config, appearance),
  });
  const setup = await runInScope(context, async ({ transaction, now }) => {
    await lockSessionUser(transaction, rider);
    return transaction
      .insertInto('cardSetups')
      .values({
        ...appearance,
        userId,
        providerRef,
        gatewayFormUrl,
        status: 'pending',
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  return describeCardSetup(config, setup);
}

export function findCardSetup(
  database: Database,
  column: 'id' | 'providerRef',
  value: string
): Promise<CardSetupRow | undefined> {
  return database
    .selectFrom('cardSetups')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();
}

/** Asks the gateway about a pending setup, and saves the card if it has succeeded. */
export async function syncCardSetup(
  context: PaymentContext,
  setup: CardSetupRow
): Promise<CardSetupRow> {
  if (setup.status !== 'pending') return setup;
  const result = await context.paymentGateway.getCardSetup(setup.providerRef);
  if (!result || result.status === 'pending') return setup;

  return runInScope(context, async scope => {
    await lockUser(scope.transaction, setup.userId);
    const current = await findCardSetup(scope.transaction, 'id', setup.id);
    if (current?.status !== 'pending') return current ?? setup;

    const outcome =
      result.status === 'succeeded'
        ? { paymentMethodId: await saveCard(scope, setup.userId, result.card) }
        : { failureReason: result.declineReason };
    return scope.transaction
      .updateTable('cardSetups')
      .set({ ...outcome, status: result.status })
      .where('id', '=', setup.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** While the gateway does not answer, the setup is reported as still pending. */
export async function pollCardSetup(
  context: PaymentContext,
  userId: string,
  setupId: string
) {
  const setup = await findCardSetup(context.database, 'id', setupId);
  if (setup?.userId !== userId) {
    throw new NotFoundError('not_found', `Card setup ${setupId} not found`);
  }
  const current = await syncCardSetup(context, setup).catch(
    (error: unknown) => {
      context.logger.warn({ err: error }, 'getCardSetup failed');
      return setup;
    }
  );
  return describeCardSetup(context.config, current);
}
