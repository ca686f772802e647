// The whole map as one MapLibre style, which MapLibre applies as a difference.
import type { Feature } from 'geojson';
import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type {
  MapPoint,
  MapPolygon,
  MapPolyline,
  MapViewProps,
} from '../../../src/device/MapView';
import { MAP_COLORS } from '../../../src/theme/mapColors';
import { createGroundLayers } from './groundLayers';
import { createLabelLayers } from './labelLayers';

const CITY_DATA_PATH = '/api/dev/map';

const SOLID_LINE_LAYER: LineLayerSpecification = {
  id: 'overlay-line',
  type: 'line',
  source: 'overlays',
  filter: ['!=', ['get', 'isDotted'], true],
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
};

const OVERLAY_LAYERS: LayerSpecification[] = [
  {
    id: 'overlay-fill',
    type: 'fill',
    source: 'overlays',
    filter: ['has', 'fillColor'],
    paint: { 'fill-color': ['get', 'fillColor'] },
  },
  {
    ...SOLID_LINE_LAYER,
    id: 'overlay-dots',
    filter: ['==', ['get', 'isDotted'], true],
    paint: { ...SOLID_LINE_LAYER.paint, 'line-dasharray': [0, 1.6] },
  },
  SOLID_LINE_LAYER,
];

export function toLngLat(point: MapPoint): [number, number] {
  return [point.lon, point.lat];
}

function toPolygonFeature(polygon: MapPolygon): Feature {
  const rings = [polygon.outline, ...(polygon.holes ?? [])];
  return {
    type: 'Feature',
    properties: {
      fillColor: polygon.fillColor,
      color: polygon.strokeColor,
      width: polygon.strokeWidth,
    },
    geometry: {
      type: 'Polygon',
      coordinates: rings.map(ring => ring.map(toLngLat)),
    },
  };
}

function toLineFeature({ points, ...properties }: MapPolyline): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: points.map(toLngLat) },
  };
}

function createCitySource(fileName: string): GeoJSONSourceSpecification {
  const url = new URL(`${CITY_DATA_PATH}/${fileName}`, location.origin);
  return { type: 'geojson', data: url.href, maxzoom: 15 };
}

export function createMapStyle({
  colorScheme,
  polygons,
  polylines,
}: Pick<
  MapViewProps,
  'colorScheme' | 'polygons' | 'polylines'
>): StyleSpecification {
  const colors = MAP_COLORS[colorScheme];
  const features = [
    ...polygons.map(toPolygonFeature),
    ...polylines.map(toLineFeature),
  ];
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      ground: createCitySource('ground.geojson'),
      buildings: createCitySource('buildings.geojson'),
      overlays: {
        type: 'geojson',
        data: { type: 'FeatureCollection', features },
      },
    },
    layers: [
      ...createGroundLayers(colors),
      ...createLabelLayers(colors),
      ...OVERLAY_LAYERS,
    ],
  };
}
