// RAPTOR assumes that the first trip to leave a stop is the first to arrive at
// every later one. An express or a delayed bus breaks that, so the runs of one
// pattern are split into as many routes as it takes to restore it.
import { StopTimeStatus } from '../timetable/RealtimeSnapshot.js';
import type { RaptorRoute, StopPattern, TripRun } from './Network.js';

function getFirstDeparture(run: TripRun): number {
  return run.offsetSeconds + run.departureSeconds[0]!;
}

function isOvertaking(run: TripRun, previous: TripRun): boolean {
  const shift = run.offsetSeconds - previous.offsetSeconds;
  for (let position = 0; position < run.arrivalSeconds.length; position++) {
    if (
      run.arrivalSeconds[position]! + shift <
        previous.arrivalSeconds[position]! ||
      run.departureSeconds[position]! + shift <
        previous.departureSeconds[position]!
    ) {
      return true;
    }
  }
  return false;
}

function splitOvertakingRuns(runs: TripRun[]): TripRun[][] {
  const sortedRuns = runs.toSorted(
    (left, right) => getFirstDeparture(left) - getFirstDeparture(right)
  );
  const groups: TripRun[][] = [];
  for (const run of sortedRuns) {
    const group = groups.find(other => !isOvertaking(run, other.at(-1)!));
    if (group) group.push(run);
    else groups.push([run]);
  }
  return groups;
}

function createRoute(pattern: StopPattern, trips: TripRun[]): RaptorRoute {
  const { stops, canBoard, canAlight } = pattern;
  const arrivals = new Int32Array(trips.length * stops.length);
  const departures = new Int32Array(arrivals.length);
  let index = 0;
  for (const { offsetSeconds, arrivalSeconds, departureSeconds } of trips) {
    for (let position = 0; position < stops.length; position++, index++) {
      arrivals[index] = offsetSeconds + arrivalSeconds[position]!;
      departures[index] = offsetSeconds + departureSeconds[position]!;
    }
  }
  const startTimes = new Int32Array(trips.map(getFirstDeparture));
  return {
    stops,
    canBoard,
    canAlight,
    trips,
    arrivals,
    departures,
    startTimes,
  };
}

function hasSkippedStop({ update }: TripRun): boolean {
  return update?.statuses.includes(StopTimeStatus.Skipped) ?? false;
}

function closeSkippedStops(pattern: StopPattern, run: TripRun): StopPattern {
  const closeIfSkipped = (isOpen: number, position: number) =>
    run.update?.statuses[position] === StopTimeStatus.Skipped ? 0 : isOpen;
  return {
    stops: pattern.stops,
    canBoard: pattern.canBoard.map(closeIfSkipped),
    canAlight: pattern.canAlight.map(closeIfSkipped),
  };
}

export function buildRoutes(
  pattern: StopPattern,
  runs: TripRun[]
): RaptorRoute[] {
  const regularRuns = runs.filter(run => !hasSkippedStop(run));
  return [
    ...splitOvertakingRuns(regularRuns).map(trips =>
      createRoute(pattern, trips)
    ),
    ...runs
      .filter(hasSkippedStop)
      .map(run => createRoute(closeSkippedStops(pattern, run), [run])),
  ];
}
