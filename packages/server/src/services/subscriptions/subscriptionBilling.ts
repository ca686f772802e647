import type { PaymentGateway } from '../../integrations/payments/PaymentGateway.js';
import type { ServiceContext } from '../context.js';

export interface SubscriptionBilling {}

export function createSubscriptionBilling(
  _context: ServiceContext & { paymentGateway: PaymentGateway }
): SubscriptionBilling {
  return {};
}
