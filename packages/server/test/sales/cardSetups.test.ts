import { describe, expect, vi } from 'vitest';
import { HOUR_MS } from '../../src/helpers/time.js';
import { removeAllCards } from '../../src/services/cards/removeCards.js';
import { runInScope } from '../../src/services/orders/runInScope.js';
import { signInWithLink } from '../account/signInHelpers.js';
import { createCardEntry } from '../gateway/testCards.js';
import { it as baseIt } from '../support/fixtures.js';
import { addCard, deliverWebhooks } from '../support/payments.js';
import { createUnconfirmedRider } from '../support/riders.js';
import { listItems } from './salesHelpers.js';

const APPEARANCE = { language: 'ro', theme: 'dark' };
const CARD_ENTRY = createCardEntry('approve');

const it = baseIt.extend({
  setup: async ({ server, rider }, provideFixture) => {
    const setup = (await rider.post('/card-setups', APPEARANCE)).json();
    const row = await server.database
      .selectFrom('cardSetups')
      .select('providerRef')
      .executeTakeFirst();
    await provideFixture({ ...setup, ...row });
  },
});

describe('a card setup', () => {
  it("frames the gateway's form and sends it our origin", async ({
    server,
    setup,
  }) => {
    const page = await server.guest.get(setup.formUrl);

    expect(page.body).toContain(`/gateway/card-setups/${setup.providerRef}"`);
    expect(page.body).toContain('referrerpolicy="strict-origin"');
  });

  it('is pending until the form is submitted', async ({ rider, setup }) => {
    const response = await rider.get(`/card-setups/${setup.id}`);

    expect(response.json().status).toBe('pending');
  });

  it('saves one card when the webhook and a poll arrive together', async ({
    server,
    rider,
    setup,
  }) => {
    server.paymentGateway.completeCardSetup(setup.providerRef, CARD_ENTRY);

    const [response] = await Promise.all([
      rider.get(`/card-setups/${setup.id}`),
      deliverWebhooks(server),
    ]);

    expect(await listItems(rider, '/payment-methods')).toMatchObject([
      { id: response.json().paymentMethodId, brand: 'visa', last4: '4242' },
    ]);
  });

  it('saves the card with neither a webhook nor a poll', async ({
    server,
    rider,
    setup,
  }) => {
    server.paymentGateway.completeCardSetup(setup.providerRef, CARD_ENTRY);
    server.clock.advanceTime(2 * HOUR_MS);

    await server.runScheduledJob('delete_old_card_setups');
    await server.runDueJobs();

    expect(await listItems(rider, '/payment-methods')).toHaveLength(1);
  });

  it('is deleted after an hour, as soon as the gateway answers', async ({
    server,
    rider,
    setup,
  }) => {
    server.clock.advanceTime(2 * HOUR_MS);
    server.paymentGateway.setMode('lose_requests');
    await server.runScheduledJob('delete_old_card_setups');

    server.paymentGateway.setMode('normal');
    await server.runDueJobs();

    expect((await rider.get(`/card-setups/${setup.id}`)).statusCode).toBe(404);
  });

  it('reports a refused card', async ({ server, rider, setup }) => {
    server.paymentGateway.completeCardSetup(setup.providerRef);

    const response = await rider.get(`/card-setups/${setup.id}`);

    expect(response.json()).toMatchObject({
      status: 'failed',
      failureReason: 'card_declined',
    });
  });

  it('saves no card after all cards were removed', async ({
    server,
    rider,
    setup,
  }) => {
    await runInScope(server, scope => removeAllCards(scope, rider.id));

    server.paymentGateway.completeCardSetup(setup.providerRef, CARD_ENTRY);
    await deliverWebhooks(server);

    expect(await listItems(rider, '/payment-methods')).toEqual([]);
  });

  it("is refused if the address's owner signs in during the gateway call", async ({
    server,
  }) => {
    const rider = await createUnconfirmedRider(server);
    const { createCustomer } = server.paymentGateway;
    vi.spyOn(server.paymentGateway, 'createCustomer').mockImplementation(
      async customerRef => {
        await signInWithLink(server, rider.email);
        await createCustomer(customerRef);
      }
    );

    const response = await rider.post('/card-setups', APPEARANCE);

    expect(response.statusCode).toBe(401);
  });

  it('is unavailable while the gateway is down', async ({ server, rider }) => {
    server.paymentGateway.setMode('down');

    const response = await rider.post('/card-setups', APPEARANCE);

    expect(response.json().code).toBe('sales_unavailable');
  });

  it('is refused for an eleventh card', async ({ server, rider }) => {
    await Promise.all(Array.from({ length: 10 }, () => addCard(server, rider)));

    const response = await rider.post('/card-setups', APPEARANCE);

    expect(response.json().code).toBe('card_limit_reached');
  });
});
