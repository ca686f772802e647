// Turns an OpenStreetMap extract into the GeoJSON that the preview's map draws.
import type { Feature, Geometry, Position } from 'geojson';
import type { Coordinates } from '../../src/planner/geometry/distance.js';
import {
  getMemberWays,
  getWayNodes,
  type OsmData,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
} from '../../src/planner/osm/osmData.js';
import { extractPlaces } from '../../src/planner/places/extractPlaces.js';
import { findAreaKind, findLineKind, getLabelKind } from './featureKinds.js';

const MIN_RING_LENGTH = 4;

export type MapFeature = Feature<Geometry, { kind: string; name?: string }>;

function toPosition({ lat, lon }: Coordinates): Position {
  return [Number(lon.toFixed(6)), Number(lat.toFixed(6))];
}

function createFeature(
  properties: MapFeature['properties'],
  geometry: Geometry
): MapFeature {
  return { type: 'Feature', properties, geometry };
}

/** Joins the ways of a multipolygon end to end. */
function joinRings(lines: OsmNode[][]): OsmNode[][] {
  const remainingLines = new Set(lines);
  const rings = [];
  for (const firstLine of remainingLines) {
    const ring: OsmNode[] = [];
    let line: OsmNode[] | undefined = firstLine;
    while (line) {
      remainingLines.delete(line);
      ring.push(...(line.at(-1) === ring.at(-1) ? line.toReversed() : line));
      const end = ring.at(-1);
      line = [...remainingLines].find(
        next => end !== ring[0] && (next[0] === end || next.at(-1) === end)
      );
    }
    if (ring.length >= MIN_RING_LENGTH) rings.push(ring);
  }
  return rings;
}

function convertRelation(osm: OsmData, relation: OsmRelation): MapFeature[] {
  const kind = findAreaKind(relation.tags);
  if (!kind || relation.tags.type !== 'multipolygon') return [];

  const listRings = (role: string) =>
    joinRings(
      getMemberWays(osm, relation, role).map(way => getWayNodes(osm, way))
    ).map(ring => ring.map(toPosition));
  const outlines = listRings('outer');
  // Holes are drawn only where it is plain which outline they belong to.
  const holes = outlines.length === 1 ? listRings('inner') : [];
  return outlines.map(outline =>
    createFeature(
      { kind },
      { type: 'Polygon', coordinates: [outline, ...holes] }
    )
  );
}

function convertWay(osm: OsmData, way: OsmWay): MapFeature[] {
  const coordinates = getWayNodes(osm, way).map(toPosition);
  const isRing =
    way.nodeIds[0] === way.nodeIds.at(-1) &&
    coordinates.length >= MIN_RING_LENGTH;
  const areaKind = isRing && findAreaKind(way.tags);
  if (areaKind) {
    const polygon: Geometry = { type: 'Polygon', coordinates: [coordinates] };
    return [createFeature({ kind: areaKind }, polygon)];
  }

  const kind = findLineKind(way.tags);
  if (!kind || coordinates.length < 2) return [];
  const { name } = way.tags;
  return [createFeature({ kind, name }, { type: 'LineString', coordinates })];
}

function listLabels(osm: OsmData): MapFeature[] {
  const { landmarks } = extractPlaces(osm);
  return landmarks
    .sort((left, right) => right.prominence - left.prominence)
    .map(landmark =>
      createFeature(
        { kind: getLabelKind(landmark), name: landmark.name },
        { type: 'Point', coordinates: toPosition(landmark) }
      )
    );
}

export function buildMapFeatures(osm: OsmData): MapFeature[] {
  return [
    ...osm.relations.flatMap(relation => convertRelation(osm, relation)),
    ...[...osm.ways.values()].flatMap(way => convertWay(osm, way)),
    ...listLabels(osm),
  ];
}
