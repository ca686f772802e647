import { describe, expect } from 'vitest';
import { MINUTE_MS } from '../../src/helpers/time.js';
import { createDriver, publishZones } from '../parking/support.js';
import {
  completeRide,
  it,
  requestUnlock,
  unlockBike,
} from '../support/bikes.js';
import {
  completePurchase,
  createPayingRider,
  MONTHLY_PASS,
  purchaseProduct,
} from '../support/payments.js';

async function getDeletionStatus(rider) {
  return (await rider.get('/me/deletion')).json();
}

async function listRefusalBlockers(rider) {
  return (await rider.post('/me/deletion')).json().blockers;
}

describe('a deletion request', () => {
  it('is refused while a ticket is valid', async ({ server, rider }) => {
    await completePurchase(server, rider);

    expect((await rider.post('/me/deletion')).json()).toMatchObject({
      status: 409,
      code: 'deletion_blocked',
      blockers: [
        {
          kind: 'ticket',
          productName: { en: '60-minute ticket' },
          endsAt: '2027-01-11T08:00:00.000Z',
        },
      ],
    });
  });

  it('changes nothing when it is refused', async ({ server, rider }) => {
    await completePurchase(server, rider);

    await rider.post('/me/deletion');

    expect((await rider.get('/me')).json().deletionRequestedAt).toBeNull();
  });

  it('is accepted once the ticket has expired', async ({ server, rider }) => {
    await completePurchase(server, rider);
    server.clock.advanceTime(61 * MINUTE_MS);

    expect((await rider.post('/me/deletion')).statusCode).toBe(202);
  });

  it('is refused while a payment is pending', async ({ rider }) => {
    await purchaseProduct(rider);

    expect(await listRefusalBlockers(rider)).toMatchObject([
      { kind: 'payment', endsAt: '2027-01-11T07:10:00.000Z' },
    ]);
  });

  it('is refused during a parking session', async ({ server }) => {
    await publishZones(server);
    const driver = await createDriver(server);
    await driver.startSession();

    expect(await listRefusalBlockers(driver)).toMatchObject([
      { kind: 'parking', plate: 'BV12ABC', endsAt: '2027-01-11T07:45:00.000Z' },
    ]);
  });

  it('is refused while a parking session awaits payment', async ({
    server,
  }) => {
    await publishZones(server);
    const driver = await createDriver(server);
    await driver.requestSession();

    expect(await listRefusalBlockers(driver)).toMatchObject([
      { kind: 'parking' },
    ]);
  });

  it('is refused while a bike is unlocking', async ({ rider }) => {
    await requestUnlock(rider);

    expect(await listRefusalBlockers(rider)).toMatchObject([{ kind: 'ride' }]);
  });

  it('is refused during a ride', async ({ server, rider }) => {
    const ride = await unlockBike(server, rider);

    expect(await listRefusalBlockers(rider)).toMatchObject([
      { kind: 'ride', id: ride.id, endsAt: null },
    ]);
  });

  it('is accepted with a subscription', async ({ server, rider }) => {
    await completePurchase(server, rider, MONTHLY_PASS);

    expect((await rider.post('/me/deletion')).statusCode).toBe(202);
  });

  it('is accepted with an unpaid ride', async ({ server }) => {
    const rider = await createPayingRider(server, 'decline');
    await completeRide(server, rider);

    expect((await rider.post('/me/deletion')).statusCode).toBe(202);
  });

  it('excludes a concurrent purchase', async ({ server }) => {
    const riders = await Promise.all(
      Array.from({ length: 12 }, () => createPayingRider(server))
    );

    const successCounts = await Promise.all(
      riders.map(async rider => {
        const responses = await Promise.all([
          purchaseProduct(rider),
          rider.post('/me/deletion'),
        ]);
        return responses.filter(({ statusCode }) => statusCode < 300).length;
      })
    );

    expect(new Set(successCounts)).toEqual(new Set([1]));
  });
});

describe('GET /me/deletion', () => {
  it("ignores another rider's ticket", async ({ server, rider }) => {
    await completePurchase(server, await createPayingRider(server));

    expect(await getDeletionStatus(rider)).toEqual({
      blockers: [],
      forfeitedDayCount: 0,
      unpaidRide: null,
    });
  });

  it('counts the paid days of a subscription', async ({ server, rider }) => {
    await completePurchase(server, rider, MONTHLY_PASS);

    expect((await getDeletionStatus(rider)).forfeitedDayCount).toBe(30);
  });

  it('offers an unpaid ride for payment', async ({ server }) => {
    const rider = await createPayingRider(server, 'decline');
    const ride = await completeRide(server, rider);

    expect((await getDeletionStatus(rider)).unpaidRide).toEqual({
      id: ride.id,
      amountMinor: 400,
    });
  });
});
