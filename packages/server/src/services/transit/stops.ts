import type { Config } from '../../config/config.js';
import { NotFoundError } from '../../errors/ApiError.js';
import type { StopEntry } from '../../planner/departures/stopDirectory.js';
import {
  calculateDistanceMetres,
  type Coordinates,
} from '../../planner/geometry/distance.js';
import { shortenQuery } from '../../planner/places/shortenQuery.js';
import type { TextMatch } from '../../planner/search/textIndex.js';
import {
  requireTimetable,
  type IndexedTimetable,
  type TimetableStore,
} from './timetableStore.js';

const NEARBY_RADIUS_METRES = 2000;
const MAX_RESULT_COUNT = 20;
/** The share of the gap to a perfect score that the busiest match gains. */
const MAX_BUSY_STOP_BOOST = 0.6;

interface StopContext {
  config: Config;
  timetableStore: TimetableStore;
}

export function getStop(store: TimetableStore, stopId: string): StopEntry {
  const stop =
    requireTimetable(store).stopDirectory.entriesByStopId.get(stopId);
  if (!stop) {
    throw new NotFoundError(
      'stop_not_found',
      `stopId ${stopId} is not in the timetable`
    );
  }
  return stop;
}

function findNearbyStops(indexed: IndexedTimetable, position: Coordinates) {
  return indexed.stopPointIndex
    .findNearbyPoints(position, NEARBY_RADIUS_METRES)
    .map(stop => ({ stop, metres: calculateDistanceMetres(position, stop) }))
    .filter(({ metres }) => metres <= NEARBY_RADIUS_METRES)
    .sort((left, right) => left.metres - right.metres)
    .map(({ stop }) => stop);
}

/** A name counts as its busiest stop, so that both sides of a street rank together. */
function countDeparturesByName(stops: StopEntry[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { name, departureCount } of stops) {
    counts.set(name, Math.max(counts.get(name) ?? 0, departureCount));
  }
  return counts;
}

/** Raises the scores of busy stops, but never to that of an exact name. */
function boostBusyStops(matches: TextMatch<StopEntry>[]) {
  const counts = countDeparturesByName(matches.map(({ item }) => item));
  const maxCount = Math.max(...counts.values());
  return matches.map(({ item, score }) => {
    const boost =
      (MAX_BUSY_STOP_BOOST * (counts.get(item.name) ?? 0)) / maxCount;
    return { item, score: score + (1 - score) * boost };
  });
}

/** Matches `query` as typed, or else without words such as the city's name. */
function matchStops(context: StopContext, query: string) {
  const { stopTextIndex } = requireTimetable(context.timetableStore);
  const matches = stopTextIndex.searchItems(query);
  if (matches.length > 0) return matches;

  const shortQuery = shortenQuery(query, context.config.CITY_NAME);
  return shortQuery ? stopTextIndex.searchItems(shortQuery) : [];
}

/** Among equal matches the nearest comes first, or the busiest without a position. */
function searchStops(
  context: StopContext,
  query: string,
  position?: Coordinates
) {
  const getRank = (stop: StopEntry) =>
    position ? calculateDistanceMetres(position, stop) : -stop.departureCount;
  return boostBusyStops(matchStops(context, query))
    .sort(
      (left, right) =>
        right.score - left.score || getRank(left.item) - getRank(right.item)
    )
    .map(({ item }) => item);
}

/** Returns the stops that match `query`, or without one the stops near `position`. */
export function listStops(
  context: StopContext,
  query = '',
  position?: Coordinates
): StopEntry[] {
  const stops =
    position && !query
      ? findNearbyStops(requireTimetable(context.timetableStore), position)
      : searchStops(context, query, position);
  return stops.slice(0, MAX_RESULT_COUNT);
}
