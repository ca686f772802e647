import type { OrderRow } from '../../db/tables/payment.js';
import type { ProductRow } from '../../db/tables/ticket.js';
import type { PaymentContext } from '../orders/OrderFulfilment.js';
import { placeOrder, type RiderPayment } from '../orders/placeOrder.js';
import { runInScope } from '../orders/runInScope.js';
import { cancelRenewal } from './autoRenewal.js';
import {
  getSubscriptionDescription,
  type SubscriptionDescription,
} from './describeSubscription.js';
import { subscriptionFulfilment } from './subscriptionFulfilment.js';
import {
  orderAutomaticRenewal,
  prepareFirstOrder,
  prepareManualRenewal,
  type RenewalTarget,
} from './subscriptionOrders.js';

export interface SubscriptionBilling {
  startSubscription(
    product: ProductRow,
    payment: RiderPayment
  ): Promise<OrderRow>;
  /** Without `payment` it is the automatic renewal, charged off-session. */
  renewSubscription(
    target: RenewalTarget,
    payment?: RiderPayment
  ): Promise<OrderRow>;
  cancelRenewal(userId: string, subscriptionId: string): Promise<void>;
  getStatus(
    userId: string,
    subscriptionId: string
  ): Promise<SubscriptionDescription>;
}

export interface BillingContext extends PaymentContext {
  subscriptionBilling: SubscriptionBilling;
}

export function createSubscriptionBilling(
  context: PaymentContext
): SubscriptionBilling {
  return {
    startSubscription(product, payment) {
      return placeOrder(context, {
        payment,
        parameters: { action: 'start_subscription', productId: product.id },
        fulfilment: subscriptionFulfilment,
        prepareOrder: scope =>
          prepareFirstOrder(scope, payment.userId, product),
      });
    },

    renewSubscription(target, payment) {
      if (!payment) {
        return runInScope(context, scope =>
          orderAutomaticRenewal(scope, target)
        );
      }
      return placeOrder(context, {
        payment,
        parameters: { action: 'renew_subscription', ...target },
        fulfilment: subscriptionFulfilment,
        prepareOrder: scope => prepareManualRenewal(scope, target),
      });
    },

    cancelRenewal: (userId, subscriptionId) =>
      cancelRenewal(context, userId, subscriptionId),

    getStatus: (userId, subscriptionId) =>
      getSubscriptionDescription(context, userId, subscriptionId),
  };
}
