// The fake gateway as the dev server runs it: it sends its webhooks by itself.
import type { Database } from '../../src/db/database.js';
import type { ServiceContext } from '../../src/services/context.js';
import {
  createFakeGateway,
  type FakeGateway,
} from '../../test/gateway/fakeGateway.js';
import { sendWebhook } from '../../test/gateway/webhookQueue.js';

const WEBHOOK_DELAY_MS = 300;

export function createDevGateway({ config, logger }: ServiceContext) {
  const gateway = createFakeGateway({
    pagesUrl: `${config.PUBLIC_URL}/dev/gateway`,
    onEvent: () => setTimeout(sendQueuedWebhooks, WEBHOOK_DELAY_MS).unref(),
  });

  function sendQueuedWebhooks() {
    for (const event of gateway.takeEvents()) {
      sendWebhook(config.PUBLIC_URL, event).catch((error: unknown) => {
        logger.warn({ err: error }, 'The fake gateway lost a webhook');
      });
    }
  }

  return gateway;
}

/** The fake lives in memory, so after a restart it takes cards and charges from our tables. */
export async function restoreGatewayState(
  database: Database,
  gateway: FakeGateway
): Promise<void> {
  const customers = database
    .selectFrom('paymentCustomers as customers')
    .select('customers.providerRef as customerRef');

  const cards = await customers
    .innerJoin('paymentMethods as cards', 'cards.userId', 'customers.userId')
    .select(['cards.providerRef as cardRef', 'last4'])
    .execute();
  for (const { customerRef, cardRef, last4 } of cards) {
    gateway.restoreCard(customerRef, cardRef, last4);
  }

  const charges = await customers
    .innerJoin('orders', 'orders.userId', 'customers.userId')
    .select(['orders.providerRef as paymentRef', 'amountMinor', 'currency'])
    .where('chargedMinor', '>', 0)
    .$narrowType<{ paymentRef: string }>()
    .execute();
  for (const charge of charges)
    gateway.restoreCharge({ ...charge, cardRef: '' });
}
