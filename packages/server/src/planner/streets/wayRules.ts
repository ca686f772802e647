// Reads from a way's OpenStreetMap tags who may use it, and how fast.
// Speeds are in metres per second, and include stops at junctions.
import type { OsmTags } from '../osm/osmData.js';
import type { StreetMode } from './StreetGraph.js';
import type { WayKind } from './StreetStep.js';

export const MAX_SPEEDS: Record<StreetMode, number> = { walk: 1.3, bike: 4.4 };

const CLOSED = 0;
const STEPS_SPEED = 0.6;
const STREET_BIKE_SPEED = 3.9;
const MAIN_ROAD_BIKE_SPEED = 3.6;
const PATH_BIKE_SPEED = 2.5;

const MAIN_ROADS = ['trunk', 'trunk_link', 'primary', 'primary_link'];
const STREETS = [
  'secondary',
  'secondary_link',
  'tertiary',
  'tertiary_link',
  'unclassified',
  'residential',
  'living_street',
  'service',
  'road',
];
const SHARED_PATHS = ['path', 'track'];
const FOOTWAYS = ['footway', 'pedestrian', 'platform', 'corridor', 'bridleway'];
const BIKE_HIGHWAYS = [...MAIN_ROADS, ...STREETS, ...SHARED_PATHS, 'cycleway'];
const WALK_HIGHWAYS = [...BIKE_HIGHWAYS, ...FOOTWAYS, 'steps'];

const ALLOWED_VALUES = ['yes', 'designated', 'permissive'];
const DENIED_VALUES = [
  'no',
  'private',
  'military',
  'permit',
  'dismount',
  'use_sidepath',
];
const CYCLEWAY_KEYS = ['cycleway', 'cycleway:left', 'cycleway:right'];

function isOneOf(value: string | undefined, values: string[]): boolean {
  return value !== undefined && values.includes(value);
}

/** A mode's own tag overrides the general ones. */
function isDenied(tags: OsmTags, modeValue: string | undefined): boolean {
  const generalValue = tags.motorroad === 'yes' ? 'no' : tags.access;
  return isOneOf(modeValue ?? generalValue, DENIED_VALUES);
}

function getWalkSpeed(tags: OsmTags): number {
  if (!isOneOf(tags.highway, WALK_HIGHWAYS)) return CLOSED;
  if (isDenied(tags, tags.foot)) return CLOSED;
  return tags.highway === 'steps' ? STEPS_SPEED : MAX_SPEEDS.walk;
}

function getBikeSpeed(tags: OsmTags): number {
  const { highway, bicycle } = tags;
  const isOpenFootway =
    isOneOf(highway, FOOTWAYS) && isOneOf(bicycle, ALLOWED_VALUES);
  if (!isOneOf(highway, BIKE_HIGHWAYS) && !isOpenFootway) return CLOSED;
  if (isDenied(tags, bicycle ?? tags.vehicle)) return CLOSED;

  if (highway === 'cycleway' || bicycle === 'designated') {
    return MAX_SPEEDS.bike;
  }
  if (isOneOf(highway, MAIN_ROADS)) return MAIN_ROAD_BIKE_SPEED;
  // Service ways are mostly car parks and yards, and make poor shortcuts.
  const isThroughStreet = isOneOf(highway, STREETS) && highway !== 'service';
  return isThroughStreet ? STREET_BIKE_SPEED : PATH_BIKE_SPEED;
}

function hasContraflowLane(tags: OsmTags): boolean {
  return CYCLEWAY_KEYS.some(
    key =>
      tags[key]?.startsWith('opposite') ||
      isOneOf(tags[`${key}:oneway`], ['no', '-1'])
  );
}

/** Returns the `oneway` value that applies to bicycles. */
function getBikeOneway(tags: OsmTags): string | undefined {
  if (tags['oneway:bicycle']) return tags['oneway:bicycle'];
  if (hasContraflowLane(tags)) return 'no';
  const isRoundabout = isOneOf(tags.junction, ['roundabout', 'circular']);
  return tags.oneway ?? (isRoundabout ? 'yes' : 'no');
}

/** Returns the speeds along and against the way. A closed direction has speed 0. */
export function getWaySpeeds(
  tags: OsmTags,
  mode: StreetMode
): [forward: number, backward: number] {
  if (mode === 'walk') return [getWalkSpeed(tags), getWalkSpeed(tags)];
  const speed = getBikeSpeed(tags);
  const oneway = getBikeOneway(tags);
  return [
    oneway === '-1' ? CLOSED : speed,
    isOneOf(oneway, ['yes', 'true', '1']) ? CLOSED : speed,
  ];
}

export function isRoutableWay(tags: OsmTags): boolean {
  return getWalkSpeed(tags) !== CLOSED || getBikeSpeed(tags) !== CLOSED;
}

export function getWayKind({ highway, footway, cycleway }: OsmTags): WayKind {
  if (footway === 'crossing' || cycleway === 'crossing') return 'crossing';
  if (highway === 'steps' || highway === 'cycleway') return highway;
  return isOneOf(highway, [...FOOTWAYS, ...SHARED_PATHS]) ? 'path' : 'street';
}
