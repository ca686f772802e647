// Converts between zoom levels and degrees. Latitude is treated as linear,
// which holds across one city.
import type { MapCamera, MapPoint } from './MapView';

const TILE_SIZE_POINTS = 256;
const MAX_FITTED_ZOOM = 17;

export interface ViewportSize {
  width: number;
  height: number;
}

export interface CameraPosition {
  center: MapPoint;
  zoom: number;
}

function getLatitudeScale(point: MapPoint): number {
  return Math.cos((point.lat * Math.PI) / 180);
}

/** Returns the zoom level at which `longitudeSpan` degrees fill `width` points. */
export function calculateZoom(longitudeSpan: number, width: number): number {
  return Math.log2((360 * width) / (TILE_SIZE_POINTS * longitudeSpan));
}

/** Returns the degrees that `viewport` shows at `position`. */
export function calculateSpan(
  position: CameraPosition,
  viewport: ViewportSize
) {
  const degreesPerPoint = 360 / (TILE_SIZE_POINTS * 2 ** position.zoom);
  return {
    longitudeDelta: viewport.width * degreesPerPoint,
    latitudeDelta:
      viewport.height * degreesPerPoint * getLatitudeScale(position.center),
  };
}

export function resolveCamera(
  camera: MapCamera,
  viewport: ViewportSize
): CameraPosition {
  if ('center' in camera) return { center: camera.center, zoom: camera.zoom };

  const latitudes = camera.fitPoints.map(point => point.lat);
  const longitudes = camera.fitPoints.map(point => point.lon);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  // A margin takes at most half of a small viewport.
  const subtractMargin = (length: number) =>
    Math.max(length - 2 * (camera.margin ?? 0), length / 2);
  const zoom = Math.min(
    calculateZoom(east - west, subtractMargin(viewport.width)),
    calculateZoom(
      (north - south) / getLatitudeScale(center),
      subtractMargin(viewport.height)
    ),
    MAX_FITTED_ZOOM
  );
  return { center, zoom };
}
