import { NotFoundError, UnavailableError } from '../../errors/ApiError.js';
import type { BikeStation } from '../../integrations/bikes/BikeStation.js';
import type { BikeStationStore } from './bikeStationStore.js';

function assertStationsLoaded(store: BikeStationStore): void {
  if (!store.isLoaded()) {
    throw new UnavailableError(
      'bike_stations_unavailable',
      'No poll of the GBFS feed has succeeded yet'
    );
  }
}

export function listStations(store: BikeStationStore): readonly BikeStation[] {
  assertStationsLoaded(store);
  return store.getStations();
}

export function getStation(
  store: BikeStationStore,
  stationId: string
): BikeStation {
  assertStationsLoaded(store);
  const station = store.findStation(stationId);
  if (station) return station;
  throw new NotFoundError('not_found', `Station ${stationId} not found`);
}
