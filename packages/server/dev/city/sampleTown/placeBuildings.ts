// Lines both sides of every street with numbered buildings.
import type { Site } from './growStreets.js';
import { findDistrict } from './plan/districts.js';
import { LANDMARK_ROWS } from './plan/landmarks.js';
import type { Area } from './plan/landscape.js';
import {
  getDistance,
  movePoint,
  sampleLine,
  type Point,
} from './planeGeometry.js';
import { isMainRoad, type Street } from './streetNetwork.js';

const MAIN_ROAD_EXTRA_SETBACK_METRES = 7;
const LEFT_SIDE = 1;
const RIGHT_SIDE = -1;

interface Building extends Area {
  entrance: Point;
}

function placeRow(site: Site, street: Street, side: number): Building[] {
  const varyLength = (metres: number) =>
    metres * (0.7 + site.getRandom() * 0.6);
  const getPlotWidth = (point: Point) =>
    findDistrict(point)?.layout.plotWidth ?? 50;
  const firstNumber = side === LEFT_SIDE ? 1 : 2;
  const extraSetback = isMainRoad(street) ? MAIN_ROAD_EXTRA_SETBACK_METRES : 0;
  const buildings: Building[] = [];

  for (const { point, heading } of sampleLine(street.points, getPlotWidth)) {
    const layout = findDistrict(point)?.layout;
    if (!layout) continue;
    const front = side * (layout.setback + extraSetback);
    const back = front + side * varyLength(layout.depth);
    const halfWidth = layout.width / 2;
    const outline = [
      movePoint(point, heading, -halfWidth, front),
      movePoint(point, heading, halfWidth, front),
      movePoint(point, heading, halfWidth, back),
      movePoint(point, heading, -halfWidth, back),
    ];
    if (!site.land.isPolygonFree(outline)) continue;

    site.land.occupyPolygon(outline);
    buildings.push({
      outline,
      entrance: movePoint(point, heading, 0, front),
      tags: {
        building: layout.building,
        'addr:street': street.name,
        'addr:housenumber': String(firstNumber + 2 * buildings.length),
      },
    });
  }
  return buildings;
}

function assignLandmarks(buildings: Building[]) {
  for (const [name, key, value, point] of LANDMARK_ROWS) {
    const getOffset = ({ entrance }: Building) => getDistance(entrance, point);
    const building = buildings.reduce((nearest, candidate) =>
      getOffset(candidate) < getOffset(nearest) ? candidate : nearest
    );
    building.tags = { ...building.tags, [key]: value, name };
  }
}

export function placeBuildings(site: Site): Area[] {
  const buildings = site.network.streets
    .filter(({ highway }) => highway !== 'footway' && highway !== 'cycleway')
    .flatMap(street => [
      ...placeRow(site, street, LEFT_SIDE),
      ...placeRow(site, street, RIGHT_SIDE),
    ]);
  assignLandmarks(buildings);
  return buildings;
}
