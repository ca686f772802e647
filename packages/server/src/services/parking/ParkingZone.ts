import type { ParkingTariff } from '../../db/tables/parking.js';
import type { Ring } from '../../planner/geometry/polygon.js';
import type { DatasetType } from '../city/datasets.js';

export interface ParkingZone extends ParkingTariff {
  code: string;
  name: string;
  polygon: { type: 'MultiPolygon'; coordinates: Ring[][] };
}

export const PARKING_ZONES_DATASET: DatasetType<ParkingZone[]> = {
  name: 'parkingZones',
  formatVersion: 1,
};

/** Returns the key under which `a1`, `A 1` and `A-1` are the same code. */
export function normalizeZoneCode(code: string): string {
  return code.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
}
