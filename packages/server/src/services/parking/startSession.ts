import type { Insertable } from 'kysely';
import { isConstraintViolation } from '../../db/database.js';
import type { Schema } from '../../db/schema.js';
import { ConflictError } from '../../errors/ApiError.js';
import { addMilliseconds, MINUTE_MS } from '../../helpers/time.js';
import type {
  PaymentContext,
  TransactionScope,
} from '../orders/OrderFulfilment.js';
import { placeOrder, type RiderPayment } from '../orders/placeOrder.js';
import { getVehicle } from '../vehicles/vehicles.js';
import { assertWithinLimit } from './durationLimit.js';
import { parkingFulfilment } from './parkingFulfilment.js';
import { buildOrderContent, linkOrder } from './sessionOrders.js';
import { endExpiredSessions } from './sessionQueries.js';
import { readSessionWithOrder } from './sessions.js';
import { getZone, type ZoneContext } from './zones.js';

type NewSession = Insertable<Schema['parkingSessions']>;

interface SessionRequest {
  vehicleId: string;
  zoneCode: string;
  durationMinutes: number;
}

async function buildPendingSession(
  context: ZoneContext,
  { transaction, now }: TransactionScope,
  userId: string,
  { vehicleId, zoneCode, durationMinutes }: SessionRequest
): Promise<NewSession> {
  const vehicle = await getVehicle(transaction, userId, vehicleId);
  const zone = getZone(context, zoneCode);
  if (zone.isFreeNow) {
    throw new ConflictError(
      'parking_free_now',
      `${now.toISOString()} is outside activeHours "${zone.activeHours}" of zone ${zone.code}`
    );
  }
  assertWithinLimit(durationMinutes, zone.durationLimit, zone);
  return {
    userId,
    vehicleId,
    plate: vehicle.plate,
    zoneCode: zone.code,
    zoneName: zone.name,
    ratePer15MinMinor: zone.ratePer15MinMinor,
    maxMinutes: zone.maxMinutes,
    billingMode: zone.billingMode,
    activeHours: zone.activeHours,
    status: 'pending',
    startAt: now,
    endAt: addMilliseconds(now, durationMinutes * MINUTE_MS),
  };
}

/** Returns the new id. A unique index allows one session per plate across accounts. */
async function insertSession(
  { transaction, now }: TransactionScope,
  session: NewSession
): Promise<string> {
  await endExpiredSessions(transaction, now, session.plate);
  try {
    const { id } = await transaction
      .insertInto('parkingSessions')
      .values(session)
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  } catch (error) {
    if (!isConstraintViolation(error, 'parking_sessions_plate_unique')) {
      throw error;
    }
    // The session may be another rider's, so the refusal says nothing about it.
    throw new ConflictError(
      'parking_session_exists',
      'This vehicle already has a session'
    );
  }
}

export async function startSession(
  context: PaymentContext & ZoneContext,
  payment: RiderPayment,
  request: SessionRequest
) {
  const { vehicleId, zoneCode, durationMinutes } = request;
  const order = await placeOrder(context, {
    payment,
    parameters: {
      action: 'start_parking',
      vehicleId,
      zoneCode,
      durationMinutes,
    },
    fulfilment: parkingFulfilment,
    async prepareOrder(scope) {
      const session = await buildPendingSession(
        context,
        scope,
        payment.userId,
        request
      );
      return {
        ...buildOrderContent(session, durationMinutes),
        reserveItems: async ({ id: orderId }) =>
          linkOrder(scope.transaction, {
            sessionId: await insertSession(scope, session),
            orderId,
            durationMinutes,
          }),
      };
    },
  });
  return readSessionWithOrder(context, order);
}
