// Builds the invented town from its plan. The result is the same on every run.
import { createSeededRandom } from '../../../test/support/seededRandom.js';
import { drawCurve, parsePoints } from './curves.js';
import { growStreets, type Site } from './growStreets.js';
import { createOccupancyGrid } from './occupancyGrid.js';
import { placeBuildings } from './placeBuildings.js';
import { BLOCK_PARK_ROWS } from './plan/landmarks.js';
import { AREAS, RAILWAY, type Area } from './plan/landscape.js';
import { ROAD_ROWS } from './plan/roads.js';
import { STREET_NAMES } from './plan/streetNames.js';
import {
  findNearestPoint,
  getDistance,
  getLength,
  movePoint,
  widenLine,
  type Point,
} from './planeGeometry.js';
import {
  createStreetNetwork,
  isMainRoad,
  type Street,
  type StreetNetwork,
} from './streetNetwork.js';

export const TOWN_NAME = 'Târgu Arin';

const JOIN_RADIUS_METRES = 30;
const MAX_ALLEY_METRES = 190;
const MAX_BLOCK_RADIUS_METRES = 110;
const BLOCK_RAY_COUNT = 72;
export const MAIN_SQUARE: Point = [0, 0];

export interface Town {
  network: StreetNetwork;
  areas: Area[];
}

function drawRoads(network: StreetNetwork) {
  function joinEnd(end: Point): Point {
    const vertices = network
      .listSegmentsNear(end, JOIN_RADIUS_METRES)
      .flatMap(({ from, to }) => [from, to]);
    return vertices.length > 0 ? findNearestPoint(vertices, end) : end;
  }

  for (const [highway, name, text] of ROAD_ROWS) {
    const controlPoints = parsePoints(text).map((point, index, { length }) =>
      index === 0 || index === length - 1 ? joinEnd(point) : point
    );
    network.addStreet({ highway, name, points: drawCurve(controlPoints) });
  }
}

function nameSideStreets(streets: Street[]) {
  const getRemoteness = ({ points }: Street) =>
    getDistance(findNearestPoint(points, MAIN_SQUARE), MAIN_SQUARE);
  const streetNames = STREET_NAMES.map(name => `Strada ${name}`);
  const alleyNames = STREET_NAMES.map(name => `Aleea ${name}`).reverse();

  const sideStreets = streets
    .filter(street => street.highway === 'residential' && !street.name)
    .sort((left, right) => getRemoteness(left) - getRemoteness(right));
  for (const street of sideStreets) {
    const isAlley = getLength(street.points) < MAX_ALLEY_METRES;
    street.name = (isAlley ? alleyNames : streetNames).shift();
  }
}

/** Finds the streets around `centre` by casting rays from it. */
function traceBlock(network: StreetNetwork, centre: Point): Point[] {
  return Array.from({ length: BLOCK_RAY_COUNT }, (_, index) => {
    const heading = (2 * Math.PI * index) / BLOCK_RAY_COUNT;
    const to = movePoint(centre, heading, MAX_BLOCK_RADIUS_METRES);
    return network.listCrossings({ from: centre, to })[0]?.point ?? to;
  });
}

export function generateTown(): Town {
  const network = createStreetNetwork();
  const land = createOccupancyGrid();
  const site: Site = {
    network,
    land,
    getRandom: createSeededRandom(TOWN_NAME),
  };

  for (const area of AREAS) land.occupyPolygon(area.outline);
  land.occupyPolygon(widenLine(RAILWAY, 24));
  drawRoads(network);
  growStreets(site);
  nameSideStreets(network.streets);

  const blockParks = BLOCK_PARK_ROWS.map(([name, point]) => ({
    tags: { leisure: 'park', name },
    outline: traceBlock(network, point),
  }));
  for (const park of blockParks) land.occupyPolygon(park.outline);
  for (const street of network.streets) {
    land.occupyPolygon(widenLine(street.points, isMainRoad(street) ? 11 : 5));
  }
  return { network, areas: [...AREAS, ...blockParks, ...placeBuildings(site)] };
}
