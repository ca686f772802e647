import { sql, type Updateable } from 'kysely';
import type { Database, Transaction } from '../../db/database.js';
import type { Schema } from '../../db/schema.js';
import type { ParkingSessionRow } from '../../db/tables/parking.js';
import type { OrderRow } from '../../db/tables/payment.js';
import { ConflictError, NotFoundError } from '../../errors/ApiError.js';

interface SessionOrder extends Pick<
  OrderRow,
  'status' | 'amountMinor' | 'refundedMinor'
> {
  orderId: string;
  durationMinutes: number;
}

export interface ParkingSession extends ParkingSessionRow {
  /** Oldest first. */
  orders: SessionOrder[];
}

const sessionOrders = sql<SessionOrder[]>`(
  select json_agg(json_build_object(
    'orderId', orders.id,
    'status', orders.status,
    'amountMinor', orders.amount_minor,
    'refundedMinor', orders.refunded_minor,
    'durationMinutes', parking_orders.duration_minutes
  ) order by parking_orders.sequence_number)
  from parking_orders
  join orders on orders.id = parking_orders.order_id
  where parking_orders.session_id = parking_sessions.id
)`;

export function selectSessions(database: Database) {
  return database
    .selectFrom('parkingSessions')
    .selectAll()
    .select(sessionOrders.as('orders'));
}

/** Pending, or active at `now`. */
export function isCurrentSession(now: Date) {
  return sql<boolean>`(status in ('pending', 'active') and (status = 'pending' or end_at > ${now}))`;
}

export function getSessionStatus(session: ParkingSessionRow, now: Date) {
  const hasExpired = session.status === 'active' && session.endAt <= now;
  return hasExpired ? 'ended' : session.status;
}

export function assertActive(session: ParkingSessionRow, now: Date): void {
  const status = getSessionStatus(session, now);
  if (status !== 'active') {
    throw new ConflictError(
      'parking_session_not_active',
      `Session ${session.id} has status ${status}, expected active`
    );
  }
}

/** Returns the rider's pending and active sessions, the first to end first. */
export function listCurrentSessions(
  database: Database,
  userId: string,
  now: Date
): Promise<ParkingSession[]> {
  return selectSessions(database)
    .where('userId', '=', userId)
    .where(isCurrentSession(now))
    .orderBy('endAt')
    .orderBy('plate')
    .execute();
}

/** In a transaction, also locks the row. */
export function getSession(
  database: Database,
  userId: string,
  sessionId: string
): Promise<ParkingSession> {
  return selectSessions(database)
    .where('id', '=', sessionId)
    .where('userId', '=', userId)
    .$if(database.isTransaction, query => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(
      () => new NotFoundError('not_found', `Session ${sessionId} not found`)
    );
}

/** In a transaction, also locks the row. */
export function getSessionOfOrder(
  database: Database,
  orderId: string
): Promise<ParkingSession> {
  const sessionId = database
    .selectFrom('parkingOrders')
    .select('sessionId')
    .where('orderId', '=', orderId);
  return selectSessions(database)
    .where('id', '=', sessionId)
    .$if(database.isTransaction, query => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow();
}

export async function updateSession(
  transaction: Transaction,
  sessionId: string,
  changes: Updateable<Schema['parkingSessions']>
): Promise<void> {
  await transaction
    .updateTable('parkingSessions')
    .set(changes)
    .where('id', '=', sessionId)
    .execute();
}

/** Frees `plate`, or every plate, of a session whose time is up. */
export async function endExpiredSessions(
  database: Database,
  now: Date,
  plate?: string
): Promise<void> {
  const query = database
    .updateTable('parkingSessions')
    .set({ status: 'ended' })
    .where('status', '=', 'active')
    .where('endAt', '<=', now);
  await (plate ? query.where('plate', '=', plate) : query).execute();
}
