import { encode } from '@mapbox/polyline';
import type * as Api from '../../../src/services/generated';
import { CENTRAL_STOP, CENTRE, LINE, STATION_STOP, STOPS } from '../cannedCity';
import { defineRoute, filterByName, getInstant } from '../stubRoute';

const PLACES: Api.Place[] = STOPS.map(({ name, lat, lon }) => ({
  name,
  lat,
  lon,
  category: 'stop',
  description: null,
}));

function describePath(from: Api.Coordinates, to: Api.Coordinates) {
  return {
    from,
    to,
    geometry: encode([
      [from.lat, from.lon],
      [to.lat, to.lon],
    ]),
  };
}

/** Every search finds the same walk and bus ride, from the centre to the station. */
function createJourney(departure: string, index: number): Api.Journey {
  const boarding = getInstant(5, departure);
  const arrival = getInstant(18, departure);
  const walk: Api.WalkLeg = {
    ...describePath(CENTRE, CENTRAL_STOP),
    mode: 'walk',
    fromName: null,
    toName: CENTRAL_STOP.name,
    start: departure,
    end: boarding,
    distanceMetres: 330,
    steps: [],
    isEstimated: true,
  };
  const ride: Api.BusLeg = {
    ...describePath(CENTRAL_STOP, STATION_STOP),
    mode: 'bus',
    fromName: CENTRAL_STOP.name,
    toName: STATION_STOP.name,
    start: boarding,
    end: arrival,
    distanceMetres: 2900,
    line: LINE,
    direction: STATION_STOP.name,
    fromStopId: CENTRAL_STOP.id,
    toStopId: STATION_STOP.id,
    realtime: index === 0,
    delaySec: 0,
    intermediateStops: [],
  };
  return {
    id: `journey-${index}`,
    durationSec: 18 * 60,
    departure,
    arrival,
    walkingMetres: walk.distanceMetres,
    transferCount: 0,
    legs: [walk, ride],
    fareZones: ['urban'],
    suggestedTicket: {
      productId: 'timed-60',
      priceMinor: 400,
      earliestPurchase: getInstant(-60, arrival),
    },
    bikeCostMinor: null,
  };
}

export const planRoutes = [
  defineRoute<Api.SearchPlacesResponse>(
    'GET /geocoding/search',
    ({ query }) => ({ items: filterByName(PLACES, query.query) })
  ),
  defineRoute<Api.ReverseGeocodeResponse>('GET /geocoding/reverse', () => ({
    place: null,
  })),
  defineRoute<Api.ListJourneysResponse>('GET /journeys', ({ query }) => ({
    items: [2, 9, 16]
      .map(minutes => getInstant(minutes, query.time))
      .map(createJourney),
  })),
];
