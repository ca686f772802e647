import type { Transaction } from '../../db/database.js';
import type { ParkingSessionRow } from '../../db/tables/parking.js';
import type { OrderContent } from '../orders/insertOrder.js';
import { countSteps } from './pricing.js';
import type { ParkingSession } from './sessionQueries.js';

type OrderSubject = Pick<
  ParkingSessionRow,
  'plate' | 'zoneCode' | 'zoneName' | 'ratePer15MinMinor'
>;

/** Plate and zone go only in `details`, which is erased with the rider. */
export function buildOrderContent(
  { plate, zoneCode, zoneName, ratePer15MinMinor }: OrderSubject,
  durationMinutes: number
): OrderContent {
  return {
    type: 'parking',
    lines: [
      {
        description: {
          ro: `Parcare, ${durationMinutes} min`,
          en: `Parking, ${durationMinutes} min`,
        },
        quantity: 1,
        unitPriceMinor: countSteps(durationMinutes) * ratePer15MinMinor,
      },
    ],
    details: {
      ro: `${plate} · Zona ${zoneCode}, ${zoneName}`,
      en: `${plate} · Zone ${zoneCode}, ${zoneName}`,
    },
  };
}

export async function linkOrder(
  transaction: Transaction,
  link: { sessionId: string; orderId: string; durationMinutes: number }
): Promise<void> {
  await transaction.insertInto('parkingOrders').values(link).execute();
}

export function listPaidOrders({ orders }: ParkingSession) {
  return orders.filter(({ status }) => ['paid', 'refunded'].includes(status));
}

export function listPendingOrders({ orders }: ParkingSession) {
  return orders.filter(({ status }) => status === 'created');
}

export function sumMinutes(orders: ParkingSession['orders']): number {
  return orders.reduce((sum, order) => sum + order.durationMinutes, 0);
}

/** Returns the orders' total less their refunds, in bani. */
export function sumNetAmount(orders: ParkingSession['orders']): number {
  return orders.reduce(
    (sum, order) => sum + order.amountMinor - order.refundedMinor,
    0
  );
}
