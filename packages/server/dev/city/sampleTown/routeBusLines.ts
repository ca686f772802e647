// Lays each bus line along the main roads, in both directions.
import { LINE_PLANS, STOP_POINTS, type LinePlan } from './plan/busNetwork.js';
import {
  findNearestPoint,
  getLength,
  getPointKey,
  listSegments,
  offsetLine,
  type Point,
} from './planeGeometry.js';
import { isMainRoad, type Street } from './streetNetwork.js';

const KERB_OFFSET_METRES = 8;

export interface Platform {
  id: string;
  stopId: string;
  name: string;
  point: Point;
}

export interface LineDirection {
  line: LinePlan;
  directionId: number;
  shape: Point[];
  calls: { platform: Platform; distanceMetres: number }[];
}

type RoadGraph = Map<string, Point[]>;

function buildRoadGraph(roads: Street[]): RoadGraph {
  const graph: RoadGraph = new Map();
  function addEdge(from: Point, to: Point) {
    const key = getPointKey(from);
    graph.set(key, [...(graph.get(key) ?? []), to]);
  }
  for (const { from, to } of roads.flatMap(road => listSegments(road.points))) {
    addEdge(from, to);
    addEdge(to, from);
  }
  return graph;
}

/** Breadth-first search, since road segments are of about equal length. */
function findPath(graph: RoadGraph, from: Point, to: Point): Point[] {
  const paths = new Map<string, Point[]>([[getPointKey(from), []]]);
  for (const [key, path] of paths) {
    if (key === getPointKey(to)) return path;
    for (const next of graph.get(key) ?? []) {
      const nextKey = getPointKey(next);
      if (!paths.has(nextKey)) paths.set(nextKey, [...path, next]);
    }
  }
  throw new Error(`No main road leads from ${from.join()} to ${to.join()}`);
}

function locateStops(roads: Street[]) {
  const vertices = roads.flatMap(road => road.points);
  return Object.entries(STOP_POINTS).map(([name, point], index) => ({
    stopId: String(101 + index),
    name,
    vertex: findNearestPoint(vertices, point),
  }));
}

function listCalls(shape: Point[], stops: ReturnType<typeof locateStops>) {
  const vertexKeys = shape.map(getPointKey);
  const stopsByKey = new Map(
    stops.map(stop => [getPointKey(stop.vertex), stop])
  );
  return offsetLine(shape, -KERB_OFFSET_METRES).flatMap((point, index) => {
    const stop = stopsByKey.get(vertexKeys[index] ?? '');
    if (!stop) return [];
    const { stopId, name, vertex } = stop;
    const isNorthEastKerb = point[0] + point[1] > vertex[0] + vertex[1];
    const id = stopId + (isNorthEastKerb ? 'A' : 'B');
    return {
      platform: { id, stopId, name, point },
      distanceMetres: getLength(shape.slice(0, index + 1)),
    };
  });
}

export function routeBusLines(streets: Street[]): LineDirection[] {
  const roads = streets.filter(isMainRoad);
  const graph = buildRoadGraph(roads);
  const stops = locateStops(roads);

  return LINE_PLANS.flatMap(line => {
    const viaPoints = line.viaStops.flatMap(name =>
      stops.filter(stop => stop.name === name).map(stop => stop.vertex)
    );
    const outboundShape = [
      ...viaPoints.slice(0, 1),
      ...listSegments(viaPoints).flatMap(({ from, to }) =>
        findPath(graph, from, to)
      ),
    ];
    return [outboundShape, outboundShape.toReversed()].map(
      (shape, directionId) => ({
        line,
        directionId,
        shape,
        calls: listCalls(shape, stops),
      })
    );
  });
}
