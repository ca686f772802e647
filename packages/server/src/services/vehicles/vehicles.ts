import type { Database } from '../../db/database.js';
import type { VehicleRow } from '../../db/tables/account.js';
import { ConflictError, NotFoundError } from '../../errors/ApiError.js';
import type { ServiceContext } from '../context.js';
import { listCurrentSessions } from '../parking/sessionQueries.js';
import { lockActiveUser } from '../users/userLocks.js';

const MAX_VEHICLE_COUNT = 20;

export function listVehicles(
  database: Database,
  userId: string
): Promise<VehicleRow[]> {
  return database
    .selectFrom('vehicles')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('plate')
    .execute();
}

export async function getVehicle(
  database: Database,
  userId: string,
  vehicleId: string
): Promise<VehicleRow> {
  return database
    .selectFrom('vehicles')
    .selectAll()
    .where('id', '=', vehicleId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(
      () => new NotFoundError('not_found', `Vehicle ${vehicleId} not found`)
    );
}

export function addVehicle(
  { database, clock }: ServiceContext,
  userId: string,
  { plate, label }: { plate: string; label?: string | null }
): Promise<VehicleRow> {
  return database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, userId);
    const vehicles = await listVehicles(transaction, userId);
    if (vehicles.some(vehicle => vehicle.plate === plate)) {
      throw new ConflictError(
        'vehicle_duplicate',
        `plate ${plate} is already saved`
      );
    }
    if (vehicles.length >= MAX_VEHICLE_COUNT) {
      throw new ConflictError(
        'vehicle_limit_reached',
        `An account holds at most ${MAX_VEHICLE_COUNT} vehicles`
      );
    }
    return transaction
      .insertInto('vehicles')
      .values({ userId, plate, label, createdAt: clock.getCurrentTime() })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function removeVehicle(
  { database, clock }: ServiceContext,
  userId: string,
  vehicleId: string
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, userId);
    await getVehicle(transaction, userId, vehicleId);
    const now = clock.getCurrentTime();
    const sessions = await listCurrentSessions(transaction, userId, now);
    if (sessions.some(session => session.vehicleId === vehicleId)) {
      throw new ConflictError(
        'vehicle_parked',
        `Vehicle ${vehicleId} has a parking session`
      );
    }
    await transaction
      .deleteFrom('vehicles')
      .where('id', '=', vehicleId)
      .execute();
  });
}
