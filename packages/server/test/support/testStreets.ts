// Builds small street maps on a grid of metres.
import type { BikeStation } from '../../src/integrations/bikes/BikeStation.js';
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../../src/planner/geometry/distance.js';
import {
  createOsmData,
  type OsmData,
  type OsmTags,
} from '../../src/planner/osm/osmData.js';

const GRID_ORIGIN = { lat: 45.65, lon: 25.6 };

export type GridPoint = [eastMetres: number, northMetres: number];

export interface TestWay {
  /** Ways join where they share a point. */
  points: GridPoint[];
  /** `highway` is `residential` unless given. */
  tags?: OsmTags;
}

export function getGridPosition([
  eastMetres,
  northMetres,
]: GridPoint): Coordinates {
  const lonScale = Math.cos(GRID_ORIGIN.lat * RADIANS_PER_DEGREE);
  return {
    lat: GRID_ORIGIN.lat + northMetres / METRES_PER_DEGREE,
    lon: GRID_ORIGIN.lon + eastMetres / METRES_PER_DEGREE / lonScale,
  };
}

/** Reads grid points such as `0,0 400,0`. */
export function createWay(pointList: string, tags?: OsmTags): TestWay {
  const points = pointList.split(' ').map((point): GridPoint => {
    const [east, north] = point.split(',');
    return [Number(east), Number(north)];
  });
  return { points, tags };
}

export function createTestOsm(ways: TestWay[]): OsmData {
  const osm = createOsmData();
  const nodeIdsByPoint = new Map<string, number>();

  function addNode(point: GridPoint): number {
    const id = nodeIdsByPoint.get(point.join()) ?? nodeIdsByPoint.size + 1;
    nodeIdsByPoint.set(point.join(), id);
    osm.nodes.set(id, { id, ...getGridPosition(point), tags: {} });
    return id;
  }

  ways.forEach(({ points, tags }, id) => {
    osm.ways.set(id, {
      id,
      nodeIds: points.map(addNode),
      tags: { highway: 'residential', ...tags },
    });
  });
  return osm;
}

/** Returns a renting station with 7 bikes and 5 free docks. */
export function createStation(
  stationId: string,
  { lat, lon }: Coordinates,
  overrides: Partial<BikeStation> = {}
): BikeStation {
  return {
    stationId,
    name: stationId,
    lat,
    lon,
    capacity: 12,
    bikesAvailable: 7,
    docksAvailable: 5,
    isRenting: true,
    isReturning: true,
    lastReported: null,
    ...overrides,
  };
}
