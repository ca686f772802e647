// Measures and traces walks and bike rides: along the streets where both ends
// are near one, and by a straight-line estimate otherwise.
import {
  calculateDistanceMetres,
  type Coordinates,
} from '../geometry/distance.js';
import type { PointIndex } from '../geometry/PointIndex.js';
import { buildSteps } from './buildSteps.js';
import { EdgeIndex, type Snap } from './EdgeIndex.js';
import { buildPathSections } from './pathSections.js';
import {
  isEdgeOpen,
  type StreetGraph,
  type StreetMode,
} from './StreetGraph.js';
import { StreetSearch } from './StreetSearch.js';
import type { StreetStep } from './StreetStep.js';
import { MAX_SPEEDS } from './wayRules.js';

/** The usual ratio of street distance to straight-line distance. */
const DETOUR_FACTOR = 1.3;
/** Points this close are one position, with no way to the street and back between them. */
const SAME_POSITION_METRES = 5;
/** How far a bike is walked out of a pedestrian zone or a park. */
const MAX_DISMOUNTED_METRES = 400;

export interface StreetPoint extends Coordinates {
  snaps: Record<StreetMode, Snap | undefined>;
}

/** Whole seconds and metres. */
export interface Travel {
  seconds: number;
  metres: number;
}

export interface Reach<Target> extends Travel {
  target: Target;
}

interface ReachOptions {
  mode: StreetMode;
  maxSeconds: number;
  /** Measures from each target to the source. */
  isReversed?: boolean;
}

interface StreetPath {
  points: Coordinates[];
  steps: StreetStep[];
  isEstimated: boolean;
}

function estimateTravel(mode: StreetMode, from: Coordinates, to: Coordinates) {
  const metres = calculateDistanceMetres(from, to) * DETOUR_FACTOR;
  return {
    seconds: Math.round(metres / MAX_SPEEDS[mode]),
    metres: Math.round(metres),
  };
}

function indexGraph(graph: StreetGraph) {
  return {
    graph,
    edgeIndex: new EdgeIndex(graph),
    searches: {
      walk: new StreetSearch(graph, 'walk'),
      bike: new StreetSearch(graph, 'bike'),
    },
  };
}

export class StreetRouter {
  private readonly streets?: ReturnType<typeof indexGraph>;

  /** Without a `graph`, every path is an estimate. */
  constructor(graph: StreetGraph | undefined) {
    this.streets = graph && indexGraph(graph);
  }

  /** Attaches `point` to the nearest edge that each mode may use. */
  snapPoint(point: Coordinates, maxGapMetres: number): StreetPoint {
    const { streets } = this;
    const findSnap = (mode: StreetMode, radiusMetres: number) =>
      streets?.edgeIndex.snapPoint(point, radiusMetres, edge =>
        isEdgeOpen(streets.graph, mode, edge)
      );
    const walk = findSnap('walk', maxGapMetres);
    let bike = findSnap('bike', maxGapMetres);
    if (walk && !bike) bike = findSnap('bike', MAX_DISMOUNTED_METRES);
    return { lat: point.lat, lon: point.lon, snaps: { walk, bike } };
  }

  /** Returns the `targets` that are at most `maxSeconds` from `source`. */
  findReachable<Target extends StreetPoint>(
    source: StreetPoint,
    targets: PointIndex<Target>,
    { mode, maxSeconds, isReversed }: ReachOptions
  ): Reach<Target>[] {
    const nearbyTargets = targets.findNearbyPoints(
      source,
      maxSeconds * MAX_SPEEDS[mode]
    );
    const snap = source.snaps[mode];
    if (snap && nearbyTargets.length > 0) {
      this.streets?.searches[mode].runSearch({
        source: snap,
        maxSeconds,
        isReversed,
      });
    }
    return nearbyTargets
      .map(target => {
        const { seconds, metres } = this.readTravel(mode, source, target);
        return { target, seconds, metres };
      })
      .filter(reach => reach.seconds <= maxSeconds);
  }

  /** Returns undefined if the walk takes longer than `maxSeconds`. */
  measureWalk(
    from: StreetPoint,
    to: StreetPoint,
    maxSeconds: number
  ): Travel | undefined {
    const source = from.snaps.walk;
    const goal = to.snaps.walk;
    if (source && goal) {
      this.streets?.searches.walk.runSearch({ source, goal, maxSeconds });
    }
    const travel = this.readTravel('walk', from, to);
    return travel.seconds <= maxSeconds ? travel : undefined;
  }

  tracePath(mode: StreetMode, from: StreetPoint, to: StreetPoint): StreetPath {
    const source = from.snaps[mode];
    const goal = to.snaps[mode];
    if (!this.streets || !source || !goal) {
      return { points: [from, to], steps: [], isEstimated: true };
    }
    const search = this.streets.searches[mode];
    search.runSearch({ source, goal, maxSeconds: Infinity });
    const arcs = search.listPathArcs(search.getPathEnd(goal));
    const sections = buildPathSections(this.streets.graph, arcs, source, goal);
    const streetPoints = sections.flatMap(({ points }) => points.slice(1));
    return {
      points: [from, source, ...streetPoints, to],
      steps: buildSteps(sections),
      isEstimated: false,
    };
  }

  /** Reads the mode's last search, which must have started at `from`. */
  private readTravel(
    mode: StreetMode,
    from: StreetPoint,
    to: StreetPoint
  ): Travel {
    if (calculateDistanceMetres(from, to) < SAME_POSITION_METRES) {
      return { seconds: 0, metres: 0 };
    }
    const source = from.snaps[mode];
    const target = to.snaps[mode];
    if (!this.streets || !source || !target) {
      return estimateTravel(mode, from, to);
    }
    const { seconds, metres } = this.streets.searches[mode].getPathEnd(target);
    // The gaps between the points and the streets are walked, with a bike too.
    const gapMetres = source.gapMetres + target.gapMetres;
    return {
      seconds: Math.round(seconds + gapMetres / MAX_SPEEDS.walk),
      metres: Math.round(metres + gapMetres),
    };
  }
}
