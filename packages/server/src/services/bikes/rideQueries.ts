import type { Database } from '../../db/database.js';
import { fetchPage, type Cursor } from '../../db/pagination.js';
import type { BikeRideChanges, BikeRideRow } from '../../db/tables/bike.js';
import { NotFoundError } from '../../errors/ApiError.js';

const OPEN_STATUSES: BikeRideRow['status'][] = ['unlocking', 'riding'];

type OptionalRide = Promise<BikeRideRow | undefined>;

export function isRideOpen(ride: BikeRideRow): boolean {
  return OPEN_STATUSES.includes(ride.status);
}

export function selectRides(database: Database) {
  return database.selectFrom('bikeRides').selectAll();
}

export function selectOpenRides(database: Database) {
  return selectRides(database).where('status', 'in', OPEN_STATUSES);
}

function selectUserRides(database: Database, userId: string) {
  return selectRides(database).where('userId', '=', userId);
}

/** For jobs. The ride is missing when its rider has been erased. */
export function findRide(database: Database, rideId: string): OptionalRide {
  return selectRides(database).where('id', '=', rideId).executeTakeFirst();
}

export function getUserRide(
  database: Database,
  userId: string,
  rideId: string
): Promise<BikeRideRow> {
  return selectUserRides(database, userId)
    .where('id', '=', rideId)
    .executeTakeFirstOrThrow(
      () => new NotFoundError('not_found', `Ride ${rideId} not found`)
    );
}

/** Finds the rider's unlocking or riding ride. */
export function findOpenRide(database: Database, userId: string): OptionalRide {
  return selectOpenRides(database)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** Finds an ended ride whose charge failed and that has not been paid since. */
export function findUnpaidRide(
  database: Database,
  userId: string
): OptionalRide {
  return selectUserRides(database, userId)
    .where('paymentStatus', '=', 'unpaid')
    .executeTakeFirst();
}

/** The open ride counts as the latest, whatever the replicas' clocks said. */
export async function findLatestRide(
  database: Database,
  userId: string
): OptionalRide {
  const openRide = await findOpenRide(database, userId);
  if (openRide) return openRide;
  return selectUserRides(database, userId)
    .orderBy('requestedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function listRides(database: Database, userId: string, cursor?: Cursor) {
  return fetchPage(selectUserRides(database, userId), {
    cursor,
    timeColumn: 'requestedAt',
    idColumn: 'id',
    getTime: ride => ride.requestedAt,
  });
}

export function updateRide(
  database: Database,
  rideId: string,
  changes: BikeRideChanges
): Promise<BikeRideRow> {
  return database
    .updateTable('bikeRides')
    .set(changes)
    .where('id', '=', rideId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
