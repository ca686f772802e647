// Land, water, buildings and streets. MapLibre's zoom levels are one below
// those of MapViewProps, because its tiles are 512 points wide.
import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import type { MapColors } from '../../../src/theme/mapColors';

/** Line widths in points at zoom levels 11, 14 and 18. */
type LineWidths = [number, number, number];

const LINE_WIDTHS = {
  river: [1.5, 5, 40],
  stream: [0.4, 1.2, 6],
  path: [0.3, 1, 6],
  service: [0.2, 1.3, 14],
  street: [0.5, 3.4, 36],
  secondary: [1.4, 5.6, 48],
  primary: [2, 7.6, 62],
  railway: [0.6, 1.1, 3],
} satisfies Record<string, LineWidths>;

export function matchKind(...kinds: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

function createLineLayer(
  kind: keyof typeof LINE_WIDTHS,
  color: string,
  { minzoom = 0, outlineWidth = 0 } = {}
): LayerSpecification {
  const [farWidth, middleWidth, nearWidth] = LINE_WIDTHS[kind];
  return {
    id: outlineWidth > 0 ? `${kind}-outline` : kind,
    type: 'line',
    source: 'ground',
    minzoom,
    filter: matchKind(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      // prettier-ignore
      'line-width': [
        'interpolate', ['exponential', 1.6], ['zoom'],
        11, farWidth + outlineWidth,
        14, middleWidth + outlineWidth * 2,
        18, nearWidth + outlineWidth * 3,
      ],
    },
  };
}

export function createGroundLayers(colors: MapColors): LayerSpecification[] {
  const areaKinds = [
    'field',
    'industry',
    'wood',
    'park',
    'pitch',
    'square',
    'water',
  ] as const;
  return [
    {
      id: 'background',
      type: 'background',
      paint: { 'background-color': colors.ground },
    },
    ...areaKinds.map((kind): LayerSpecification => ({
      id: kind,
      type: 'fill',
      source: 'ground',
      filter: matchKind(kind),
      paint: { 'fill-color': colors[kind] },
    })),
    createLineLayer('river', colors.water),
    createLineLayer('stream', colors.water),
    {
      id: 'building',
      type: 'fill',
      source: 'buildings',
      minzoom: 12,
      paint: {
        'fill-color': colors.building,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 12, 0.3, 14, 1],
      },
    },
    createLineLayer('path', colors.path, { minzoom: 13 }),
    createLineLayer('street', colors.roadOutline, {
      minzoom: 13,
      outlineWidth: 0.6,
    }),
    createLineLayer('secondary', colors.mainRoadOutline, { outlineWidth: 0.7 }),
    createLineLayer('primary', colors.mainRoadOutline, { outlineWidth: 0.8 }),
    createLineLayer('railway', colors.railway),
    createLineLayer('service', colors.road, { minzoom: 13 }),
    createLineLayer('street', colors.road),
    createLineLayer('secondary', colors.mainRoad),
    createLineLayer('primary', colors.mainRoad),
  ];
}
