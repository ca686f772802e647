// Sessions as the rider and the warden read them.
import { fetchPage, type Cursor } from '../../db/pagination.js';
import type { OrderRow } from '../../db/tables/payment.js';
import type { ServiceContext } from '../context.js';
import { describeOrder } from '../orders/orderQueries.js';
import { getExtensionLimit } from './durationLimit.js';
import {
  listPendingOrders,
  listPaidOrders,
  sumNetAmount,
} from './sessionOrders.js';
import {
  getSession,
  getSessionOfOrder,
  getSessionStatus,
  isCurrentSession,
  listCurrentSessions,
  selectSessions,
  type ParkingSession,
} from './sessionQueries.js';

interface SessionFilter {
  segment?: 'active' | 'history';
  cursor?: Cursor;
}

function describeSession(
  { clock, config }: ServiceContext,
  session: ParkingSession
) {
  const status = getSessionStatus(session, clock.getCurrentTime());
  const payments = listPaidOrders(session);
  const pendingOrders = listPendingOrders(session);
  return {
    ...session,
    status,
    amountMinor: sumNetAmount(status === 'pending' ? pendingOrders : payments),
    orderIds: session.orders.map(order => order.orderId),
    payments,
    pendingOrderId: pendingOrders[0]?.orderId ?? null,
    extensionLimit:
      status === 'active'
        ? getExtensionLimit(session, config.CITY_TIME_ZONE)
        : null,
  };
}

export async function readSession(
  context: ServiceContext,
  userId: string,
  sessionId: string
) {
  const session = await getSession(context.database, userId, sessionId);
  return describeSession(context, session);
}

export async function readSessionWithOrder(
  context: ServiceContext,
  order: OrderRow
) {
  const session = await getSessionOfOrder(context.database, order.id);
  return { ...describeSession(context, session), order: describeOrder(order) };
}

export async function listSessions(
  context: ServiceContext,
  userId: string,
  { segment, cursor }: SessionFilter
) {
  const { database, clock } = context;
  const now = clock.getCurrentTime();
  const describeSessions = (sessions: ParkingSession[]) =>
    sessions.map(session => describeSession(context, session));

  if (segment === 'active') {
    const sessions = await listCurrentSessions(database, userId, now);
    return { items: describeSessions(sessions) };
  }
  const query = selectSessions(database)
    .where('userId', '=', userId)
    .where('status', '<>', 'cancelled')
    .$if(segment === 'history', sessions =>
      sessions.where(builder => builder.not(isCurrentSession(now)))
    );
  const page = await fetchPage(query, {
    cursor,
    timeColumn: 'startAt',
    idColumn: 'id',
    getTime: session => session.startAt,
  });
  return { ...page, items: describeSessions(page.items) };
}

/** Tells a warden where and until when `plate` has paid, and nothing about the rider. */
export async function inspectPlate(
  { database, clock }: ServiceContext,
  plate: string
) {
  const items = await database
    .selectFrom('parkingSessions')
    .select(['plate', 'zoneCode', 'zoneName', 'startAt', 'endAt'])
    .where('plate', '=', plate)
    .where('status', '=', 'active')
    .where('endAt', '>', clock.getCurrentTime())
    .execute();
  return { isPaid: items.length > 0, items };
}
