import { UnavailableError } from '../../errors/ApiError.js';
import { createStopDirectory } from '../../planner/departures/stopDirectory.js';
import { PointIndex } from '../../planner/geometry/PointIndex.js';
import { createTextIndex } from '../../planner/search/textIndex.js';
import { calculateServiceArea } from '../../planner/timetable/serviceArea.js';
import type { Timetable } from '../../planner/timetable/Timetable.js';
import {
  createDatasetStore,
  type DatasetStore,
} from '../city/createDatasetStore.js';
import type { DatasetType } from '../city/datasets.js';
import type { ServiceContext } from '../context.js';

export const TIMETABLE_DATASET: DatasetType<Timetable> = {
  name: 'timetable',
  formatVersion: 1,
};

/** Adds what a replica derives from a timetable when it loads one. */
export function indexTimetable(timetable: Timetable) {
  const stopDirectory = createStopDirectory(timetable);
  return {
    timetable,
    stopDirectory,
    stopPointIndex: new PointIndex(stopDirectory.entries),
    stopTextIndex: createTextIndex(stopDirectory.entries, ({ name }) => ({
      name,
    })),
    serviceArea: calculateServiceArea(timetable),
  };
}

export type IndexedTimetable = ReturnType<typeof indexTimetable>;
export type TimetableStore = DatasetStore<IndexedTimetable>;

export function createTimetableStore(context: ServiceContext): TimetableStore {
  return createDatasetStore(context, TIMETABLE_DATASET, indexTimetable);
}

export function requireTimetable(store: TimetableStore): IndexedTimetable {
  const value = store.getValue();
  if (!value) {
    throw new UnavailableError(
      'timetable_unavailable',
      'No timetable is imported; run import:gtfs'
    );
  }
  return value;
}
