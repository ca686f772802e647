import { it as baseIt } from '../support/fixtures.js';
import { createPayingRider, type PayingRider } from '../support/payments.js';

/** Adds `payer`: a rider with an approving card, and the seed catalogue. */
export const it = baseIt.extend<{ payer: PayingRider }>({
  payer: async ({ server }, provideFixture) => {
    await provideFixture(await createPayingRider(server));
  },
});
