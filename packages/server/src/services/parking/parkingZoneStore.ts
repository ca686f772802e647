import { createTextIndex } from '../../planner/search/textIndex.js';
import {
  createDatasetStore,
  type DatasetStore,
} from '../city/createDatasetStore.js';
import type { ServiceContext } from '../context.js';
import {
  normalizeZoneCode,
  PARKING_ZONES_DATASET,
  type ParkingZone,
} from './ParkingZone.js';
import { createZoneDetector } from './zoneDetector.js';

function buildZoneIndex(zones: ParkingZone[]) {
  const collator = new Intl.Collator('en', { numeric: true });
  const sortedEntries = zones
    .map(zone => [normalizeZoneCode(zone.code), zone] as const)
    .sort(([leftCode], [rightCode]) => collator.compare(leftCode, rightCode));
  return {
    zonesByCode: new Map(sortedEntries),
    nameIndex: createTextIndex(zones, ({ name }) => ({ name })),
    detectZone: createZoneDetector(zones),
  };
}

export type ZoneIndex = ReturnType<typeof buildZoneIndex>;
export type ParkingZoneStore = DatasetStore<ZoneIndex>;

export function createParkingZoneStore(
  context: ServiceContext
): ParkingZoneStore {
  return createDatasetStore(context, PARKING_ZONES_DATASET, buildZoneIndex);
}
