import { ensureCustomerRef } from '../../src/services/cards/saveCard.js';
import {
  createSubscriptionBilling,
  type SubscriptionBilling,
} from '../../src/services/subscriptions/subscriptionBilling.js';
import type { FakeGatewayContext } from '../../test/gateway/saveTestCard.js';

export interface FakeSubscriptionBilling extends SubscriptionBilling {
  /** Has the bank decline the subscription's next renewal. */
  failNextRenewal(subscriptionId: string): void;
}

/** Wraps the real billing, so a forced failure takes the real path to `past_due`. */
export function createFakeSubscriptionBilling(
  context: FakeGatewayContext
): FakeSubscriptionBilling {
  const billing = createSubscriptionBilling(context);
  const failingSubscriptionIds = new Set<string>();
  return {
    ...billing,
    failNextRenewal(subscriptionId) {
      failingSubscriptionIds.add(subscriptionId);
    },
    async renewSubscription(target, payment) {
      if (failingSubscriptionIds.delete(target.subscriptionId)) {
        context.paymentGateway.declineNextPayment(
          await ensureCustomerRef(context.database, target.userId)
        );
      }
      return billing.renewSubscription(target, payment);
    },
  };
}
