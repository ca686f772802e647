// Finds the zone at a position. An R-tree keeps the cost independent of the zone count.
import Flatbush from 'flatbush';
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../../planner/geometry/distance.js';
import {
  calculateRingDistanceMetres,
  isInsidePolygon,
  type Ring,
} from '../../planner/geometry/polygon.js';
import type { ParkingZone } from './ParkingZone.js';

/** About the width of a street, whose sides may lie in different zones. */
const MIN_MARGIN_METRES = 20;
const MAX_ACCURACY_METRES = 50;

export const DETECTION_WARNINGS = ['near_boundary', 'poor_accuracy'] as const;

export interface PositionFix extends Coordinates {
  accuracyMetres: number;
}

interface ZoneDetection {
  zone: ParkingZone | null;
  /** Why the rider should check the sign. */
  warning: (typeof DETECTION_WARNINGS)[number] | null;
}

function createZonePart(zone: ParkingZone, rings: Ring[]) {
  const longitudes = rings.flat().map(([lon]) => lon);
  const latitudes = rings.flat().map(([, lat]) => lat);
  const west = longitudes.reduce((min, lon) => Math.min(min, lon));
  const east = longitudes.reduce((max, lon) => Math.max(max, lon));
  const south = latitudes.reduce((min, lat) => Math.min(min, lat));
  const north = latitudes.reduce((max, lat) => Math.max(max, lat));
  const boundsArea = (east - west) * (north - south);
  return { zone, rings, west, south, east, north, boundsArea };
}

type ZonePart = ReturnType<typeof createZonePart>;

function selectZone(
  parts: ZonePart[],
  fix: PositionFix,
  marginMetres: number
): ZoneDetection {
  // Where zones overlap, the smaller one is the more specific.
  const [containingPart] = parts
    .filter(part => isInsidePolygon(fix, part.rings))
    .sort((left, right) => left.boundsArea - right.boundsArea);
  const [nearestBoundary] = parts
    .flatMap(({ zone, rings }) =>
      rings.map(ring => ({
        zone,
        distanceMetres: calculateRingDistanceMetres(fix, ring),
      }))
    )
    .filter(({ distanceMetres }) => distanceMetres <= marginMetres)
    .sort((left, right) => left.distanceMetres - right.distanceMetres);

  const zone = (containingPart ?? nearestBoundary)?.zone ?? null;
  if (fix.accuracyMetres > MAX_ACCURACY_METRES) {
    return { zone, warning: 'poor_accuracy' };
  }
  return { zone, warning: nearestBoundary ? 'near_boundary' : null };
}

/** `zones` must not be empty. */
export function createZoneDetector(zones: ParkingZone[]) {
  const parts = zones.flatMap(zone =>
    zone.polygon.coordinates.map(rings => createZonePart(zone, rings))
  );
  const tree = new Flatbush(parts.length);
  for (const { west, south, east, north } of parts) {
    tree.add(west, south, east, north);
  }
  tree.finish();

  return function detectZone(fix: PositionFix): ZoneDetection {
    const { lat, lon, accuracyMetres } = fix;
    const marginMetres = Math.max(
      MIN_MARGIN_METRES,
      Math.min(accuracyMetres, MAX_ACCURACY_METRES)
    );
    const latMargin = marginMetres / METRES_PER_DEGREE;
    const lonMargin = latMargin / Math.cos(lat * RADIANS_PER_DEGREE);
    const nearbyParts = tree
      .search(
        lon - lonMargin,
        lat - latMargin,
        lon + lonMargin,
        lat + latMargin
      )
      .flatMap(index => parts[index] ?? []);
    return selectZone(nearbyParts, fix, marginMetres);
  };
}
