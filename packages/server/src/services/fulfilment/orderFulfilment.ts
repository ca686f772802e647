import type { OrderType } from '../../db/tables/payment.js';
import { bikeFulfilment } from '../bikes/bikeFulfilment.js';
import type { OrderFulfilment } from '../orders/OrderFulfilment.js';
import { parkingFulfilment } from '../parking/parkingFulfilment.js';
import { subscriptionFulfilment } from '../subscriptions/subscriptionFulfilment.js';
import { ticketFulfilment } from '../tickets/ticketFulfilment.js';

const FULFILMENTS: Record<OrderType, OrderFulfilment> = {
  ticket: ticketFulfilment,
  subscription: subscriptionFulfilment,
  parking: parkingFulfilment,
  bike: bikeFulfilment,
};

/** Passes an order of any type to the feature that sold it. */
export const orderFulfilment: OrderFulfilment = {
  fulfilOrder: (scope, order) =>
    FULFILMENTS[order.type].fulfilOrder(scope, order),
  releaseOrder: (scope, order) =>
    FULFILMENTS[order.type].releaseOrder(scope, order),
  applyRefund: (scope, order) =>
    FULFILMENTS[order.type].applyRefund(scope, order),
};
