import type { Generated, Selectable } from 'kysely';

interface FavouriteStopTable {
  id: Generated<string>;
  userId: string;
  stopId: string;
  /** Still names the stop after it has left the timetable. */
  name: string;
  position: Generated<number>;
}

export type FavouriteStopRow = Selectable<FavouriteStopTable>;

export interface TransitTables {
  favouriteStops: FavouriteStopTable;
}
