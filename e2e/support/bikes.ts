import { expect } from '@playwright/test';
import type {
  BikeRide,
  BikeStation,
  BikeStationList,
} from '../../packages/mobile/src/services/generated';
import type { BikeBehaviour } from '../../packages/server/dev/bikes/fleet';
import { createApiClient } from './apiClient';
import type { Rider } from './riders';

function getStationList() {
  return createApiClient().get<BikeStationList>('/bikes/stations');
}

/** Returns the most central simulated station that satisfies `predicate`. */
export async function findStation(
  predicate = (station: BikeStation) => station.bikesAvailable > 0
): Promise<BikeStation> {
  // A server that has just started has yet to read the simulator's feed.
  await expect(getStationList).toPass();
  const station = (await getStationList()).items.find(predicate);
  if (!station) throw new Error('No simulated station satisfies the predicate');
  return station;
}

/** Adds a bike for one test, so that its behaviour affects no other. */
export async function addBike(
  { stationId }: BikeStation,
  behaviour: BikeBehaviour
): Promise<string> {
  const bike = await createApiClient().post<{ bikeId: string }>(
    '/dev/bikes/fleet',
    { stationId, behaviour }
  );
  return bike.bikeId;
}

export async function startRide(
  rider: Rider,
  station: BikeStation,
  behaviour: BikeBehaviour
) {
  return rider.api.post<BikeRide>('/bikes/rides', {
    bikeId: await addBike(station, behaviour),
    stationId: station.stationId,
    expectedTariff: (await getStationList()).tariff,
  });
}

/** Returns the launch options that open `station` with the phone 50 m from it. */
export function getStationLaunchOptions({ stationId, lat, lon }: BikeStation) {
  return {
    link: `drumo://bikes?stationId=${stationId}`,
    coordinates: { lat: lat - 0.00045, lon },
  };
}
