// Names on the map. Where two collide, the later layer wins.
import type { SymbolLayerSpecification } from 'maplibre-gl';
import type { MapColors } from '../../../src/theme/mapColors';
import { matchKind } from './groundLayers';

type LabelLayout = SymbolLayerSpecification['layout'];

interface Label {
  kinds: string[];
  color: keyof MapColors;
  haloColor: keyof MapColors;
  minzoom: number;
  maxzoom?: number;
  layout: LabelLayout;
}

const LINE_LAYOUT: LabelLayout = {
  'symbol-placement': 'line',
  'symbol-spacing': 320,
  'text-size': ['interpolate', ['linear'], ['zoom'], 13, 9.5, 17, 13],
  'text-max-angle': 30,
  'text-padding': 6,
};

const POINT_LAYOUT: LabelLayout = {
  'text-size': 11,
  'text-max-width': 7,
  'text-padding': 12,
};

const DISTRICT_LAYOUT: LabelLayout = {
  ...POINT_LAYOUT,
  'text-font': ['Inter-SemiBold'],
  'text-size': ['interpolate', ['linear'], ['zoom'], 11, 9, 14, 11.5],
  'text-transform': 'uppercase',
  'text-letter-spacing': 0.1,
};

// prettier-ignore
const LABELS: Label[] = [
  { kinds: ['street'], color: 'label', haloColor: 'road', minzoom: 14.6, layout: LINE_LAYOUT },
  { kinds: ['minorLandmark'], color: 'label', haloColor: 'ground', minzoom: 15.5, layout: POINT_LAYOUT },
  { kinds: ['primary', 'secondary'], color: 'label', haloColor: 'mainRoad', minzoom: 13.2, layout: LINE_LAYOUT },
  { kinds: ['river'], color: 'waterLabel', haloColor: 'water', minzoom: 13, layout: LINE_LAYOUT },
  { kinds: ['landmark'], color: 'districtLabel', haloColor: 'ground', minzoom: 13.6, layout: POINT_LAYOUT },
  { kinds: ['parkName'], color: 'parkLabel', haloColor: 'park', minzoom: 13.2, layout: POINT_LAYOUT },
  { kinds: ['district'], color: 'label', haloColor: 'ground', minzoom: 10, maxzoom: 13.6, layout: DISTRICT_LAYOUT },
];

export function createLabelLayers(
  colors: MapColors
): SymbolLayerSpecification[] {
  return LABELS.map(label => ({
    id: `${label.kinds.join('-')}-label`,
    type: 'symbol',
    source: 'ground',
    minzoom: label.minzoom,
    maxzoom: label.maxzoom ?? 24,
    filter: matchKind(...label.kinds),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Inter-Medium'],
      ...label.layout,
    },
    paint: {
      'text-color': colors[label.color],
      'text-halo-color': colors[label.haloColor],
      'text-halo-width': 1.3,
    },
  }));
}
