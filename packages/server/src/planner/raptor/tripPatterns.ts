import { getOrCompute } from '../getOrCompute.js';
import type { Timetable } from '../timetable/Timetable.js';
import type { StopPattern } from './Network.js';

interface ScheduledTrip {
  tripIndex: number;
  serviceIndex: number;
  arrivalSeconds: Int32Array;
  departureSeconds: Int32Array;
}

export interface TripPattern extends StopPattern {
  trips: ScheduledTrip[];
}

/** Groups the trips that have the same stops and the same pickup and drop-off rules. */
export function groupTripsByPattern({
  trips,
  stopTimes,
}: Timetable): TripPattern[] {
  const patterns = new Map<string, TripPattern>();
  trips.serviceIndexes.forEach((serviceIndex, tripIndex) => {
    const start = trips.stopTimeOffsets[tripIndex];
    const end = trips.stopTimeOffsets[tripIndex + 1];
    const stops = stopTimes.stopIndexes.subarray(start, end);
    const canBoard = stopTimes.canBoard.subarray(start, end);
    const canAlight = stopTimes.canAlight.subarray(start, end);

    const key = `${stops.join()} ${canBoard.join('')} ${canAlight.join('')}`;
    const pattern = getOrCompute(patterns, key, () => ({
      stops,
      canBoard,
      canAlight,
      trips: [],
    }));
    pattern.trips.push({
      tripIndex,
      serviceIndex,
      arrivalSeconds: stopTimes.arrivalSeconds.subarray(start, end),
      departureSeconds: stopTimes.departureSeconds.subarray(start, end),
    });
  });
  return [...patterns.values()];
}
