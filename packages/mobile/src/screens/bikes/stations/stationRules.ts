import type { Position } from '../../../device/LocationService';
import type { MapPoint } from '../../../device/MapView';
import { calculateDistanceMetres } from '../../../helpers/distance';
import { getEpochMs, MINUTE_MS } from '../../../helpers/time';
import type { BikeStation } from '../../../services/generated';

const MAX_DATA_AGE_MS = 5 * MINUTE_MS;
const STATION_RADIUS_METRES = 75;
const MAX_POSITION_ERROR_METRES = 150;

interface StationDistance {
  station: BikeStation;
  distanceMetres: number;
}

export function hasBikes(station: BikeStation): boolean {
  return station.isRenting && station.bikesAvailable > 0;
}

export function hasFreeDocks(station: BikeStation): boolean {
  return station.isReturning && station.docksAvailable > 0;
}

export function isOutdated(
  { lastReported }: BikeStation,
  nowMs: number
): boolean {
  return !lastReported || nowMs - getEpochMs(lastReported) > MAX_DATA_AGE_MS;
}

export function sortByDistance(
  stations: BikeStation[],
  origin: MapPoint
): StationDistance[] {
  return stations
    .map(station => ({
      station,
      distanceMetres: calculateDistanceMetres(origin, station),
    }))
    .sort((left, right) => left.distanceMetres - right.distanceMetres);
}

export function sortByName(stations: BikeStation[]): BikeStation[] {
  const collator = new Intl.Collator('ro');
  return [...stations].sort((left, right) =>
    collator.compare(left.name, right.name)
  );
}

export function listNearestDocks(
  stations: BikeStation[],
  origin: MapPoint
): StationDistance[] {
  return sortByDistance(stations.filter(hasFreeDocks), origin);
}

/** False for a fix that cannot tell neighbouring stations apart. */
export function isPositionPrecise(position: Position): boolean {
  return position.accuracyMetres <= MAX_POSITION_ERROR_METRES;
}

/**
 * Returns the stations where a rider at `position` may end a ride, or all that
 * take returns. A full one counts: the rider's bike may fill its last dock.
 */
export function listReturnStations(
  stations: BikeStation[],
  position: Position | null
): BikeStation[] {
  const returnStations = stations.filter(station => station.isReturning);
  if (!position) return sortByName(returnStations);

  const radiusMetres = STATION_RADIUS_METRES + position.accuracyMetres;
  return sortByDistance(returnStations, position)
    .filter(item => item.distanceMetres <= radiusMetres)
    .map(item => item.station);
}
