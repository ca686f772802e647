import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../../src/helpers/time';
import type * as Api from '../../../src/services/generated';
import { STOPS } from '../cannedCity';
import { defineRoute, getInstant, getItem } from '../stubRoute';
import type { StubState } from '../stubState';
import { addPaidOrder } from './orders';

const TARIFF: Api.BikeTariff = { unlockFeeMinor: 200, ratePerMinuteMinor: 20 };

/** Each stop has a station with its id. */
function describeStation({ id, name, lat, lon }: Api.Stop): Api.BikeStation {
  return {
    stationId: id,
    name,
    lat,
    lon,
    capacity: 12,
    bikesAvailable: 7,
    docksAvailable: 5,
    isRenting: true,
    isReturning: true,
    lastReported: getInstant(),
  };
}

function createRide({
  bikeId,
  stationId,
}: Api.StartBikeRideData['body']): Api.BikeRide {
  return {
    id: randomUUID(),
    bikeId,
    status: 'riding',
    failureReason: null,
    lateUnlockState: null,
    startStationId: stationId,
    startStationName: getItem(STOPS, 'id', stationId).name,
    endStationId: null,
    endStationName: null,
    tariff: TARIFF,
    requestedAt: getInstant(),
    unlockDeadline: getInstant(),
    startedAt: getInstant(),
    endedAt: null,
    costMinor: null,
    paymentStatus: null,
    orderId: null,
  };
}

export function createBikeRoutes(state: StubState) {
  const { rides, orders } = state;

  return [
    defineRoute<Api.BikeStationList>('GET /bikes/stations', () => ({
      items: STOPS.map(describeStation),
      tariff: TARIFF,
      qrCodePrefix: 'https://bikes.example/',
    })),
    defineRoute<Api.ListBikeRidesResponse>('GET /bikes/rides', () => ({
      items: rides.filter(({ status }) => status === 'ended'),
    })),
    defineRoute<Api.CurrentBikeRides>('GET /bikes/rides/current', () => ({
      latestRide: rides[0] ?? null,
      unpaidRide: null,
    })),
    defineRoute<Api.BikeRide>('GET /bikes/rides/{id}', ({ path }) =>
      getItem(rides, 'id', path.id)
    ),
    defineRoute<Api.BikeRide, Api.StartBikeRideData>(
      'POST /bikes/rides',
      ({ body }) => {
        const ride = createRide(body);
        rides.unshift(ride);
        return ride;
      }
    ),
    defineRoute<Api.BikeRide, Api.EndBikeRideData>(
      'POST /bikes/rides/{id}/end',
      ({ path, body, headers }) => {
        const ride = getItem(rides, 'id', path.id);
        const minuteCount = Math.ceil(
          (Date.now() - Date.parse(ride.requestedAt)) / MINUTE_MS
        );
        const order = addPaidOrder(state, headers, 'bike', {
          description: { en: 'Bike ride', ro: 'Cursă cu bicicleta' },
          quantity: 1,
          unitPriceMinor:
            TARIFF.unlockFeeMinor + minuteCount * TARIFF.ratePerMinuteMinor,
        });
        return Object.assign(ride, {
          status: 'ended',
          endedAt: order.createdAt,
          endStationId: body.stationId,
          endStationName: getItem(STOPS, 'id', body.stationId).name,
          costMinor: order.amountMinor,
          paymentStatus: 'paid',
          orderId: order.id,
        } satisfies Partial<Api.BikeRide>);
      }
    ),
    defineRoute<Api.Order>('POST /bikes/rides/{id}/pay', ({ path }) =>
      getItem(orders, 'id', getItem(rides, 'id', path.id).orderId ?? undefined)
    ),
  ];
}
