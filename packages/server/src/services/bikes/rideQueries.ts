import type { Database } from '../../db/database.js';
import type { BikeRideChanges, BikeRideRow } from '../../db/tables/bike.js';
import { NotFoundError } from '../../errors/ApiError.js';

const PAGE_SIZE = 20;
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
  return selectRides(database)
    .where('userId', '=', userId)
    .orderBy('sequenceNumber', 'desc');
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

export function findLatestRide(
  database: Database,
  userId: string
): OptionalRide {
  return selectUserRides(database, userId).limit(1).executeTakeFirst();
}

/** Lists rides newest first. A cursor is the id of the previous page's last ride. */
export async function listRides(
  database: Database,
  userId: string,
  cursor?: string
) {
  let query = selectUserRides(database, userId).limit(PAGE_SIZE + 1);
  if (cursor) {
    const { sequenceNumber } = await getUserRide(database, userId, cursor);
    query = query.where('sequenceNumber', '<', sequenceNumber);
  }
  const rides = await query.execute();
  const items = rides.slice(0, PAGE_SIZE);
  const nextCursor = rides.length > PAGE_SIZE ? items.at(-1)?.id : undefined;
  return { items, nextCursor };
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
