// What blocks a deletion request, and what the rider would give up with it.
import { findOpenRide, findUnpaidRide } from '../bikes/rideQueries.js';
import type { OrderScope } from '../orders/OrderFulfilment.js';
import { listOpenOrders } from '../orders/orderQueries.js';
import { listCurrentSessions } from '../parking/sessionQueries.js';
import { countPaidDaysLeft } from '../subscriptions/subscriptionQueries.js';
import { listValidTickets } from '../tickets/tickets.js';
import type {
  DeletionBlocker,
  DeletionStatus,
} from '../../views/pages/DeletionStatus.js';

function createBlocker(
  fields: Pick<DeletionBlocker, 'kind' | 'id'> & Partial<DeletionBlocker>
): DeletionBlocker {
  return { productName: null, plate: null, endsAt: null, ...fields };
}

export async function listBlockers(
  { transaction, now }: OrderScope,
  userId: string
): Promise<DeletionBlocker[]> {
  const ride = await findOpenRide(transaction, userId);
  const sessions = await listCurrentSessions(transaction, userId, now);
  const tickets = await listValidTickets(transaction, userId, now);
  // A parking order blocks through its session; a bike order is for a ride that has ended.
  const orders = (await listOpenOrders(transaction, userId)).filter(
    ({ type }) => type === 'ticket' || type === 'subscription'
  );

  return [
    ...(ride ? [createBlocker({ kind: 'ride', id: ride.id })] : []),
    ...sessions.map(({ id, plate, endAt }) =>
      createBlocker({ kind: 'parking', id, plate, endsAt: endAt })
    ),
    ...tickets.map(({ id, productName, validUntil }) =>
      createBlocker({ kind: 'ticket', id, productName, endsAt: validUntil })
    ),
    ...orders.map(({ id, expiresAt }) =>
      createBlocker({ kind: 'payment', id, endsAt: expiresAt })
    ),
  ];
}

export async function readDeletionStatus(
  scope: OrderScope,
  userId: string
): Promise<DeletionStatus> {
  const ride = await findUnpaidRide(scope.transaction, userId);
  return {
    blockers: await listBlockers(scope, userId),
    forfeitedDayCount: await countPaidDaysLeft(scope, userId),
    unpaidRide: ride?.costMinor
      ? { id: ride.id, amountMinor: ride.costMinor }
      : null,
  };
}
