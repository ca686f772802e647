// Stops as riders know them: the platforms of one station are one entry.
import type { Coordinates } from '../geometry/distance.js';
import { NO_INDEX, type Timetable } from '../timetable/Timetable.js';
import { describeStop, type StopDescription } from './describeStop.js';

export interface StopEntry extends Coordinates, StopDescription {
  id: string;
  name: string;
  departureCount: number;
  /** The stop times at which riders can board, by departure time. */
  stopTimeIndexes: Int32Array;
}

export interface StopDirectory {
  /** The entries that have departures. */
  entries: StopEntry[];
  /** Has every stop id; a platform's id gives its station's entry. */
  entriesByStopId: Map<string, StopEntry>;
  tripIndexesByStopTime: Int32Array;
}

function mapStopTimesToTrips({ trips, stopTimes }: Timetable): Int32Array {
  const tripIndexes = new Int32Array(stopTimes.stopIndexes.length);
  const offsets = trips.stopTimeOffsets;
  for (const tripIndex of trips.ids.keys()) {
    tripIndexes.fill(tripIndex, offsets[tripIndex], offsets[tripIndex + 1]);
  }
  return tripIndexes;
}

function groupDepartures({ stopTimes }: Timetable, entryIndexes: number[]) {
  const { stopIndexes, canBoard, departureSeconds } = stopTimes;
  const groups = entryIndexes.map((): number[] => []);
  stopIndexes.forEach((stopIndex, stopTimeIndex) => {
    if (canBoard[stopTimeIndex]) {
      groups[entryIndexes[stopIndex]!]!.push(stopTimeIndex);
    }
  });
  return groups.map(group =>
    Int32Array.from(group).sort(
      (left, right) => departureSeconds[left]! - departureSeconds[right]!
    )
  );
}

export function createStopDirectory(timetable: Timetable): StopDirectory {
  const { stops } = timetable;
  const tripIndexesByStopTime = mapStopTimesToTrips(timetable);
  const entryIndexes = stops.map(({ parentIndex }, stopIndex) =>
    parentIndex === NO_INDEX ? stopIndex : parentIndex
  );
  const entries = groupDepartures(timetable, entryIndexes).map(
    (stopTimeIndexes, stopIndex): StopEntry => {
      const { id, name, lat, lon } = stops[stopIndex]!;
      return {
        id,
        name,
        lat,
        lon,
        departureCount: stopTimeIndexes.length,
        stopTimeIndexes,
        ...describeStop(timetable, tripIndexesByStopTime, stopTimeIndexes),
      };
    }
  );
  return {
    entries: entries.filter(entry => entry.departureCount > 0),
    entriesByStopId: new Map(
      stops.map((stop, index) => [stop.id, entries[entryIndexes[index]!]!])
    ),
    tripIndexesByStopTime,
  };
}
