// What tells a stop apart from its namesake across the street.
import type { Line, Route, Timetable } from '../timetable/Timetable.js';

const LINE_NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

export interface StopDescription {
  routes: Route[];
  /** One per name, in numeric order. */
  lines: Line[];
  /** Whether most departures start their trip here. */
  isTerminal: boolean;
  /** The usual next stop's name; null where vehicles leave in several directions. */
  towards: string | null;
}

function listLines(routes: Route[]): Line[] {
  const linesByName = new Map(routes.map(({ line }) => [line.name, line]));
  return [...linesByName.values()].sort((left, right) =>
    LINE_NAME_COLLATOR.compare(left.name, right.name)
  );
}

function findMostFrequent(values: Int32Array): number | undefined {
  const counts = new Map<number, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((left, right) => right[1] - left[1])[0]?.[0];
}

function findDirection(
  { stops, stopTimes: { stopIndexes } }: Timetable,
  departures: Int32Array,
  throughDepartures: Int32Array
): string | null {
  const platforms = new Set(departures.map(index => stopIndexes[index]!));
  const nextStopIndex = findMostFrequent(
    departures.map(index => stopIndexes[index + 1]!)
  );
  const isServedBothWays = throughDepartures.some(
    index => stopIndexes[index - 1] === nextStopIndex
  );
  if (platforms.size !== 1 || isServedBothWays) return null;
  const nextStop = stops[nextStopIndex!]!;
  return (stops[nextStop.parentIndex] ?? nextStop).name;
}

/** `departures` holds the indexes of the stop times at which riders board there. */
export function describeStop(
  timetable: Timetable,
  tripIndexesByStopTime: Int32Array,
  departures: Int32Array
): StopDescription {
  const { routeIndexes, stopTimeOffsets } = timetable.trips;
  const routes = Array.from(
    new Set(
      departures.map(index => routeIndexes[tripIndexesByStopTime[index]!]!)
    ),
    routeIndex => timetable.routes[routeIndex]!
  );
  const throughDepartures = departures.filter(
    index => index !== stopTimeOffsets[tripIndexesByStopTime[index]!]
  );
  const isTerminal = throughDepartures.length < departures.length / 2;
  return {
    routes,
    lines: listLines(routes),
    isTerminal,
    towards: isTerminal
      ? null
      : findDirection(timetable, departures, throughDepartures),
  };
}
