// Turns a frequency-based trip into one ordinary trip per run.
import { getOrCompute } from '../../planner/getOrCompute.js';
import type { TripInput } from '../../planner/timetable/buildTimetable.js';
import type { FeedReader } from './feedReader.js';

/** Returns the departure seconds of every run, for each trip in frequencies.txt. */
export async function readFrequencies(
  reader: FeedReader,
  trips: Map<string, TripInput>
): Promise<Map<TripInput, number[]>> {
  const startsByTrip = new Map<TripInput, number[]>();
  await reader.readOptionalRows('frequencies.txt', row => {
    const trip = row.readReference('trip_id', trips, 'trips.txt');
    const startSeconds = row.readSeconds('start_time');
    const endSeconds = row.readSeconds('end_time');
    const headwaySeconds = row.readInteger('headway_secs');
    if (headwaySeconds === 0) row.rejectValue('headway_secs', 'at least 1');
    if (endSeconds < startSeconds) {
      row.rejectValue('end_time', 'start_time or later');
    }

    const starts = getOrCompute(startsByTrip, trip, () => []);
    for (let time = startSeconds; time < endSeconds; time += headwaySeconds) {
      starts.push(time);
    }
  });
  return startsByTrip;
}

/** Returns a copy of `trip` that leaves its first stop at `startSeconds`. */
export function shiftTrip(trip: TripInput, startSeconds: number): TripInput {
  const offset = startSeconds - (trip.stopTimes[0]?.departureSeconds ?? 0);
  return {
    ...trip,
    stopTimes: trip.stopTimes.map(stopTime => ({
      ...stopTime,
      arrivalSeconds: stopTime.arrivalSeconds + offset,
      departureSeconds: stopTime.departureSeconds + offset,
    })),
  };
}
