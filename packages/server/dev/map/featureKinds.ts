// Sorts OpenStreetMap tags into the few kinds that the preview's map draws.
import type { OsmTags } from '../../src/planner/osm/osmData.js';
import type { SearchablePlace } from '../../src/planner/places/placeData.js';

type KindRule = [kind: string, key: string, values: string];

const MIN_LANDMARK_PROMINENCE = 0.6;

// prettier-ignore
const AREA_RULES: KindRule[] = [
  ['water', 'natural', 'water'],
  ['water', 'landuse', 'reservoir basin'],
  ['wood', 'natural', 'wood scrub'],
  ['wood', 'landuse', 'forest'],
  ['pitch', 'leisure', 'pitch stadium'],
  ['park', 'leisure', 'park garden recreation_ground'],
  ['park', 'landuse', 'grass cemetery village_green recreation_ground'],
  ['field', 'landuse', 'farmland meadow vineyard orchard allotments'],
  ['field', 'natural', 'grassland heath'],
  ['industry', 'landuse', 'industrial railway'],
  ['industry', 'aeroway', 'aerodrome'],
  ['square', 'place', 'square'],
  ['square', 'highway', 'pedestrian'],
];

// prettier-ignore
const LINE_RULES: KindRule[] = [
  ['primary', 'highway', 'motorway trunk primary'],
  ['secondary', 'highway', 'secondary tertiary motorway_link trunk_link primary_link'],
  ['street', 'highway', 'residential unclassified living_street pedestrian secondary_link tertiary_link'],
  ['service', 'highway', 'service track'],
  ['path', 'highway', 'footway path cycleway steps'],
  ['railway', 'railway', 'rail light_rail tram'],
  ['river', 'waterway', 'river canal'],
  ['stream', 'waterway', 'stream'],
];

function findKind(rules: KindRule[], tags: OsmTags): string | undefined {
  return rules.find(([, key, values]) => {
    const value = tags[key];
    return value !== undefined && values.split(' ').includes(value);
  })?.[0];
}

export function findAreaKind(tags: OsmTags): string | undefined {
  return tags.building ? 'building' : findKind(AREA_RULES, tags);
}

export function findLineKind(tags: OsmTags): string | undefined {
  // Pavements and crossings would double every street.
  const isHidden = tags.footway !== undefined || tags.tunnel === 'culvert';
  return isHidden ? undefined : findKind(LINE_RULES, tags);
}

export function getLabelKind({ category, prominence }: SearchablePlace) {
  if (category === 'district') return 'district';
  if (prominence < MIN_LANDMARK_PROMINENCE) return 'minorLandmark';
  return category === 'park' ? 'parkName' : 'landmark';
}
