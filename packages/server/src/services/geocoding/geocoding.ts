// Place search and reverse geocoding. Either dataset may be missing: stops come
// from the timetable, everything else from OpenStreetMap.
import type { Config } from '../../config/config.js';
import type { StopEntry } from '../../planner/departures/stopDirectory.js';
import type { Coordinates } from '../../planner/geometry/distance.js';
import {
  describePlace,
  findPlaceAt,
} from '../../planner/places/describePoint.js';
import { matchAddresses } from '../../planner/places/matchAddresses.js';
import { matchBranches } from '../../planner/places/matchBranches.js';
import type { Place, SearchablePlace } from '../../planner/places/placeData.js';
import { buildPlaceIndex } from '../../planner/places/placeIndex.js';
import {
  findNearest,
  findNearestInIndex,
} from '../../planner/places/proximity.js';
import { rankPlaces } from '../../planner/places/rankPlaces.js';
import { shortenQuery } from '../../planner/places/shortenQuery.js';
import type { TimetableStore } from '../transit/timetableStore.js';
import type { PlaceStore } from './placeStore.js';

const STOP_PROMINENCE = 0.45;
const STOP_RADIUS_METRES = 300;
const AIRPORT_RADIUS_METRES = 4000;
const AIRPORT_WORDS = ['aeroport', 'airport'];
const SHORT_QUERY_FACTOR = 0.85;
const EMPTY_INDEX = buildPlaceIndex({ landmarks: [], streets: [] });

interface GeocodingContext {
  config: Pick<Config, 'CITY_NAME'>;
  placeStore: Pick<PlaceStore, 'getValue'>;
  timetableStore: Pick<TimetableStore, 'getValue'>;
}

function getPlaceIndex({ placeStore }: GeocodingContext) {
  return placeStore.getValue() ?? EMPTY_INDEX;
}

function toStopPlace({ name, lat, lon }: StopEntry): SearchablePlace {
  return {
    name,
    category: 'stop',
    description: null,
    lat,
    lon,
    prominence: STOP_PROMINENCE,
    keywords: '',
  };
}

function matchPlaces(context: GeocodingContext, query: string) {
  const index = getPlaceIndex(context);
  const stopNames = context.timetableStore.getValue()?.stopTextIndex;
  const stopMatches = stopNames?.searchItems(query) ?? [];
  return [
    ...index.landmarkNames.searchItems(query),
    ...index.streetNames.searchItems(query),
    ...matchAddresses(index, query),
    ...stopMatches.map(match => ({ ...match, item: toStopPlace(match.item) })),
  ];
}

/** Matches `query` as typed and shortened, or else as a place with its location. */
function matchQuery(context: GeocodingContext, query: string) {
  const shortQuery = shortenQuery(query, context.config.CITY_NAME);
  const shortMatches = shortQuery ? matchPlaces(context, shortQuery) : [];
  const matches = [
    ...matchPlaces(context, query),
    ...shortMatches.map(({ item, score }) => ({
      item,
      score: score * SHORT_QUERY_FACTOR,
    })),
  ];
  return matches.length > 0
    ? matches
    : matchBranches(getPlaceIndex(context), shortQuery ?? query);
}

/** An airport's centre lies on its runway; its stop is at the terminal. */
function moveToTerminal(context: GeocodingContext, place: Place): Place {
  const stopNames = context.timetableStore.getValue()?.stopTextIndex;
  if (place.category !== 'airport' || !stopNames) return place;

  const stops = AIRPORT_WORDS.flatMap(word => stopNames.searchItems(word)).map(
    match => match.item
  );
  const { lat, lon } =
    findNearest(stops, place, AIRPORT_RADIUS_METRES) ?? place;
  return { ...place, lat, lon };
}

function addDescription(context: GeocodingContext, place: Place): Place {
  const index = getPlaceIndex(context);
  const { name, category, lat, lon } = place;
  return { name, category, lat, lon, description: describePlace(index, place) };
}

/** Without `origin`, distance counts from the city's centre. */
export function searchPlaces(
  context: GeocodingContext,
  query: string,
  origin = context.timetableStore.getValue()?.serviceArea.centre
): Place[] {
  return rankPlaces(matchQuery(context, query), origin).map(place =>
    addDescription(context, moveToTerminal(context, place))
  );
}

/** Returns null where nothing with a name lies near `point`. */
export function reverseGeocode(
  context: GeocodingContext,
  point: Coordinates
): Place | null {
  const place = findPlaceAt(getPlaceIndex(context), point);
  if (place) return addDescription(context, place);

  const stops = context.timetableStore.getValue()?.stopPointIndex;
  const stop = stops && findNearestInIndex(stops, point, STOP_RADIUS_METRES);
  return stop ? addDescription(context, toStopPlace(stop)) : null;
}
