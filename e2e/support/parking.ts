import { randomInt } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { ParkingSession } from '../../packages/mobile/src/services/generated';
import type { Rider, RiderOptions } from './riders';

export const PARKING_LINK = 'drumo://parking';

/** The sample town's round-the-clock zones. B1 bills by the minute. */
const RATES_MINOR = { A1: 200, B1: 150 };

interface SessionOptions {
  zoneCode?: keyof typeof RATES_MINOR;
  durationMinutes?: number;
  vehicleId?: string;
}

/** Tests share one server, where a plate has one session across all accounts. */
export function generatePlate(): string {
  const letters = Array.from(
    { length: 3 },
    () => 'ABCDEFGHJKLMNPRSTUVZ'[randomInt(20)]
  );
  return `BV${randomInt(10, 100)}${letters.join('')}`;
}

export function createDriver(): RiderOptions {
  return { cardBehaviour: 'approve', plate: generatePlate() };
}

export function requestSession(rider: Rider, options: SessionOptions = {}) {
  const {
    zoneCode = 'A1',
    durationMinutes = 45,
    vehicleId = rider.vehicleId,
  } = options;
  return rider.api.post<ParkingSession>('/parking/sessions', {
    vehicleId,
    zoneCode,
    durationMinutes,
    paymentMethodId: rider.paymentMethodId,
    expectedAmountMinor: (durationMinutes / 15) * RATES_MINOR[zoneCode],
  });
}

export async function waitForPayment(rider: Rider, sessionId: string) {
  await expect
    .poll(() => rider.api.get(`/parking/sessions/${sessionId}`))
    .toMatchObject({ status: 'active', pendingOrderId: null });
}

/** Returns the id of a paid session. */
export async function startSession(rider: Rider, options?: SessionOptions) {
  const { id } = await requestSession(rider, options);
  await waitForPayment(rider, id);
  return id;
}

export function advanceSessions({ api, email }: Rider, minutes: number) {
  return api.post('/dev/parking/advance', { email, minutes });
}

export function waitForZone(page: Page) {
  return page.getByText('/ 15 min').last().waitFor();
}
