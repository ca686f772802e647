import { describe, expect, vi } from 'vitest';
import { ORDER_LIFETIME_MS } from '../../src/services/orders/orderTiming.js';
import {
  completePurchase,
  createPayingRider,
  MONTHLY_PASS,
} from '../support/payments.js';
import { it } from './fixtures.js';
import { processSubscriptions } from './subscriptionFixtures.js';

function delayPayments({ paymentGateway, clock }, delayMs) {
  const { createPayment } = paymentGateway;
  vi.spyOn(paymentGateway, 'createPayment').mockImplementation(request => {
    clock.advanceTime(delayMs);
    return createPayment(request);
  });
}

describe("renewals that together take longer than an order's lifetime", () => {
  it('are all charged', async ({ server, payer }) => {
    await completePurchase(server, payer, MONTHLY_PASS);
    await completePurchase(
      server,
      await createPayingRider(server),
      MONTHLY_PASS
    );
    delayPayments(server, ORDER_LIFETIME_MS);

    await processSubscriptions(server, '2027-02-09');

    expect(server.paymentGateway.listCharges()).toHaveLength(4);
  });
});
