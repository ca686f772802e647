// The transfers between stops: walks along the streets, amended by transfers.txt.
import type { PointIndex } from '../geometry/PointIndex.js';
import type { StopTransfer } from '../raptor/Network.js';
import type { StreetRouter, Travel } from '../streets/StreetRouter.js';
import { NO_INDEX, type Timetable } from '../timetable/Timetable.js';
import type { StopWaypoint } from './Waypoint.js';

export const MIN_TRANSFER_SECONDS = 120;
/** Added to the walk, so that a slightly late bus does not break the transfer. */
const WALK_MARGIN_SECONDS = 60;
const MAX_WALK_SECONDS = 7 * 60;

export interface Footpath extends StopTransfer {
  walk: Travel;
}

/** Returns a lookup of the feed's minimum transfer time: Infinity if it forbids the transfer. */
function createRuleLookup({ stops, transfers }: Timetable) {
  const rules = new Map<string, number>();
  for (const rule of transfers) {
    if (rule.fromRouteIndex !== NO_INDEX || rule.toRouteIndex !== NO_INDEX)
      continue;
    rules.set(
      `${rule.fromStopIndex} ${rule.toStopIndex}`,
      rule.type === 'forbidden' ? Infinity : (rule.minTransferSeconds ?? 0)
    );
  }
  return (fromStop: number, toStop: number) => {
    const fromStation = stops[fromStop]!.parentIndex;
    const toStation = stops[toStop]!.parentIndex;
    return (
      rules.get(`${fromStop} ${toStop}`) ??
      rules.get(`${fromStop} ${toStation}`) ??
      rules.get(`${fromStation} ${toStop}`) ??
      rules.get(`${fromStation} ${toStation}`) ??
      0
    );
  };
}

/** Returns the footpaths from each stop, indexed by stop. */
export function buildFootpaths(
  timetable: Timetable,
  streets: StreetRouter,
  servedStops: PointIndex<StopWaypoint>
): Footpath[][] {
  const getRuleSeconds = createRuleLookup(timetable);
  const footpaths: Footpath[][] = timetable.stops.map(() => []);
  for (const source of servedStops.points) {
    footpaths[source.stopIndex] = streets
      .findReachable(source, servedStops, {
        mode: 'walk',
        maxSeconds: MAX_WALK_SECONDS,
      })
      .map(({ target, seconds, metres }) => ({
        fromStop: source.stopIndex,
        toStop: target.stopIndex,
        walk: { seconds, metres },
        seconds: Math.max(
          MIN_TRANSFER_SECONDS,
          seconds + WALK_MARGIN_SECONDS,
          getRuleSeconds(source.stopIndex, target.stopIndex)
        ),
      }))
      .filter(footpath => footpath.seconds < Infinity);
  }
  return footpaths;
}
