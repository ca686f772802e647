// OpenStreetMap splits a street into many ways; riders expect one result.
import {
  calculateDistanceMetres,
  type Coordinates,
} from '../geometry/distance.js';
import { getWayNodes, type OsmData, type OsmWay } from '../osm/osmData.js';
import { splitWords } from '../search/splitWords.js';
import type { Street } from './placeData.js';
import { calculateCentre, findNearest } from './proximity.js';

const POINT_SPACING_METRES = 30;
/** Ways of one name that lie further apart are different streets. */
const MAX_GAP_METRES = 1000;
const DEFAULT_PROMINENCE = 0.3;
const PROMINENCE_BY_HIGHWAY = new Map([
  ['primary', 0.55],
  ['secondary', 0.5],
  ['tertiary', 0.45],
  ['pedestrian', 0.45],
  ['service', 0],
]);
const NON_STREET_HIGHWAYS = new Set([
  'bus_stop',
  'construction',
  'platform',
  'proposed',
]);
/** The lanes of a bus terminal are mapped as ways named "Stația …". */
const TERMINAL_LANE_KEY = /^stati[ae] /;

interface StreetPart {
  ways: OsmWay[];
  points: Coordinates[];
}

export function getNameKey(name: string): string {
  return splitWords(name).join(' ');
}

function samplePoints(nodes: Coordinates[]): Coordinates[] {
  return nodes.flatMap((from, index) => {
    const to = nodes[index + 1] ?? from;
    const lengthMetres = calculateDistanceMetres(from, to);
    const count = Math.max(Math.ceil(lengthMetres / POINT_SPACING_METRES), 1);
    return Array.from({ length: count }, (_, step) => ({
      lat: from.lat + ((to.lat - from.lat) * step) / count,
      lon: from.lon + ((to.lon - from.lon) * step) / count,
    }));
  });
}

/** Returns `parts` with `newPart` joined to all of those that it lies close to. */
function mergePart(parts: StreetPart[], newPart: StreetPart): StreetPart[] {
  const ends = [newPart.points[0]!, newPart.points.at(-1)!];
  const closeParts = parts.filter(part =>
    ends.some(end => findNearest(part.points, end, MAX_GAP_METRES))
  );
  const mergedParts = [...closeParts, newPart];
  return [
    ...parts.filter(part => !closeParts.includes(part)),
    {
      ways: mergedParts.flatMap(part => part.ways),
      points: mergedParts.flatMap(part => part.points),
    },
  ];
}

function getProminence({ tags }: OsmWay): number {
  return PROMINENCE_BY_HIGHWAY.get(tags.highway!) ?? DEFAULT_PROMINENCE;
}

function toStreet({ ways, points }: StreetPart): Street {
  const { tags } = ways[0]!;
  return {
    ...findNearest(points, calculateCentre(points))!,
    name: tags.name!,
    category: 'street',
    description: null,
    prominence: Math.max(...ways.map(getProminence)),
    keywords: tags.alt_name ?? '',
    points,
    houses: [],
  };
}

/** Returns the streets of each name, keyed by `getNameKey`. */
export function extractStreets(osm: OsmData): Map<string, Street[]> {
  const partsByName = new Map<string, StreetPart[]>();
  for (const way of osm.ways.values()) {
    const { highway, name } = way.tags;
    if (!highway || !name || NON_STREET_HIGHWAYS.has(highway)) continue;
    const key = getNameKey(name);
    const points = samplePoints(getWayNodes(osm, way));
    if (points.length === 0 || TERMINAL_LANE_KEY.test(key)) continue;

    const parts = partsByName.get(key) ?? [];
    partsByName.set(key, mergePart(parts, { ways: [way], points }));
  }
  return new Map(
    [...partsByName].map(([key, parts]) => [key, parts.map(toStreet)])
  );
}
