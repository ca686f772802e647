// Decides which pins the map mounts: those in view, merged where they would overlap.
import { calculateSpan } from '../../../device/mapProjection';
import type { MapRegion } from '../../../device/MapView';
import type { BikeStation } from '../../../services/generated';

/** The space that one pin keeps to itself, in points. */
const PIN_AREA = { width: 88, height: 48 };
/** Pins this fraction of the view beyond each edge are ready for a short pan. */
const VIEW_MARGIN_FRACTION = 0.15;

export interface StationCluster {
  /** The station where the pin stands. */
  anchor: BikeStation;
  stations: BikeStation[];
}

function isInView({ lat, lon }: BikeStation, region: MapRegion): boolean {
  const latMargin = (region.north - region.south) * VIEW_MARGIN_FRACTION;
  const lonMargin = (region.east - region.west) * VIEW_MARGIN_FRACTION;
  return (
    lat >= region.south - latMargin &&
    lat <= region.north + latMargin &&
    lon >= region.west - lonMargin &&
    lon <= region.east + lonMargin
  );
}

export function clusterStations(
  stations: BikeStation[],
  region: MapRegion
): StationCluster[] {
  const visibleStations = stations.filter(station => isInView(station, region));
  const [center] = visibleStations;
  if (!center) return [];

  const pinSpan = calculateSpan({ center, zoom: region.zoom }, PIN_AREA);
  const clusters: StationCluster[] = [];
  for (const station of visibleStations) {
    const cluster = clusters.find(
      ({ anchor }) =>
        Math.abs(anchor.lat - station.lat) < pinSpan.latitudeDelta &&
        Math.abs(anchor.lon - station.lon) < pinSpan.longitudeDelta
    );
    if (cluster) cluster.stations.push(station);
    else clusters.push({ anchor: station, stations: [station] });
  }
  return clusters;
}
