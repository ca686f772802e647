import { gunzipSync } from 'node:zlib';
import { describe, expect } from 'vitest';
import { calculatePollInterval } from '../../src/services/bikes/bikeStationStore.js';
import { it } from '../support/bikes.js';
import { refreshStations } from '../support/bikeSimulator.js';

describe('GET /bikes/stations', () => {
  it('shows a guest the counts of a station', async ({ server }) => {
    const response = await server.guest.get('/bikes/stations');

    expect(response.json().items[0]).toEqual({
      stationId: 'theatre',
      name: 'Teatru',
      lat: 45.64,
      lon: 25.59,
      capacity: 10,
      bikesAvailable: 3,
      docksAvailable: 7,
      isRenting: true,
      isReturning: true,
      lastReported: '2027-01-11T07:00:00.000Z',
    });
  });

  it('includes the tariff', async ({ server }) => {
    const response = await server.guest.get('/bikes/stations');

    expect(response.json().tariff).toEqual({
      unlockFeeMinor: 200,
      ratePerMinuteMinor: 20,
    });
  });

  it('shows new counts after a poll', async ({ server, operator }) => {
    await server.guest.get('/bikes/stations');
    operator.fleet.addBike('theatre');

    await refreshStations(server);

    const response = await server.guest.get('/bikes/stations');
    expect(response.json().items[0].bikesAvailable).toBe(4);
  });

  it.for([
    { elapsedMs: 4999, expectedName: 'Teatru' },
    { elapsedMs: 5000, expectedName: 'Operă' },
  ])(
    'has the name $expectedName after $elapsedMs ms of a 5 s ttl',
    async ({ elapsedMs, expectedName }, { server, operator }) => {
      await server.context.bikeStationStore.stopService();
      await refreshStations(server);
      operator.fleet.getStation('theatre').name = 'Operă';
      server.clock.advanceTime(elapsedMs);

      await refreshStations(server);

      const response = await server.guest.get('/bikes/stations');
      expect(response.json().items[0].name).toBe(expectedName);
    }
  );

  it('keeps the last good data during an outage', async ({
    server,
    operator,
  }) => {
    operator.settings.availability = 'down';

    await expect(refreshStations(server)).rejects.toThrow('status 503');

    const response = await server.guest.get('/bikes/stations');
    expect(response.json().items).toHaveLength(3);
  });

  it('is unavailable until a poll succeeds', async ({
    startServer,
    operator,
  }) => {
    operator.settings.availability = 'down';
    const server = await startServer({ environment: operator.environment });

    const response = await server.guest.get('/bikes/stations');

    expect(response.json()).toMatchObject({
      status: 503,
      code: 'bike_stations_unavailable',
    });
  });

  it('is empty in a city without a feed', async ({ startServer }) => {
    const server = await startServer();

    const response = await server.guest.get('/bikes/stations');

    expect(response.json().items).toEqual([]);
  });

  it('compresses the list for a client that accepts gzip', async ({
    server,
  }) => {
    const response = await server.guest.get('/bikes/stations', undefined, {
      'accept-encoding': 'br, gzip',
    });

    const list = JSON.parse(gunzipSync(response.rawPayload).toString());
    expect(list.items).toHaveLength(3);
  });
});

describe('calculatePollInterval', () => {
  it.for([
    { ttlMs: 60_000, failureCount: 0, expectedMs: 60_000 },
    { ttlMs: 0, failureCount: 0, expectedMs: 5000 },
    { ttlMs: 86_400_000, failureCount: 0, expectedMs: 240_000 },
    { ttlMs: 60_000, failureCount: 1, expectedMs: 1000 },
    { ttlMs: 60_000, failureCount: 20, expectedMs: 30_000 },
  ])(
    'returns $expectedMs for ttlMs $ttlMs and failureCount $failureCount',
    ({ ttlMs, failureCount, expectedMs }) => {
      expect(calculatePollInterval(ttlMs, failureCount)).toBe(expectedMs);
    }
  );
});
