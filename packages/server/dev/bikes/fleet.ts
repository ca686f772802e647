// The simulated operator's stations and bikes.
import { NotFoundError } from '../../src/errors/ApiError.js';

const FIRST_BIKE_NUMBER = 1001;

export const BIKE_BEHAVIOURS = [
  'confirm',
  'refuse',
  'no_response',
  'confirm_late',
  'report_other_station',
] as const;

export type BikeBehaviour = (typeof BIKE_BEHAVIOURS)[number];

export interface StationDefinition {
  stationId: string;
  name: string;
  lat: number;
  lon: number;
  capacity: number;
  /** The number of bikes that the station starts with. */
  bikeCount: number;
  isOpen: boolean;
  reportAgeMinutes: number;
}

export interface Bike {
  bikeId: string;
  /** Null while the bike is out of its dock. */
  stationId: string | null;
  /** Overrides the operator's behaviour for this bike. */
  behaviour?: BikeBehaviour;
}

export function createFleet() {
  const stations: StationDefinition[] = [];
  const bikes: Bike[] = [];

  function addBike(stationId: string, behaviour?: BikeBehaviour): Bike {
    const bikeId = String(FIRST_BIKE_NUMBER + bikes.length);
    const bike = { bikeId, stationId, behaviour };
    bikes.push(bike);
    return bike;
  }

  function addStation(station: StationDefinition) {
    stations.push(station);
    for (let index = 0; index < station.bikeCount; index += 1) {
      addBike(station.stationId);
    }
  }

  function getStation(stationId: string): StationDefinition {
    const station = stations.find(item => item.stationId === stationId);
    if (station) return station;
    throw new NotFoundError('not_found', `Station ${stationId} not found`);
  }

  function getBike(bikeId: string): Bike {
    const bike = bikes.find(item => item.bikeId === bikeId);
    if (bike) return bike;
    throw new NotFoundError('not_found', `Bike ${bikeId} not found`);
  }

  function listBikes(stationId: string | null): Bike[] {
    return bikes.filter(bike => bike.stationId === stationId);
  }

  return {
    stations,
    bikes,
    addStation,
    addBike,
    getStation,
    getBike,
    listBikes,
  };
}

export type Fleet = ReturnType<typeof createFleet>;
