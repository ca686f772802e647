import { addMilliseconds, MINUTE_MS } from '../../helpers/time.js';
import type { OrderFulfilment, OrderScope } from '../orders/OrderFulfilment.js';
import { getPaidHoursState } from './paidHours.js';
import { sumMinutes } from './sessionOrders.js';
import {
  getSessionOfOrder,
  getSessionStatus,
  updateSession,
  type ParkingSession,
} from './sessionQueries.js';

function getOrderDurationMs({ orders }: ParkingSession, orderId: string) {
  return (
    sumMinutes(orders.filter(order => order.orderId === orderId)) * MINUTE_MS
  );
}

function isFreeNow({ now, config }: OrderScope, session: ParkingSession) {
  return !getPaidHoursState(session.activeHours, now, config.CITY_TIME_ZONE)
    .isPaid;
}

export const parkingFulfilment: OrderFulfilment = {
  /** A session starts when its payment is confirmed. An ended one cannot be extended. */
  async fulfilOrder(scope, order) {
    const { transaction, now } = scope;
    const session = await getSessionOfOrder(transaction, order.id);
    const durationMs = getOrderDurationMs(session, order.id);
    switch (getSessionStatus(session, now)) {
      case 'pending':
        if (isFreeNow(scope, session)) return 'unfulfillable';
        await updateSession(transaction, session.id, {
          status: 'active',
          startAt: now,
          endAt: addMilliseconds(now, durationMs),
        });
        return 'fulfilled';
      case 'active':
        await updateSession(transaction, session.id, {
          endAt: addMilliseconds(session.endAt, durationMs),
        });
        return 'fulfilled';
      default:
        return 'unfulfillable';
    }
  },

  /** A failed start frees the plate. A failed extension changes nothing. */
  async releaseOrder({ transaction }, order) {
    const session = await getSessionOfOrder(transaction, order.id);
    if (session.status === 'pending') {
      await updateSession(transaction, session.id, { status: 'cancelled' });
    }
  },

  /** A wholly refunded order takes its minutes off an active session. */
  async applyRefund({ transaction, now }, order) {
    // An erased rider's order has no session.
    if (order.status !== 'refunded' || !order.userId) return;
    const session = await getSessionOfOrder(transaction, order.id);
    if (getSessionStatus(session, now) !== 'active') return;

    const durationMs = getOrderDurationMs(session, order.id);
    const endAt = addMilliseconds(session.endAt, -durationMs);
    await updateSession(transaction, session.id, {
      endAt: endAt > now ? endAt : now,
    });
  },
};
