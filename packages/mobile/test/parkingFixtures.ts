import type { ParkingSession, ParkingZone } from '../src/services/generated';
import { createId, createVehicle } from './fixtures';
import type { MockApi } from './mockApi';

export function createZone(overrides?: Partial<ParkingZone>): ParkingZone {
  const outline = [
    [25.58, 45.64],
    [25.6, 45.64],
    [25.59, 45.65],
    [25.58, 45.64],
  ];
  return {
    code: 'A1',
    name: 'Centrul istoric',
    polygon: { type: 'MultiPolygon', coordinates: [[outline]] },
    ratePer15MinMinor: 200,
    maxMinutes: 120,
    billingMode: 'prepaid',
    activeHours: '24/7',
    isFreeNow: false,
    nextChangeAt: null,
    durationLimit: { minutes: 120, reason: 'zone_maximum' },
    ...overrides,
  };
}

/** Runs from 09:28 to 10:13 in the city, so 32 minutes are left at `NOW`. */
export function createParkingSession(
  overrides?: Partial<ParkingSession>
): ParkingSession {
  const orderId = createId(71);
  return {
    id: createId(70),
    vehicleId: createVehicle().id,
    plate: 'BV12ABC',
    zoneCode: 'A1',
    zoneName: 'Centrul istoric',
    ratePer15MinMinor: 200,
    maxMinutes: 120,
    billingMode: 'prepaid',
    status: 'active',
    startAt: '2027-01-11T07:28:00.000Z',
    endAt: '2027-01-11T08:13:00.000Z',
    amountMinor: 600,
    orderIds: [orderId],
    payments: [
      { orderId, durationMinutes: 45, amountMinor: 600, refundedMinor: 0 },
    ],
    pendingOrderId: null,
    extensionLimit: { minutes: 75, reason: 'zone_maximum' },
    ...overrides,
  };
}

export function serveParkingSessions(api: MockApi, ...items: ParkingSession[]) {
  api.setResponse('GET /parking/sessions', { items });
}

/** A rider with one vehicle and no session, standing in zone A1. */
export function serveParkingForm(api: MockApi) {
  api.setResponse('GET /vehicles', { items: [createVehicle()] });
  api.setResponse('GET /parking/zone-detection', {
    zone: createZone(),
    warning: null,
  });
  serveParkingSessions(api);
}
