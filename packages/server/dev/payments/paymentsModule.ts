import type { ServiceContext } from '../../src/services/context.js';
import type { DevModule } from '../DevModule.js';

export async function createDevPayments(_context: ServiceContext) {
  const module: DevModule = {};
  return { paymentGateway: {}, subscriptionBilling: {}, module };
}
