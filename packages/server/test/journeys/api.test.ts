import { describe, expect, vi } from 'vitest';
import { it } from '../support/fixtures.js';
import { seedProducts } from '../support/seedProducts.js';
import type { TestServer } from '../support/testServer.js';
import { createStation } from '../support/testStreets.js';
import {
  createTestTimetable,
  publishTimetable,
} from '../support/testTimetable.js';
import {
  createRequest,
  createSnapshot,
  createTrip,
  STOPS,
} from './testCity.js';

const [FROM, , TO] = STOPS;

function createTimetable(line = '4') {
  return createTestTimetable({
    stops: STOPS,
    trips: [createTrip(line, 'A 09:10, C 09:30')],
  });
}

function requestJourneys(
  server: TestServer,
  overrides: Record<string, string> = {}
) {
  const query = new URLSearchParams({
    fromLat: String(FROM.lat),
    fromLon: String(FROM.lon),
    toLat: String(TO.lat),
    toLon: String(TO.lon),
    ...overrides,
  });
  return server.guest.get(`/journeys?${query}`);
}

async function listJourneys(...parameters: Parameters<typeof requestJourneys>) {
  return (await requestJourneys(...parameters)).json().items;
}

const cityIt = it.extend<{ server: TestServer }>({
  server: async ({ startServer }, provideFixture) => {
    const environment = { PLANNER_THREAD_COUNT: '1', PLANNER_QUEUE_SIZE: '1' };
    const server = await startServer({ environment });
    await publishTimetable(server.context, createTimetable());
    await provideFixture(server);
  },
});

describe('GET /journeys', () => {
  cityIt(
    'plans from now for a guest, and suggests a ticket',
    async ({ server }) => {
      await seedProducts(server.database);

      expect(await listJourneys(server)).toMatchObject([
        {
          departure: '2027-01-11T07:10:00.000Z',
          arrival: '2027-01-11T07:30:00.000Z',
          durationSec: 1200,
          walkingMetres: 0,
          legs: [{ mode: 'bus', line: { name: '4' }, direction: 'Terminus' }],
          suggestedTicket: { productId: 'timed-60', priceMinor: 400 },
          bikeCostMinor: null,
        },
      ]);
    }
  );

  cityIt('plans backwards from an arrive-by time', async ({ server }) => {
    const query = { time: '2027-01-13T10:00:00+02:00', arriveBy: 'true' };

    expect(await listJourneys(server, query)).toMatchObject([
      { arrival: '2027-01-13T07:30:00.000Z' },
    ]);
  });

  cityIt('answers a refused search with its code', async ({ server }) => {
    const response = await requestJourneys(server, { toLat: '44.43' });

    expect(response.json()).toMatchObject({
      status: 422,
      code: 'destination_outside_area',
    });
  });

  cityIt(
    'uses a timetable that is imported while it runs',
    async ({ server }) => {
      await listJourneys(server);

      await publishTimetable(server.context, createTimetable('5'));

      expect(await listJourneys(server)).toMatchObject([
        { legs: [{ line: { name: '5' } }] },
      ]);
    }
  );

  cityIt('uses a delay that arrives while it runs', async ({ server }) => {
    await listJourneys(server);

    vi.spyOn(server.context.realtimeStore, 'getSnapshot').mockReturnValue(
      createSnapshot(createTimetable(), [{ tripIndex: 0, delaySeconds: 120 }])
    );

    expect(await listJourneys(server)).toMatchObject([
      { departure: '2027-01-11T07:12:00.000Z' },
    ]);
  });

  cityIt(
    'prices a ride between stations that appear while it runs',
    async ({ server }) => {
      await listJourneys(server);

      vi.spyOn(server.context.bikeStationStore, 'getStations').mockReturnValue([
        createStation('west', FROM),
        createStation('east', TO),
      ]);

      expect(await listJourneys(server, { modes: 'bike' })).toMatchObject([
        { durationSec: 1833, bikeCostMinor: 820, suggestedTicket: null },
      ]);
    }
  );

  it('says that no timetable is imported', async ({ server }) => {
    const response = await requestJourneys(server);

    expect(response.json()).toMatchObject({
      status: 503,
      code: 'timetable_unavailable',
    });
  });

  it('refuses malformed parameters', async ({ server }) => {
    const queries = [
      { fromLat: '' },
      { fromLat: '91' },
      { toLon: 'NaN' },
      { time: 'tomorrow' },
      { arriveBy: 'maybe' },
      { modes: '' },
      { modes: 'bus,car' },
    ];

    for (const query of queries) {
      const response = await requestJourneys(server, query);
      expect(response.statusCode, JSON.stringify(query)).toBe(400);
    }
  });
});

describe('a pool of one thread and one queue slot', () => {
  function startThreeSearches({ context }: TestServer) {
    return Promise.allSettled(
      [1, 2, 3].map(() => context.journeyPlanner.findJourneys(createRequest()))
    );
  }

  cityIt('refuses the third simultaneous search', async ({ server }) => {
    expect(await startThreeSearches(server)).toMatchObject([
      { status: 'fulfilled' },
      { status: 'fulfilled' },
      { reason: { status: 503, code: 'planner_busy' } },
    ]);
  });

  cityIt('accepts searches again afterwards', async ({ server }) => {
    await startThreeSearches(server);

    expect((await requestJourneys(server)).statusCode).toBe(200);
  });
});
