import {
  completePurchase,
  createIdempotencyHeaders,
  MONTHLY_PASS,
  settlePayments,
  type PayingRider,
} from '../support/payments.js';
import type { TestServer } from '../support/testServer.js';
import { it as baseIt } from './fixtures.js';
import { listItems } from './salesHelpers.js';

async function purchasePass(server: TestServer, payer: PayingRider) {
  const order = await completePurchase(server, payer, MONTHLY_PASS);
  const [subscription] = await listItems(payer, '/subscriptions');
  const url = `/subscriptions/${subscription?.id}`;
  const renewal = {
    paymentMethodId: payer.paymentMethodId,
    expectedAmountMinor: 8000,
    expectedPeriodEnd: '2027-02-09',
  };
  return {
    orderId: order.id,
    fetchStatus: async () => (await payer.get(url)).json<object>(),
    renewNow: (overrides?: Partial<typeof renewal>) =>
      payer.post(
        `${url}/renew`,
        { ...renewal, ...overrides },
        createIdempotencyHeaders()
      ),
    cancelRenewal: () => payer.post(`${url}/cancel-renewal`),
    resumeRenewal: () => payer.post(`${url}/resume-renewal`),
  };
}

/** Adds `pass`: the payer's subscription from 11 January to 9 February 2027. */
export const it = baseIt.extend<{
  pass: Awaited<ReturnType<typeof purchasePass>>;
}>({
  pass: async ({ server, payer }, provideFixture) => {
    await provideFixture(await purchasePass(server, payer));
  },
});

/** Runs the hourly job on the morning of each date, and settles its payments. */
export async function processSubscriptions(
  server: TestServer,
  ...dates: string[]
): Promise<void> {
  for (const date of dates) {
    server.clock.setTime(`${date}T07:00:00Z`);
    await server.runScheduledJob('process_subscriptions');
    await settlePayments(server);
  }
}
