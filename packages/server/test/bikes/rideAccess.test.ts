import { describe, expect } from 'vitest';
import {
  completeRide,
  it,
  requestRideEnd,
  requestUnlock,
  unlockBike,
} from '../support/bikes.js';
import {
  createIdempotencyHeaders,
  createPayingRider,
} from '../support/payments.js';

describe("another rider's ride", () => {
  it('cannot be read', async ({ server, rider }) => {
    const ride = await unlockBike(
      server,
      await createPayingRider(server, 'approve')
    );

    expect((await rider.get(`/bikes/rides/${ride.id}`)).statusCode).toBe(404);
  });

  it('cannot be ended', async ({ server, rider }) => {
    const ride = await unlockBike(
      server,
      await createPayingRider(server, 'approve')
    );

    expect((await requestRideEnd(rider, ride)).statusCode).toBe(404);
  });

  it('cannot be paid', async ({ server, rider }) => {
    const ride = await completeRide(
      server,
      await createPayingRider(server, 'decline')
    );

    const response = await rider.post(
      `/bikes/rides/${ride.id}/pay`,
      { paymentMethodId: rider.paymentMethodId, expectedAmountMinor: 400 },
      createIdempotencyHeaders()
    );

    expect(response.statusCode).toBe(404);
  });

  it('is not listed', async ({ server, rider }) => {
    await unlockBike(server, await createPayingRider(server, 'approve'));

    expect((await rider.get('/bikes/rides')).json()).toEqual({ items: [] });
  });

  it('is not current', async ({ server, rider }) => {
    await completeRide(server, await createPayingRider(server, 'decline'));

    const response = await rider.get('/bikes/rides/current');

    expect(response.json()).toEqual({ latestRide: null, unpaidRide: null });
  });

  it('is not replayed by its Idempotency-Key', async ({ server, rider }) => {
    const headers = createIdempotencyHeaders();
    await requestUnlock(
      await createPayingRider(server, 'approve'),
      {},
      headers
    );

    const response = await requestUnlock(rider, {}, headers);

    expect(response.json().code).toBe('bike_in_use');
  });
});

describe("a rider's own rides", () => {
  it('can be read by id', async ({ server, rider }) => {
    const ride = await unlockBike(server, rider);

    expect((await rider.get(`/bikes/rides/${ride.id}`)).json()).toEqual(ride);
  });

  it('are listed newest first, 20 a page', async ({ server, rider }) => {
    for (let bikeNumber = 1; bikeNumber <= 22; bikeNumber += 1) {
      await requestUnlock(rider, { bikeId: String(bikeNumber) });
      await server.runDueJobs();
      server.clock.advanceTime(1000);
    }
    const { nextCursor } = (await rider.get('/bikes/rides')).json();

    const response = await rider.get(`/bikes/rides?cursor=${nextCursor}`);

    expect(response.json().items).toMatchObject([
      { bikeId: '2' },
      { bikeId: '1' },
    ]);
  });
});
