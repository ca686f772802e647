// Side streets branch off existing streets at right angles, and run on until
// they meet a main road, free land ends or a parallel street is too close.
import type { OccupancyGrid } from './occupancyGrid.js';
import { findDistrict } from './plan/districts.js';
import {
  getHeading,
  movePoint,
  sampleLine,
  type Point,
} from './planeGeometry.js';
import {
  isMainRoad,
  type Street,
  type StreetNetwork,
} from './streetNetwork.js';

const STEP_METRES = 24;
const MAX_STEP_COUNT = 40;
const MIN_DEAD_END_STEP_COUNT = 4;
const JUNCTION_END_PROBABILITY = 0.14;
/** The least distance between parallel streets, in block lengths. */
const MIN_SPACING = 0.62;
const PARALLEL_COSINE = 0.8;
/** The fraction of its skew against the streets nearby that a step corrects. */
const ALIGNMENT_RATE = 0.22;

export interface Site {
  network: StreetNetwork;
  land: OccupancyGrid;
  getRandom: () => number;
}

/** Returns the turn that would make `heading` square with the streets nearby. */
function calculateSkew({ network }: Site, point: Point, heading: number) {
  const angles = network
    .listSegmentsNear(point, 110)
    .map(segment => 4 * (getHeading(segment) - heading));
  const sineSum = angles.reduce((sum, angle) => sum + Math.sin(angle), 0);
  const cosineSum = angles.reduce((sum, angle) => sum + Math.cos(angle), 0);
  return Math.atan2(sineSum, cosineSum) / 4;
}

function hasRoom({ network, land }: Site, point: Point, heading: number) {
  const district = findDistrict(point);
  if (!district || !land.isPointFree(point)) return false;
  return network
    .listSegmentsNear(point, district.layout.blockLength * MIN_SPACING)
    .every(
      other => Math.abs(Math.cos(getHeading(other) - heading)) < PARALLEL_COSINE
    );
}

function traceStreet(site: Site, start: Point, startHeading: number): Point[] {
  const points = [start];
  let connectedCount = 1;
  let [from, heading] = [start, startHeading];

  while (points.length < MAX_STEP_COUNT) {
    const to = movePoint(from, heading, STEP_METRES);
    const crossing = site.network
      .listCrossings({ from, to: movePoint(from, heading, STEP_METRES * 1.5) })
      .find(({ distance }) => distance > 1);
    if (!crossing && !hasRoom(site, to, heading)) break;

    from = crossing?.point ?? to;
    points.push(from);
    if (crossing) {
      connectedCount = points.length;
      const isEnding = site.getRandom() < JUNCTION_END_PROBABILITY;
      if (isEnding || isMainRoad(crossing.street)) break;
    }
    const maxBend = findDistrict(from)?.layout.maxBend ?? 0;
    heading += calculateSkew(site, from, heading) * ALIGNMENT_RATE;
    heading += (site.getRandom() * 2 - 1) * maxBend;
  }

  const isDeadEndKept =
    points.length - connectedCount >= MIN_DEAD_END_STEP_COUNT;
  return isDeadEndKept ? points : points.slice(0, connectedCount);
}

function addBranches(site: Site, parent: Street) {
  const getSpacing = (point: Point) =>
    (findDistrict(point)?.layout.blockLength ?? 100) *
    (0.75 + site.getRandom() * 0.6);

  for (const { point, heading } of sampleLine(parent.points, getSpacing)) {
    const leftPoints = traceStreet(site, point, heading + Math.PI / 2);
    const rightPoints = traceStreet(site, point, heading - Math.PI / 2);
    const points = [...leftPoints.reverse(), ...rightPoints.slice(1)];
    if (points.length > 2) {
      site.network.addStreet({
        highway: 'residential',
        name: undefined,
        points,
      });
    }
  }
}

export function growStreets(site: Site): void {
  // The loop also visits the streets that it appends.
  for (const street of site.network.streets) {
    if (isMainRoad(street) || street.highway === 'residential') {
      addBranches(site, street);
    }
  }
}
