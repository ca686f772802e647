import { describe, expect } from 'vitest';
import { BIKE_CALLBACK_API_KEY } from '../support/bikeDependencies.js';
import {
  completeRide,
  getLatestRide,
  it,
  sendLegEvent,
  unlockBike,
} from '../support/bikes.js';
import { BIKE_ID } from '../support/bikeSimulator.js';

describe('a docking', () => {
  it.for([
    { durationMs: 60_000, costMinor: 220 },
    { durationMs: 61_000, costMinor: 240 },
  ])(
    'after $durationMs ms ends the ride at $costMinor bani',
    async ({ durationMs, costMinor }, { server, rider, operator }) => {
      await unlockBike(server, rider);
      server.clock.advanceTime(durationMs);

      await operator.dockBike(BIKE_ID, 'market');

      expect(await getLatestRide(rider)).toMatchObject({
        status: 'ended',
        endStationName: 'Piață',
        costMinor,
      });
    }
  );

  it.for([
    { time: '2027-01-11T09:02:00+02:00', endedAt: '2027-01-11T07:02:00.000Z' },
    { time: '2027-01-11T23:00:00Z', endedAt: '2027-01-11T07:05:00.000Z' },
    { time: '2027-01-11T01:00:00Z', endedAt: '2027-01-11T07:00:00.000Z' },
  ])(
    'at $time that arrives at 07:05 is billed to $endedAt',
    async ({ time, endedAt }, { server, rider, operator }) => {
      await unlockBike(server, rider);
      server.clock.setTime('2027-01-11T07:05:00Z');

      await sendLegEvent(server, operator, { event: 'FINISH', time });

      expect((await getLatestRide(rider)).endedAt).toBe(endedAt);
    }
  );

  it("is found by the job, at the dock's time, when its callback is lost", async ({
    server,
    rider,
    operator,
  }) => {
    await unlockBike(server, rider);
    server.clock.advanceTime(120_000);
    await operator.dockBike(BIKE_ID, 'market', { isCallbackLost: true });
    server.clock.advanceTime(300_000);

    await server.runScheduledJob('check_open_bike_rides');
    await server.runDueJobs();

    expect(await getLatestRide(rider)).toMatchObject({
      status: 'ended',
      costMinor: 240,
    });
  });

  it('is billed by the tariff at the start of the ride', async ({
    server,
    rider,
    operator,
    startBikeServer,
  }) => {
    await unlockBike(server, rider);
    const repricedServer = await startBikeServer({
      environment: { BIKE_UNLOCK_FEE_MINOR: '900' },
    });

    await sendLegEvent(repricedServer, operator, { event: 'FINISH' });

    expect((await getLatestRide(rider)).costMinor).toBe(220);
  });

  it('ends the ride at a station that the feed lacks', async ({
    server,
    rider,
    operator,
  }) => {
    await unlockBike(server, rider);

    await sendLegEvent(server, operator, {
      event: 'FINISH',
      asset: { id: BIKE_ID, stationId: 'depot' },
    });

    expect(await getLatestRide(rider)).toMatchObject({
      status: 'ended',
      endStationName: null,
    });
  });

  it('ends a ride whose confirmation arrives after it', async ({
    server,
    rider,
    operator,
  }) => {
    operator.settings.behaviour = 'confirm_late';
    await unlockBike(server, rider);

    await sendLegEvent(server, operator, { event: 'FINISH' });
    await sendLegEvent(server, operator, { event: 'SET_IN_USE' });

    expect(await getLatestRide(rider)).toMatchObject({
      status: 'ended',
      costMinor: 220,
    });
  });
});

describe('POST /webhooks/bikes/legs/:legId/events', () => {
  it.for(['SET_IN_USE', 'PAUSE'])(
    'leaves a running ride unchanged on %s',
    async (event, { server, rider, operator }) => {
      const ride = await unlockBike(server, rider);
      server.clock.advanceTime(90_000);

      await sendLegEvent(server, operator, { event });

      expect(await getLatestRide(rider)).toEqual(ride);
    }
  );

  it.for(['SET_IN_USE', 'FINISH', 'CANCEL'])(
    'leaves an ended ride unchanged on %s',
    async (event, { server, rider, operator }) => {
      const ride = await completeRide(server, rider);
      server.clock.advanceTime(90_000);

      await sendLegEvent(server, operator, { event });

      expect(await getLatestRide(rider)).toEqual(ride);
    }
  );

  it('makes a running ride free on CANCEL', async ({
    server,
    rider,
    operator,
  }) => {
    await unlockBike(server, rider);

    await sendLegEvent(server, operator, { event: 'CANCEL' });

    expect(await getLatestRide(rider)).toMatchObject({
      failureReason: 'cancelled',
      costMinor: null,
    });
  });

  it('refuses a wrong key', async ({ server, rider, operator }) => {
    await unlockBike(server, rider);

    const response = await sendLegEvent(
      server,
      operator,
      { event: 'CANCEL' },
      'wrong'
    );

    expect(response.statusCode).toBe(401);
  });

  it('refuses an empty key when none is configured', async ({
    startServer,
  }) => {
    const server = await startServer({
      environment: { BIKE_CALLBACK_API_KEY: '' },
    });

    const response = await server.guest.post(
      '/webhooks/bikes/legs/1/events',
      {}
    );

    expect(response.statusCode).toBe(401);
  });

  it('answers 404 for an unknown leg', async ({ server }) => {
    const response = await server.guest.post(
      '/webhooks/bikes/legs/1/events',
      { event: 'FINISH', time: '2027-01-11T07:00:00Z' },
      { 'x-api-key': BIKE_CALLBACK_API_KEY }
    );

    expect(response.json()).toMatchObject({
      status: 404,
      detail: 'Leg 1 not found',
    });
  });
});
