// Collects the streets, house numbers and named places of an extract.
import {
  calculateDistanceMetres,
  type Coordinates,
} from '../geometry/distance.js';
import {
  getMemberWays,
  getWayNodes,
  type OsmData,
  type OsmTags,
} from '../osm/osmData.js';
import { extractStreets, getNameKey } from './extractStreets.js';
import { findLandmarkRule } from './landmarkRules.js';
import type { PlaceData, SearchablePlace, Street } from './placeData.js';
import { calculateCentre, findNearest } from './proximity.js';

const ALTERNATIVE_NAME_KEYS = [
  'alt_name',
  'short_name',
  'official_name',
  'loc_name',
  'old_name',
  'name:en',
  'name:ro',
  'brand',
];

/** The least prominence of a place that has a Wikipedia article. */
const NOTABLE_PROMINENCE = 0.65;
/** Districts of one name that lie further apart are different places. */
const SAME_DISTRICT_METRES = 5000;

interface Feature extends Coordinates {
  tags: OsmTags;
}

/** Returns each node, way and multipolygon with a name or an address, as a point. */
function listFeatures(osm: OsmData): Feature[] {
  const features: Feature[] = [];

  function addFeature(tags: OsmTags, getPoints: () => Coordinates[]) {
    if (!tags.name && !tags['addr:housenumber']) return;
    const points = [...new Set(getPoints())];
    if (points.length > 0) features.push({ ...calculateCentre(points), tags });
  }

  for (const node of osm.nodes.values()) addFeature(node.tags, () => [node]);
  for (const way of osm.ways.values()) {
    addFeature(way.tags, () => getWayNodes(osm, way));
  }
  for (const relation of osm.relations) {
    if (relation.tags.type !== 'multipolygon') continue;
    const outerWays = getMemberWays(osm, relation, 'outer');
    addFeature(relation.tags, () =>
      outerWays.flatMap(way => getWayNodes(osm, way))
    );
  }
  return features;
}

function formatAddress(tags: OsmTags): string | null {
  const street = tags['addr:street'];
  return street ? `${street} ${tags['addr:housenumber'] ?? ''}`.trim() : null;
}

/** A railway station is mapped under the bare name of its town. */
function formatStationName(name: string): string {
  return /\b(gara|halta|station)\b/.test(getNameKey(name))
    ? name
    : `Gara ${name}`;
}

function toLandmark(
  { lat, lon, tags }: Feature,
  townNames: string[]
): SearchablePlace | undefined {
  const rule = tags.name && findLandmarkRule(tags);
  if (!tags.name || !rule) return undefined;

  const isStation = rule.category === 'train_station';
  const isMainStation = isStation && townNames.includes(tags.name);
  const minProminence = tags.wikipedia ? NOTABLE_PROMINENCE : 0;
  const alternativeNames = ALTERNATIVE_NAME_KEYS.flatMap(
    key => tags[key] ?? []
  );
  return {
    name: isStation ? formatStationName(tags.name) : tags.name,
    category: rule.category,
    description: formatAddress(tags),
    lat,
    lon,
    prominence: isMainStation ? 1 : Math.max(rule.prominence, minProminence),
    keywords: [rule.keywords, ...alternativeNames].join(' '),
  };
}

/** A district is often mapped twice: as a node, which comes first, and as an area. */
function removeRepeatedDistricts(landmarks: SearchablePlace[]) {
  const districts = landmarks.filter(({ category }) => category === 'district');
  const findFirstNamesake = (district: SearchablePlace) =>
    districts.find(
      other =>
        calculateDistanceMetres(other, district) < SAME_DISTRICT_METRES &&
        getNameKey(other.name) === getNameKey(district.name)
    );
  return landmarks.filter(
    place => place.category !== 'district' || place === findFirstNamesake(place)
  );
}

function addHouse(streetsByName: Map<string, Street[]>, feature: Feature) {
  const { lat, lon, tags } = feature;
  const number = tags['addr:housenumber'];
  const streetName = tags['addr:street'] ?? tags['addr:place'];
  if (!number || !streetName) return;

  const namesakes = streetsByName.get(getNameKey(streetName)) ?? [];
  findNearest(namesakes, feature)?.houses.push({ number, lat, lon });
}

export function extractPlaces(osm: OsmData): PlaceData {
  const features = listFeatures(osm);
  const streetsByName = extractStreets(osm);
  for (const feature of features) addHouse(streetsByName, feature);
  const townNames = features
    .filter(({ tags }) => tags.place === 'city' || tags.place === 'town')
    .flatMap(({ tags }) => tags.name ?? []);
  const landmarks = features.flatMap(
    feature => toLandmark(feature, townNames) ?? []
  );
  return {
    landmarks: removeRepeatedDistricts(landmarks),
    streets: [...streetsByName.values()].flat(),
  };
}
