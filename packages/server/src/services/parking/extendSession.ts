import type { PaymentContext } from '../orders/OrderFulfilment.js';
import { placeOrder, type RiderPayment } from '../orders/placeOrder.js';
import { assertWithinLimit, getExtensionLimit } from './durationLimit.js';
import { parkingFulfilment } from './parkingFulfilment.js';
import { buildOrderContent, linkOrder } from './sessionOrders.js';
import { assertActive, getSession } from './sessionQueries.js';
import { readSessionWithOrder } from './sessions.js';

/** Orders more time at the session's own tariff. `endAt` moves once it is paid. */
export async function extendSession(
  context: PaymentContext,
  payment: RiderPayment,
  sessionId: string,
  durationMinutes: number
) {
  const order = await placeOrder(context, {
    payment,
    parameters: { action: 'extend_parking', sessionId, durationMinutes },
    fulfilment: parkingFulfilment,
    async prepareOrder({ transaction, now, config }) {
      const session = await getSession(transaction, payment.userId, sessionId);
      assertActive(session, now);
      const limit = getExtensionLimit(session, config.CITY_TIME_ZONE);
      assertWithinLimit(durationMinutes, limit, session);
      return {
        ...buildOrderContent(session, durationMinutes),
        reserveItems: ({ id: orderId }) =>
          linkOrder(transaction, { sessionId, orderId, durationMinutes }),
      };
    },
  });
  return readSessionWithOrder(context, order);
}
