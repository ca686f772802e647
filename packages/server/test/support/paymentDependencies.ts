import type { ServiceContext } from '../../src/services/context.js';

export const PAYMENT_ENVIRONMENT = {};

export async function createPaymentDependencies(_context: ServiceContext) {
  return { paymentGateway: {}, subscriptionBilling: {} };
}
