import { describe, expect } from 'vitest';
import { DAY_MS } from '../../src/helpers/time.js';
import { erasePaymentData } from '../../src/services/orders/erasePaymentData.js';
import { runInScope } from '../../src/services/orders/runInScope.js';
import { purchaseProduct, reconcilePayments } from '../support/payments.js';
import { it } from './fixtures.js';

async function eraseAndReconcile(server, payer, purchaseMode) {
  server.paymentGateway.setMode(purchaseMode);
  await purchaseProduct(payer);
  await runInScope(server, scope => erasePaymentData(scope, payer.id));
  server.paymentGateway.setMode('normal');
  server.clock.advanceTime(DAY_MS);
  await reconcilePayments(server);
}

describe('a payment whose outcome is unknown at erasure', () => {
  it('is refunded if it turns out to be charged', async ({ server, payer }) => {
    await eraseAndReconcile(server, payer, 'lose_responses');

    expect(server.paymentGateway.listRefunds()).toMatchObject([
      { amountMinor: 400 },
    ]);
  });

  it.for(['lose_responses', 'lose_requests'])(
    'loses its reference once it is settled after mode %s',
    async (mode, { server, payer }) => {
      await eraseAndReconcile(server, payer, mode);

      const orders = await server.database
        .selectFrom('orders')
        .selectAll()
        .execute();
      expect(orders).toMatchObject([
        { status: 'failed', userId: null, providerRef: null },
      ]);
    }
  );
});
