import { randomUUID } from 'node:crypto';
import type * as Api from '../../../src/services/generated';
import {
  defineRoute,
  getInstant,
  getItem,
  type StubRequest,
} from '../stubRoute';
import type { StubState } from '../stubState';
import { addPaidOrder } from './orders';

const ZONE: Api.ParkingZone = {
  code: 'A1',
  name: 'Centrul istoric',
  polygon: {
    type: 'MultiPolygon',
    coordinates: [
      [
        [
          [25.585, 45.642],
          [25.589, 45.639],
          [25.594, 45.643],
          [25.589, 45.646],
          [25.585, 45.642],
        ],
      ],
    ],
  },
  ratePer15MinMinor: 200,
  maxMinutes: 120,
  billingMode: 'prepaid',
  activeHours: '24/7',
  isFreeNow: false,
  nextChangeAt: null,
  durationLimit: { minutes: 120, reason: 'zone_maximum' },
};

function createSession(vehicle: Api.Vehicle): Api.ParkingSession {
  const startAt = getInstant();
  return {
    id: randomUUID(),
    vehicleId: vehicle.id,
    plate: vehicle.plate,
    zoneCode: ZONE.code,
    zoneName: ZONE.name,
    ratePer15MinMinor: ZONE.ratePer15MinMinor,
    maxMinutes: ZONE.maxMinutes,
    billingMode: ZONE.billingMode,
    status: 'active',
    startAt,
    endAt: startAt,
    amountMinor: 0,
    orderIds: [],
    payments: [],
    pendingOrderId: null,
    extensionLimit: ZONE.durationLimit,
  };
}

function listSessions(
  { parkingSessions }: StubState,
  segment = 'active'
): Api.ParkingSession[] {
  if (segment === 'active')
    return parkingSessions.filter(({ endAt }) => endAt > getInstant());
  return parkingSessions
    .filter(({ endAt }) => endAt <= getInstant())
    .map(session => ({ ...session, status: 'ended' }));
}

export function createParkingRoutes(state: StubState) {
  const getSession = (id: string) => getItem(state.parkingSessions, 'id', id);

  function addPaidTime(
    session: Api.ParkingSession,
    { body, headers }: Omit<StubRequest<Api.ExtendParkingSessionData>, 'path'>
  ) {
    const { durationMinutes, expectedAmountMinor: amountMinor } = body;
    const order = addPaidOrder(state, headers, 'parking', {
      description: { en: 'Parking', ro: 'Parcare' },
      quantity: 1,
      unitPriceMinor: amountMinor,
    });
    session.endAt = getInstant(durationMinutes, session.endAt);
    session.amountMinor += amountMinor;
    session.orderIds.push(order.id);
    session.payments.push({
      orderId: order.id,
      durationMinutes,
      amountMinor,
      refundedMinor: 0,
    });
    session.extensionLimit = {
      minutes: (session.extensionLimit?.minutes ?? 0) - durationMinutes,
      reason: 'zone_maximum',
    };
    return { ...session, order };
  }

  return [
    defineRoute<Api.ListParkingZonesResponse>('GET /parking/zones', () => ({
      items: [ZONE],
    })),
    defineRoute<Api.ParkingZone>('GET /parking/zones/{code}', () => ZONE),
    defineRoute<Api.ParkingZoneDetection>(
      'GET /parking/zone-detection',
      () => ({ zone: ZONE, warning: null })
    ),
    defineRoute<Api.ListParkingSessionsResponse>(
      'GET /parking/sessions',
      ({ query }) => ({ items: listSessions(state, query.segment) })
    ),
    defineRoute<Api.ParkingSessionWithOrder, Api.StartParkingSessionData>(
      'POST /parking/sessions',
      request => {
        const session = createSession(
          getItem(state.vehicles, 'id', request.body.vehicleId)
        );
        state.parkingSessions.unshift(session);
        return addPaidTime(session, request);
      }
    ),
    defineRoute<Api.ParkingSessionWithOrder, Api.ExtendParkingSessionData>(
      'POST /parking/sessions/{id}/extend',
      request => addPaidTime(getSession(request.path.id), request)
    ),
    defineRoute<Api.ParkingSession>('GET /parking/sessions/{id}', ({ path }) =>
      getSession(path.id)
    ),
    defineRoute<Api.ParkingSession>(
      'POST /parking/sessions/{id}/stop',
      ({ path }) =>
        Object.assign(getSession(path.id), {
          status: 'ended',
          endAt: getInstant(),
        })
    ),
  ];
}
