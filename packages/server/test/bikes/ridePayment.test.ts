import { describe, expect } from 'vitest';
import {
  completeRide,
  getLatestRide,
  it,
  requestRideEnd,
  requestUnlock,
  unlockBike,
} from '../support/bikes.js';
import {
  addCard,
  createIdempotencyHeaders,
  createPayingRider,
  settlePayments,
} from '../support/payments.js';
import type { TestRider } from '../support/riders.js';
import type { TestServer } from '../support/testServer.js';

async function createIndebtedRider(server: TestServer) {
  const rider = await createPayingRider(server, 'decline');
  await completeRide(server, rider);
  return rider;
}

async function payLatestRide(rider: TestRider, paymentMethodId: string) {
  const ride = await getLatestRide(rider);
  return rider.post(
    `/bikes/rides/${ride.id}/pay`,
    { paymentMethodId, expectedAmountMinor: 400 },
    createIdempotencyHeaders()
  );
}

describe("a ride's charge", () => {
  it('marks the ride as paid', async ({ server, rider }) => {
    expect((await completeRide(server, rider)).paymentStatus).toBe('paid');
  });

  it('has a receipt with the fee and the minutes', async ({
    server,
    rider,
  }) => {
    const ride = await completeRide(server, rider);

    const response = await rider.get(`/orders/${ride.orderId}/receipt`);

    expect(response.json()).toMatchObject({
      totalMinor: 400,
      details: { en: 'Bike 1001 · Teatru – Piață' },
      lines: [
        { quantity: 1, unitPriceMinor: 200 },
        { quantity: 10, unitPriceMinor: 20 },
      ],
    });
  });

  it('leaves an ended, unpaid ride when it is declined', async ({ server }) => {
    const rider = await createIndebtedRider(server);

    const response = await rider.get('/bikes/rides/current');

    expect(response.json().unpaidRide).toMatchObject({
      status: 'ended',
      costMinor: 400,
    });
  });

  it('leaves an unpaid ride with an order when the card expired on the way', async ({
    server,
    rider,
  }) => {
    const ride = await unlockBike(server, rider);
    await server.database
      .updateTable('paymentMethods')
      .set({ expYear: 2026 })
      .execute();

    await requestRideEnd(rider, ride);
    await settlePayments(server);

    expect(await getLatestRide(rider)).toMatchObject({
      paymentStatus: 'unpaid',
      orderId: expect.any(String),
    });
  });
});

describe('an unpaid ride', () => {
  it('blocks the next unlock', async ({ server }) => {
    const response = await requestUnlock(await createIndebtedRider(server));

    expect(response.json().code).toBe('ride_unpaid');
  });

  it('stops blocking once another card has paid it', async ({ server }) => {
    const rider = await createIndebtedRider(server);

    await payLatestRide(rider, await addCard(server, rider, 'approve'));
    await settlePayments(server);

    expect((await requestUnlock(rider)).statusCode).toBe(201);
  });

  it('keeps blocking while a challenge is open', async ({ server }) => {
    const rider = await createIndebtedRider(server);

    await payLatestRide(rider, await addCard(server, rider, 'challenge'));

    expect((await requestUnlock(rider)).json().code).toBe('ride_unpaid');
  });

  it('is charged once by two concurrent payments', async ({ server }) => {
    const rider = await createIndebtedRider(server);
    const cardId = await addCard(server, rider, 'approve');

    await Promise.all([
      payLatestRide(rider, cardId),
      payLatestRide(rider, cardId),
    ]);
    await settlePayments(server);

    expect(await server.paymentGateway.getBalanceMinor()).toBe(400);
  });
});

describe('POST /bikes/rides/:id/pay', () => {
  it('refuses a paid ride', async ({ server, rider }) => {
    await completeRide(server, rider);

    const response = await payLatestRide(rider, rider.paymentMethodId);

    expect(response.json().code).toBe('ride_not_payable');
  });

  it('refuses a ride whose automatic charge is open', async ({
    server,
    rider,
  }) => {
    await requestRideEnd(rider, await unlockBike(server, rider));

    const response = await payLatestRide(rider, rider.paymentMethodId);

    expect(response.json().code).toBe('ride_payment_pending');
  });
});

describe('removing a card during a ride', () => {
  it('is refused for the last card', async ({ server, rider }) => {
    await unlockBike(server, rider);

    const response = await rider.delete(
      `/payment-methods/${rider.paymentMethodId}`
    );

    expect(response.json().code).toBe('card_in_use');
  });

  it('is allowed when another card remains', async ({ server, rider }) => {
    await addCard(server, rider, 'challenge');
    await unlockBike(server, rider);

    const response = await rider.delete(
      `/payment-methods/${rider.paymentMethodId}`
    );

    expect(response.statusCode).toBe(204);
  });
});
