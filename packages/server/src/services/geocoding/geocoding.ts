// Place search and reverse geocoding. Either dataset may be missing: stops come
// from the timetable, everything else from OpenStreetMap.
import type { StopEntry } from '../../planner/departures/stopDirectory.js';
import type { Coordinates } from '../../planner/geometry/distance.js';
import {
  describePlace,
  findPlaceAt,
} from '../../planner/places/describePoint.js';
import { matchAddresses } from '../../planner/places/matchAddresses.js';
import type { Place, SearchablePlace } from '../../planner/places/placeData.js';
import { buildPlaceIndex } from '../../planner/places/placeIndex.js';
import { findNearestInIndex } from '../../planner/places/proximity.js';
import { rankPlaces } from '../../planner/places/rankPlaces.js';
import { splitWords } from '../../planner/search/splitWords.js';
import type { ServiceContext } from '../context.js';
import type { TimetableStore } from '../transit/timetableStore.js';
import type { PlaceStore } from './placeStore.js';

const STOP_PROMINENCE = 0.45;
const STOP_RADIUS_METRES = 300;
const EMPTY_INDEX = buildPlaceIndex({ landmarks: [], streets: [] });

interface GeocodingContext extends Pick<ServiceContext, 'config'> {
  placeStore: PlaceStore;
  timetableStore: TimetableStore;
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
  const index = context.placeStore.getValue() ?? EMPTY_INDEX;
  const stopNames = context.timetableStore.getValue()?.stopTextIndex;
  const stopMatches = stopNames?.searchItems(query) ?? [];
  return [
    ...index.landmarkNames.searchItems(query),
    ...index.streetNames.searchItems(query),
    ...matchAddresses(index, query),
    ...stopMatches.map(match => ({ ...match, item: toStopPlace(match.item) })),
  ];
}

function addDescription(context: GeocodingContext, place: Place): Place {
  const index = context.placeStore.getValue() ?? EMPTY_INDEX;
  const { name, category, lat, lon } = place;
  return { name, category, lat, lon, description: describePlace(index, place) };
}

function removeCityName(query: string, cityName: string): string {
  const cityWords = splitWords(cityName);
  return splitWords(query)
    .filter(word => !cityWords.includes(word))
    .join(' ');
}

/** Without `origin`, distance counts from the city's centre. */
export function searchPlaces(
  context: GeocodingContext,
  query: string,
  origin = context.timetableStore.getValue()?.serviceArea.centre
): Place[] {
  let matches = matchPlaces(context, query);
  if (matches.length === 0) {
    const shortQuery = removeCityName(query, context.config.CITY_NAME);
    matches = matchPlaces(context, shortQuery);
  }
  return rankPlaces(matches, origin).map(place =>
    addDescription(context, place)
  );
}

/** Returns null where nothing with a name lies near `point`. */
export function reverseGeocode(
  context: GeocodingContext,
  point: Coordinates
): Place | null {
  const place = findPlaceAt(
    context.placeStore.getValue() ?? EMPTY_INDEX,
    point
  );
  if (place) return addDescription(context, place);

  const stops = context.timetableStore.getValue()?.stopPointIndex;
  const stop = stops && findNearestInIndex(stops, point, STOP_RADIUS_METRES);
  return stop ? addDescription(context, toStopPlace(stop)) : null;
}
