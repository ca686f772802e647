import escapeHtml from 'escape-html';
import type { OsmTags } from '../../../src/planner/osm/osmData.js';
import { MAIN_SQUARE, TOWN_NAME, type Town } from './generateTown.js';
import { DISTRICTS } from './plan/districts.js';
import { RAILWAY, RIVER } from './plan/landscape.js';
import {
  getPointKey,
  listSegments,
  offsetLine,
  toCoordinates,
  type Point,
} from './planeGeometry.js';
import type { Street, StreetNetwork } from './streetNetwork.js';

interface Way {
  tags: OsmTags;
  points: Point[];
}

/** Adds a point wherever another street meets the line, so both share a node. */
function insertJunctions(network: StreetNetwork, points: Point[]): Point[] {
  return listSegments(points).flatMap(segment => [
    segment.from,
    ...network.listCrossings(segment).map(crossing => crossing.point),
    segment.to,
  ]);
}

/** Maps each street that crosses the river to the index of the segment that does. */
function findBridges(network: StreetNetwork): Map<Street, number> {
  return new Map(
    listSegments(RIVER)
      .flatMap(network.listCrossings)
      .map(({ street, from }) => [street, street.points.indexOf(from)])
  );
}

function listStreetWays(network: StreetNetwork): Way[] {
  const bridges = findBridges(network);
  return network.streets.flatMap(street => {
    const createWay = (start: number, end?: number, tags?: OsmTags): Way => ({
      tags: { highway: street.highway, name: street.name, ...tags },
      points: insertJunctions(network, street.points.slice(start, end)),
    });
    const index = bridges.get(street);
    if (index === undefined) return [createWay(0)];
    return [
      createWay(0, index),
      createWay(index - 1, index + 3, { bridge: 'yes', layer: '1' }),
      createWay(index + 2),
    ];
  });
}

function listWays({ network, areas }: Town): Way[] {
  return [
    ...listStreetWays(network),
    { tags: { waterway: 'river', name: 'Râul Arin' }, points: RIVER },
    { tags: { railway: 'rail' }, points: offsetLine(RAILWAY, 4) },
    { tags: { railway: 'rail' }, points: offsetLine(RAILWAY, -4) },
    ...areas.map(({ tags, outline }) => ({
      tags,
      points: [...outline, ...outline.slice(0, 1)],
    })),
  ];
}

function renderTags(tags: OsmTags): string {
  return Object.entries(tags)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `<tag k="${key}" v="${escapeHtml(value)}"/>`)
    .join('');
}

export function renderOsmXml(town: Town): string {
  const nodeIds = new Map<string, number>();
  const nodeLines: string[] = [];

  function addNode(point: Point, tags: OsmTags = {}): number {
    const id = nodeLines.length + 1;
    const { lat, lon } = toCoordinates(point);
    nodeLines.push(
      `<node id="${id}" lat="${lat}" lon="${lon}">${renderTags(tags)}</node>`
    );
    return id;
  }

  function getNodeId(point: Point): number {
    const key = getPointKey(point);
    const id = nodeIds.get(key) ?? addNode(point);
    nodeIds.set(key, id);
    return id;
  }

  addNode(MAIN_SQUARE, { place: 'city', name: TOWN_NAME });
  for (const { centre, name } of DISTRICTS) {
    addNode(centre, { place: 'suburb', name });
  }
  const wayLines = listWays(town).map(({ tags, points }, wayIndex) => {
    const references = points
      .map(getNodeId)
      .filter((id, index, ids) => id !== ids[index - 1])
      .map(id => `<nd ref="${id}"/>`);
    return `<way id="${wayIndex + 1}">${references.join('')}${renderTags(tags)}</way>`;
  });

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6" generator="Drumo sample town">',
    ...nodeLines,
    ...wayLines,
    '</osm>',
  ].join('\n');
}
