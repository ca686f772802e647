// The reference for RAPTOR's answers. It shares no routing code with it: for
// each number of rides it tries every trip at every stop, with no pruning.
import type { StopTransfer } from '../../src/planner/raptor/Network.js';
import {
  HORIZON_SECONDS,
  MAX_RIDE_COUNT,
  type TransitQuery,
} from '../../src/planner/raptor/TransitQuery.js';
import {
  getTripRunKey,
  StopTimeStatus,
  type RealtimeSnapshot,
} from '../../src/planner/timetable/RealtimeSnapshot.js';
import {
  getServiceDayStartMs,
  isServiceActive,
} from '../../src/planner/timetable/serviceDays.js';
import type { Timetable } from '../../src/planner/timetable/Timetable.js';

export interface RoutingProblem {
  timetable: Timetable;
  transfers: StopTransfer[];
  snapshot: RealtimeSnapshot;
  serviceDay: number;
}

function readCalls(problem: RoutingProblem, tripIndex: number, day: number) {
  const { trips, stopTimes, services, timeZone } = problem.timetable;
  const service = services[Number(trips.serviceIndexes[tripIndex])];
  const update = problem.snapshot.tripUpdates.get(
    getTripRunKey(tripIndex, day)
  );
  if (!service || !isServiceActive(service, day) || update?.isCancelled)
    return [];

  const offsetMs =
    getServiceDayStartMs(timeZone, day) -
    getServiceDayStartMs(timeZone, problem.serviceDay);
  const shiftTime = (seconds?: number) => Number(seconds) + offsetMs / 1000;
  const [start = 0, end] = trips.stopTimeOffsets.subarray(tripIndex);
  return [...stopTimes.stopIndexes.subarray(start, end)]
    .map((stop, position) => ({
      stop,
      arrival: shiftTime(
        update?.arrivalSeconds[position] ??
          stopTimes.arrivalSeconds[start + position]
      ),
      departure: shiftTime(
        update?.departureSeconds[position] ??
          stopTimes.departureSeconds[start + position]
      ),
      canBoard: stopTimes.canBoard[start + position] === 1,
      canAlight: stopTimes.canAlight[start + position] === 1,
    }))
    .filter(
      (_call, position) => update?.statuses[position] !== StopTimeStatus.Skipped
    );
}

/** Maps a stop to the earliest time there. */
type StopTimes = Map<number, number>;

function getTime(times: StopTimes, stop: number): number {
  return times.get(stop) ?? Infinity;
}

function lowerTime(times: StopTimes, stop: number, time: number): void {
  if (time < getTime(times, stop)) times.set(stop, time);
}

function rideEveryTrip(
  runs: ReturnType<typeof readCalls>[],
  boardTimes: StopTimes
): StopTimes {
  const alightTimes: StopTimes = new Map();
  for (const calls of runs) {
    let isAboard = false;
    for (const { stop, arrival, departure, canBoard, canAlight } of calls) {
      if (isAboard && canAlight) lowerTime(alightTimes, stop, arrival);
      isAboard ||= canBoard && getTime(boardTimes, stop) <= departure;
    }
  }
  return alightTimes;
}

/**
 * Returns a search for the earliest arrival with at most 1, 2, … rides. An
 * arrival beyond the horizon is Infinity.
 */
export function createBruteForceSearch(problem: RoutingProblem) {
  const { timetable, transfers, serviceDay } = problem;
  const runs = [serviceDay - 1, serviceDay, serviceDay + 1].flatMap(day =>
    timetable.trips.ids.map((_id, trip) => readCalls(problem, trip, day))
  );

  return ({ accessLinks, egressLinks, time }: TransitQuery): number[] => {
    const boardTimes = new Map(
      accessLinks.map(link => [link.stop, time + link.seconds])
    );
    return Array.from({ length: MAX_RIDE_COUNT }, () => {
      const alightTimes = rideEveryTrip(runs, boardTimes);
      for (const { fromStop, toStop, seconds } of transfers) {
        lowerTime(boardTimes, toStop, getTime(alightTimes, fromStop) + seconds);
      }
      const arrival = Math.min(
        ...egressLinks.map(
          link => getTime(alightTimes, link.stop) + link.seconds
        )
      );
      return arrival < time + HORIZON_SECONDS ? arrival : Infinity;
    });
  };
}
