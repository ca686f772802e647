import { RADIANS_PER_DEGREE, type Coordinates } from '../geometry/distance.js';

/** Returns degrees clockwise from north, in [0, 360). */
export function calculateBearing(from: Coordinates, to: Coordinates): number {
  const east = (to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  const north = to.lat - from.lat;
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns degrees in [-180, 180); a right turn is positive. */
export function calculateTurnAngle(
  fromBearing: number,
  toBearing: number
): number {
  return ((toBearing - fromBearing + 540) % 360) - 180;
}
