import { describe, expect } from 'vitest';
import { restoreGatewayState } from '../../dev/payments/devGateway.js';
import { createFakeSubscriptionBilling } from '../../dev/payments/fakeSubscriptionBilling.js';
import { failRenewal } from '../../dev/payments/riderScenarios.js';
import { createFakeGateway } from '../gateway/fakeGateway.js';
import { listItems } from './salesHelpers.js';
import { it } from './subscriptionFixtures.js';

describe('the dev server', () => {
  it('forces a failed renewal with 3 days of grace', async ({
    server,
    payer,
    pass,
  }) => {
    const subscriptionBilling = createFakeSubscriptionBilling(server);

    await failRenewal({ ...server, subscriptionBilling }, payer.id);

    expect(await pass.fetchStatus()).toMatchObject({
      status: 'past_due',
      periodEnd: '2027-01-11',
      graceEnd: '2027-01-14',
    });
  });

  it('restores saved cards to a restarted gateway', async ({
    server,
    payer,
  }) => {
    const [card] = await listItems(payer, '/payment-methods');
    const gateway = createFakeGateway({ pagesUrl: server.url });

    await restoreGatewayState(server.database, gateway);

    expect(gateway.listCardRefs()).toEqual([card.providerRef]);
  });
});
