import { describe, expect } from 'vitest';
import {
  getLatestRide,
  it,
  requestUnlock,
  unlockBike,
} from '../support/bikes.js';
import {
  createIdempotencyHeaders,
  createPayingRider,
} from '../support/payments.js';
import { createRider } from '../support/riders.js';

describe('POST /bikes/rides', () => {
  it('returns an unlocking ride with its deadline', async ({ rider }) => {
    const response = await requestUnlock(rider);

    expect(response.json()).toMatchObject({
      status: 'unlocking',
      bikeId: '1001',
      startStationName: 'Teatru',
      unlockDeadline: '2027-01-11T07:00:20.000Z',
    });
  });

  it('returns before the operator is asked', async ({ rider, operator }) => {
    await requestUnlock(rider);

    expect(operator.exchanges).toEqual([]);
  });

  it('starts the ride when the operator confirms', async ({
    server,
    rider,
  }) => {
    await requestUnlock(rider);
    server.clock.advanceTime(3000);

    await server.runDueJobs();

    expect(await getLatestRide(rider)).toMatchObject({
      status: 'riding',
      startedAt: '2027-01-11T07:00:03.000Z',
    });
  });

  it('sends the operator no personal data', async ({
    server,
    rider,
    operator,
  }) => {
    await unlockBike(server, rider);

    expect(operator.exchanges.map(exchange => exchange.requestBody)).toEqual([
      {
        from: { stationId: 'theatre', coordinates: { lat: 45.64, lng: 25.59 } },
        useAssets: ['1001'],
        nrOfTravelers: 1,
        callbackUrl: `${server.url}/webhooks/bikes`,
      },
      { operation: 'COMMIT' },
      { event: 'SET_IN_USE', time: '2027-01-11T07:00:00.000Z' },
    ]);
  });

  it('returns the same ride for a repeated Idempotency-Key', async ({
    rider,
  }) => {
    const headers = createIdempotencyHeaders();
    const firstResponse = await requestUnlock(rider, {}, headers);

    const secondResponse = await requestUnlock(rider, {}, headers);

    expect(secondResponse.json()).toEqual(firstResponse.json());
  });

  it('refuses a used Idempotency-Key for another bike', async ({ rider }) => {
    const headers = createIdempotencyHeaders();
    await requestUnlock(rider, {}, headers);

    const response = await requestUnlock(rider, { bikeId: '1002' }, headers);

    expect(response.json().code).toBe('idempotency_key_reused');
  });

  it('gives a rider one of two concurrent rides', async ({ rider }) => {
    const responses = await Promise.all([
      requestUnlock(rider, { bikeId: '1001' }),
      requestUnlock(rider, { bikeId: '1002' }),
    ]);

    const codes = responses.map(response => response.json().code);
    expect(codes.sort()).toEqual(['ride_in_progress', undefined]);
  });

  it('gives a bike to one of two concurrent riders', async ({
    rider,
    startBikeServer,
  }) => {
    const otherRider = await createPayingRider(
      await startBikeServer(),
      'approve'
    );

    const responses = await Promise.all([
      requestUnlock(rider),
      requestUnlock(otherRider),
    ]);

    const codes = responses.map(response => response.json().code);
    expect(codes.sort()).toEqual(['bike_in_use', undefined]);
  });

  it('requires a saved card', async ({ server }) => {
    const response = await requestUnlock(await createRider(server));

    expect(response.json().code).toBe('card_required');
  });

  it('does not accept an expired card', async ({ server, rider }) => {
    await server.database
      .updateTable('paymentMethods')
      .set({ expYear: 2026 })
      .execute();

    const response = await requestUnlock(rider);

    expect(response.json().code).toBe('card_required');
  });

  it.for([
    { overrides: { stationId: 'closed' }, code: 'station_not_renting' },
    { overrides: { stationId: 'unknown' }, code: 'not_found' },
    { overrides: { bikeId: '10/01' }, code: 'invalid_request' },
    {
      overrides: {
        expectedTariff: { unlockFeeMinor: 100, ratePerMinuteMinor: 20 },
      },
      code: 'bike_tariff_changed',
    },
  ])(
    'refuses $overrides with $code',
    async ({ overrides, code }, { rider }) => {
      const response = await requestUnlock(rider, overrides);

      expect(response.json().code).toBe(code);
    }
  );

  it('is unavailable without an operator', async ({ startBikeServer }) => {
    const server = await startBikeServer({
      environment: { BIKE_TOMP_URL: '' },
    });

    const response = await requestUnlock(
      await createPayingRider(server, 'approve')
    );

    expect(response.json().code).toBe('bike_operator_unavailable');
  });
});
