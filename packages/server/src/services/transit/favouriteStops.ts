// Favourites refer to stops by their GTFS id, so an import leaves them untouched.
import type { Database } from '../../db/database.js';
import type { FavouriteStopRow } from '../../db/tables/transit.js';
import { ConflictError } from '../../errors/ApiError.js';
import type { ServiceContext } from '../context.js';
import { lockActiveUser } from '../users/userLocks.js';
import { getStop } from './stops.js';
import type { TimetableStore } from './timetableStore.js';

const MAX_FAVOURITE_COUNT = 30;

export function listFavouriteStops(
  database: Database,
  userId: string
): Promise<FavouriteStopRow[]> {
  return database
    .selectFrom('favouriteStops')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();
}

/** Adding a stop that is already a favourite returns the existing row. */
export async function addFavouriteStop(
  context: ServiceContext & { timetableStore: TimetableStore },
  userId: string,
  stopId: string
): Promise<FavouriteStopRow> {
  const stop = getStop(context.timetableStore, stopId);
  return context.database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, userId);
    const favourites = await listFavouriteStops(transaction, userId);
    const existing = favourites.find(item => item.stopId === stop.id);
    if (existing) return existing;
    if (favourites.length >= MAX_FAVOURITE_COUNT) {
      throw new ConflictError(
        'favourite_limit_reached',
        `An account holds at most ${MAX_FAVOURITE_COUNT} favourite stops`
      );
    }
    return transaction
      .insertInto('favouriteStops')
      .values({ userId, stopId: stop.id, name: stop.name })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function removeFavouriteStop(
  database: Database,
  userId: string,
  stopId: string
): Promise<void> {
  await database
    .deleteFrom('favouriteStops')
    .where('userId', '=', userId)
    .where('stopId', '=', stopId)
    .execute();
}
