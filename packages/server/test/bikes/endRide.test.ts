import { describe, expect } from 'vitest';
import {
  completeRide,
  getLatestRide,
  it,
  requestRideEnd,
  requestUnlock,
  sendLegEvent,
  unlockBike,
} from '../support/bikes.js';
import { BIKE_ID } from '../support/bikeSimulator.js';
import { settlePayments } from '../support/payments.js';

describe('POST /bikes/rides/:id/end', () => {
  it('ends the ride when the operator agrees', async ({ server, rider }) => {
    const ride = await unlockBike(server, rider);
    server.clock.advanceTime(754_000);

    const response = await requestRideEnd(rider, ride);

    expect(response.json()).toMatchObject({
      status: 'ended',
      endStationId: 'market',
      costMinor: 460,
    });
  });

  it('refuses a station that takes no returns', async ({ server, rider }) => {
    const ride = await unlockBike(server, rider);

    const response = await requestRideEnd(rider, ride, 'closed');

    expect(response.json().code).toBe('station_not_returning');
  });

  it("passes on the operator's refusal", async ({
    server,
    rider,
    operator,
  }) => {
    const ride = await unlockBike(server, rider);
    operator.settings.behaviour = 'refuse';

    const response = await requestRideEnd(rider, ride);

    expect(response.json().code).toBe('ride_end_refused');
  });

  it('keeps the ride running after a refusal', async ({
    server,
    rider,
    operator,
  }) => {
    const ride = await unlockBike(server, rider);
    operator.settings.behaviour = 'refuse';

    await requestRideEnd(rider, ride);

    expect((await getLatestRide(rider)).status).toBe('riding');
  });

  it('reports an operator that is down', async ({
    server,
    rider,
    operator,
  }) => {
    const ride = await unlockBike(server, rider);
    operator.settings.availability = 'down';

    const response = await requestRideEnd(rider, ride);

    expect(response.json()).toMatchObject({
      status: 503,
      code: 'bike_operator_unavailable',
    });
  });

  it('bills to an earlier docking whose callback was lost', async ({
    server,
    rider,
    operator,
  }) => {
    const ride = await unlockBike(server, rider);
    server.clock.advanceTime(60_000);
    await operator.dockBike(BIKE_ID, 'theatre', { isCallbackLost: true });
    server.clock.advanceTime(300_000);

    const response = await requestRideEnd(rider, ride, 'market');

    expect(response.json()).toMatchObject({
      endStationId: 'theatre',
      costMinor: 220,
    });
  });

  it('refuses a ride that is still unlocking', async ({ rider }) => {
    const ride = (await requestUnlock(rider)).json();

    const response = await requestRideEnd(rider, ride);

    expect(response.json().code).toBe('ride_not_started');
  });

  it('returns an ended ride unchanged', async ({ server, rider }) => {
    const ride = await completeRide(server, rider);

    const response = await requestRideEnd(rider, ride, 'theatre');

    expect(response.json()).toEqual(ride);
  });

  it('charges once together with a dock event', async ({
    server,
    rider,
    operator,
    startBikeServer,
  }) => {
    const replica = await startBikeServer();
    const ride = await unlockBike(server, rider);

    await Promise.all([
      requestRideEnd(rider, ride),
      sendLegEvent(replica, operator, { event: 'FINISH' }),
      requestRideEnd(rider, ride),
      sendLegEvent(server, operator, { event: 'FINISH' }),
    ]);
    await settlePayments(server);

    expect(await server.paymentGateway.getBalanceMinor()).toBe(220);
  });
});
