import type { ServiceContext } from '../../src/services/context.js';
import { createSubscriptionBilling } from '../../src/services/subscriptions/subscriptionBilling.js';
import { createFakeGateway, type FakeGateway } from '../gateway/fakeGateway.js';

export const PAYMENT_ENVIRONMENT = {
  TICKET_SIGNING_KEYS:
    'MC4CAQAwBQYDK2VwBCIEIGRldmVsb3BtZW50LXRpY2tldC1zaWduaW5nLWtleS0w',
  SELLER_NAME: 'Drumo Mobilitate S.R.L.',
  SELLER_TAX_ID: 'RO00000000',
  SELLER_ADDRESS: 'Strada Exemplului 1, Brașov',
};

// Replicas on one database share one gateway, as they do in production.
const gatewaysByDatabaseUrl = new Map<string, FakeGateway>();

export function createPaymentDependencies(context: ServiceContext) {
  const { DATABASE_URL, PUBLIC_URL } = context.config;
  const paymentGateway =
    gatewaysByDatabaseUrl.get(DATABASE_URL) ??
    createFakeGateway({ pagesUrl: `${PUBLIC_URL}/gateway` });
  gatewaysByDatabaseUrl.set(DATABASE_URL, paymentGateway);
  return {
    paymentGateway,
    subscriptionBilling: createSubscriptionBilling({
      ...context,
      paymentGateway,
    }),
  };
}
