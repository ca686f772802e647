import { randomUUID } from 'node:crypto';
import type * as Api from '../../../src/services/generated';
import { CITY, LINE, STOPS } from '../cannedCity';
import { defineRoute, filterByName, getInstant, getItem } from '../stubRoute';
import type { StubState } from '../stubState';

const DEPARTURE_COUNT = 10;
const HEADWAY_MINUTES = 7;
const LIVE_DEPARTURE_COUNT = 2;

function listDepartures(stop: Api.Stop): Api.Departure[] {
  return Array.from({ length: DEPARTURE_COUNT }, (_, index) => {
    const time = getInstant((index + 0.5) * HEADWAY_MINUTES);
    return {
      id: `${stop.id}-${index}`,
      stopId: stop.id,
      platformCode: null,
      line: LINE,
      direction: stop.towards ?? stop.name,
      time,
      scheduledTime: time,
      realtime: index < LIVE_DEPARTURE_COUNT,
      cancelled: false,
    };
  });
}

export function createTransitRoutes(state: StubState) {
  function removeFavourite(stopId?: string) {
    state.favouriteStops = state.favouriteStops.filter(
      item => item.stopId !== stopId
    );
  }

  return [
    defineRoute<Api.City>('GET /city', () => CITY),
    defineRoute<Api.ListStopsResponse>('GET /stops', ({ query }) => ({
      items: filterByName(STOPS, query.query),
    })),
    defineRoute<Api.DepartureBoard>('GET /departures', ({ query }) => {
      const stop = getItem(STOPS, 'id', query.stopId);
      return {
        stop,
        time: getInstant(),
        items: listDepartures(stop),
        alerts: [],
        isTimetableExpired: false,
      };
    }),
    defineRoute<Api.ListFavouriteStopsResponse>('GET /favourite-stops', () => ({
      items: state.favouriteStops,
    })),
    defineRoute<Api.FavouriteStop, Api.AddFavouriteStopData>(
      'POST /favourite-stops',
      ({ body: { stopId } }) => {
        const favourite = {
          id: randomUUID(),
          stopId,
          name: getItem(STOPS, 'id', stopId).name,
        };
        removeFavourite(stopId);
        state.favouriteStops.push(favourite);
        return favourite;
      }
    ),
    defineRoute('DELETE /favourite-stops', ({ query }) =>
      removeFavourite(query.stopId)
    ),
  ];
}
