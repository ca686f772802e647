import { describe, expect } from 'vitest';
import {
  getLatestRide,
  it,
  requestUnlock,
  sendLegEvent,
  unlockBike,
} from '../support/bikes.js';
import { BIKE_ID, type BikeSimulator } from '../support/bikeSimulator.js';
import { settlePayments } from '../support/payments.js';
import type { TestRider } from '../support/riders.js';
import type { TestServer } from '../support/testServer.js';

interface Participants {
  server: TestServer;
  rider: TestRider;
  operator: BikeSimulator;
}

/** Leaves an unlock without the operator's confirmation for `durationMs`. */
async function delayUnlock(
  { server, rider, operator }: Participants,
  durationMs: number
) {
  operator.settings.behaviour = 'confirm_late';
  await unlockBike(server, rider);
  server.clock.advanceTime(durationMs);
}

describe('an unlock that the operator refuses', () => {
  it('fails at once', async ({ server, rider, operator }) => {
    operator.settings.behaviour = 'refuse';

    expect(await unlockBike(server, rider)).toMatchObject({
      status: 'failed',
      failureReason: 'refused',
    });
  });

  it('leaves the rider free to try again', async ({
    server,
    rider,
    operator,
  }) => {
    operator.settings.behaviour = 'refuse';
    await unlockBike(server, rider);
    operator.settings.behaviour = 'confirm';

    expect((await unlockBike(server, rider)).status).toBe('riding');
  });
});

describe('an unlock of a bike at another station', () => {
  it('fails as wrong_station', async ({ server, rider, operator }) => {
    operator.settings.behaviour = 'report_other_station';

    expect((await unlockBike(server, rider)).failureReason).toBe(
      'wrong_station'
    );
  });

  it('is cancelled before the booking is committed', async ({
    server,
    rider,
    operator,
  }) => {
    operator.settings.behaviour = 'report_other_station';

    await unlockBike(server, rider);

    expect(operator.legs).toMatchObject([
      { state: 'CANCELLED', isCommitted: false },
    ]);
  });
});

describe('an unlock without confirmation', () => {
  it('accepts a callback just inside 20 s', async ({
    server,
    rider,
    operator,
  }) => {
    await delayUnlock({ server, rider, operator }, 19_999);

    await operator.releaseBike(BIKE_ID);

    expect((await getLatestRide(rider)).status).toBe('riding');
  });

  it('finds a confirmation whose callback was lost', async ({
    server,
    rider,
    operator,
  }) => {
    await delayUnlock({ server, rider, operator }, 4000);
    operator.startLeg(operator.getLastLeg(BIKE_ID));

    await server.runDueJobs();

    expect((await getLatestRide(rider)).status).toBe('riding');
  });

  it('fails free after 20 s, before any job runs', async ({
    server,
    rider,
    operator,
  }) => {
    await delayUnlock({ server, rider, operator }, 20_000);

    expect(await getLatestRide(rider)).toMatchObject({
      status: 'failed',
      failureReason: 'timeout',
      costMinor: null,
      orderId: null,
    });
  });

  it('is cancelled by a server that starts afterwards', async ({
    server,
    rider,
    operator,
    startBikeServer,
  }) => {
    await delayUnlock({ server, rider, operator }, 20_000);
    await server.app.close();

    await (await startBikeServer()).runDueJobs();

    expect(operator.legs).toMatchObject([{ state: 'CANCELLED' }]);
  });

  it('opens no lock when the job starts after the deadline', async ({
    server,
    rider,
    operator,
  }) => {
    await requestUnlock(rider);
    server.clock.advanceTime(20_000);

    await server.runDueJobs();

    expect(operator.exchanges).toEqual([]);
  });

  it('is retried after a short outage', async ({ server, rider, operator }) => {
    operator.settings.availability = 'down';
    await requestUnlock(rider);
    await server.attemptDueJobs();
    operator.settings.availability = 'up';

    await server.runDueJobs();

    expect((await getLatestRide(rider)).status).toBe('riding');
  });
});

describe('a confirmation after 20 s', () => {
  it('marks the failed ride as unlocked', async ({
    server,
    rider,
    operator,
  }) => {
    await delayUnlock({ server, rider, operator }, 25_000);

    await operator.releaseBike(BIKE_ID);

    expect(await getLatestRide(rider)).toMatchObject({
      status: 'failed',
      lateUnlockState: 'unlocked',
    });
  });

  it('is cancelled with the operator again', async ({
    server,
    rider,
    operator,
  }) => {
    await delayUnlock({ server, rider, operator }, 25_000);
    await server.runDueJobs();
    await operator.releaseBike(BIKE_ID);

    await server.runDueJobs();

    expect(operator.legs).toMatchObject([{ state: 'CANCELLED' }]);
  });

  it('is not billed when the bike is docked', async ({
    server,
    rider,
    operator,
  }) => {
    await delayUnlock({ server, rider, operator }, 25_000);
    await operator.releaseBike(BIKE_ID);

    await operator.dockBike(BIKE_ID, 'market');
    await settlePayments(server);

    expect((await rider.get('/orders')).json().items).toEqual([]);
  });

  it('does not undo a docking that arrived first', async ({
    server,
    rider,
    operator,
  }) => {
    await delayUnlock({ server, rider, operator }, 25_000);
    await sendLegEvent(server, operator, { event: 'FINISH' });

    await sendLegEvent(server, operator, { event: 'SET_IN_USE' });

    expect((await getLatestRide(rider)).lateUnlockState).toBe('docked');
  });
});
