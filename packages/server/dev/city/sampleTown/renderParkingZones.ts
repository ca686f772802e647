import { parsePoints } from './curves.js';
import { PARKING_ZONE_PLANS } from './plan/parkingZones.js';
import { toCoordinates } from './planeGeometry.js';

export function renderParkingZones(): string {
  const features = PARKING_ZONE_PLANS.map(({ properties, outline }) => {
    const ring = parsePoints(outline)
      .map(toCoordinates)
      .map(({ lat, lon }) => [lon, lat]);
    return {
      type: 'Feature',
      properties,
      geometry: { type: 'Polygon', coordinates: [[...ring, ring[0]]] },
    };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}
