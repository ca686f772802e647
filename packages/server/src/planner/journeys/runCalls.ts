import type { TripRun } from '../raptor/Network.js';
import { StopTimeStatus } from '../timetable/RealtimeSnapshot.js';
import type { Timetable } from '../timetable/Timetable.js';

/** A run's call at one stop, in network time and with live data applied. */
export interface RunCall {
  position: number;
  stopTimeIndex: number;
  stop: number;
  arrival: number;
  departure: number;
  canBoard: boolean;
  canAlight: boolean;
  isLive: boolean;
}

export function listRunCalls(
  { trips, stopTimes }: Timetable,
  run: TripRun
): RunCall[] {
  const calls = [];
  for (let position = 0; position < run.arrivalSeconds.length; position++) {
    const stopTimeIndex = trips.stopTimeOffsets[run.tripIndex]! + position;
    const status = run.update?.statuses[position];
    const isServed = status !== StopTimeStatus.Skipped;
    calls.push({
      position,
      stopTimeIndex,
      stop: stopTimes.stopIndexes[stopTimeIndex]!,
      arrival: run.offsetSeconds + run.arrivalSeconds[position]!,
      departure: run.offsetSeconds + run.departureSeconds[position]!,
      canBoard: isServed && stopTimes.canBoard[stopTimeIndex] === 1,
      canAlight: isServed && stopTimes.canAlight[stopTimeIndex] === 1,
      isLive: status === StopTimeStatus.Live,
    });
  }
  return calls;
}
