// Runs the production router, and reports its paths as door-to-door times.
import {
  MAX_RIDE_COUNT,
  type StopLink,
  type TransitPath,
  type TransitQuery,
} from '../../src/planner/raptor/TransitQuery.js';
import { TransitRouter } from '../../src/planner/raptor/TransitRouter.js';
import type { RoutingProblem } from './bruteForceRouter.js';

interface PathSummary {
  departure: number;
  arrival: number;
  rideCount: number;
}

function getLinkSeconds(links: StopLink[], stop?: number): number {
  return Number(links.find(link => link.stop === stop)?.seconds);
}

/** Throws unless each ride is boarded after a permitted transfer from the one before. */
function assertConnected({ transfers }: RoutingProblem, path: TransitPath) {
  path.forEach((ride, index) => {
    const previous = path[index - 1];
    const isConnected =
      !previous ||
      transfers.some(
        ({ fromStop, toStop, seconds }) =>
          fromStop === previous.alightStop &&
          toStop === ride.boardStop &&
          previous.alightTime + seconds <= ride.boardTime
      );
    if (!isConnected)
      throw new Error(
        `No transfer reaches ride ${index} at stop ${ride.boardStop}`
      );
  });
}

function summarizePath(query: TransitQuery, path: TransitPath): PathSummary {
  const [first] = path;
  const last = path.at(-1);
  return {
    departure:
      Number(first?.boardTime) -
      getLinkSeconds(query.accessLinks, first?.boardStop),
    arrival:
      Number(last?.alightTime) +
      getLinkSeconds(query.egressLinks, last?.alightStop),
    rideCount: path.length,
  };
}

export function createRaptorSearch(problem: RoutingProblem) {
  const { timetable, transfers, snapshot, serviceDay } = problem;
  const router = new TransitRouter(timetable, transfers);
  router.setSnapshot(snapshot);

  return (query: TransitQuery, { arriveBy = false } = {}): PathSummary[] => {
    const paths = router.findPaths({ serviceDay, arriveBy }, query);
    for (const path of paths) assertConnected(problem, path);
    return paths.map(path => summarizePath(query, path));
  };
}

/** Returns the earliest arrival with at most 1, 2, … rides. */
export function listEarliestArrivals(paths: PathSummary[]): number[] {
  return Array.from({ length: MAX_RIDE_COUNT }, (_value, index) =>
    Math.min(
      ...paths
        .filter(path => path.rideCount <= index + 1)
        .map(path => path.arrival)
    )
  );
}
