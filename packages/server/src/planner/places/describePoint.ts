// Reverse geocoding: what a rider would call a point on the map.
import type { Coordinates } from '../geometry/distance.js';
import type { Place } from './placeData.js';
import type { PlaceIndex } from './placeIndex.js';
import { findNearest, findNearestInIndex } from './proximity.js';

const MIN_LANDMARK_PROMINENCE = 0.6;
const LANDMARK_RADIUS_METRES = 45;
const ADDRESS_RADIUS_METRES = 35;
const STREET_RADIUS_METRES = 150;
const AREA_RADIUS_METRES = 400;
const DISTRICT_RADIUS_METRES = 2000;

function findLandmark(
  index: PlaceIndex,
  point: Coordinates,
  radiusMetres: number
) {
  const candidates = index.landmarkPoints
    .findNearbyPoints(point, radiusMetres)
    .filter(landmark => landmark.prominence >= MIN_LANDMARK_PROMINENCE);
  return findNearest(candidates, point, radiusMetres);
}

function findStreet(index: PlaceIndex, point: Coordinates): Place | undefined {
  const street = findNearestInIndex(
    index.streetPoints,
    point,
    STREET_RADIUS_METRES
  );
  return street && { ...street, category: 'street', description: null };
}

/** Returns the most specific name for `point`, or undefined in open country. */
export function findPlaceAt(
  index: PlaceIndex,
  point: Coordinates
): Place | undefined {
  return (
    findLandmark(index, point, LANDMARK_RADIUS_METRES) ??
    findNearestInIndex(index.addressPoints, point, ADDRESS_RADIUS_METRES) ??
    findStreet(index, point) ??
    findNearestInIndex(index.landmarkPoints, point, AREA_RADIUS_METRES)
  );
}

/** Returns the place's own address, or else the street or district that it is in. */
export function describePlace(index: PlaceIndex, place: Place): string | null {
  const { category, description } = place;
  if (description !== null || category === 'district') return description;

  const isOnStreet = !['street', 'address', 'square'].includes(category);
  const street = isOnStreet ? findStreet(index, place) : undefined;
  const surroundings =
    street ??
    findNearestInIndex(index.districtPoints, place, DISTRICT_RADIUS_METRES);
  return surroundings?.name ?? null;
}
