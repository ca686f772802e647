import fastify from 'fastify';
import { describe, expect, onTestFinished } from 'vitest';
import type { AlertMessage } from '../../src/integrations/gtfsRealtime/feedMessage.js';
import { encodeRealtimeFeed } from '../support/encodeRealtimeFeed.js';
import { it } from '../support/fixtures.js';
import {
  createTestTimetable,
  publishTimetable,
} from '../support/testTimetable.js';

const NOW = new Date('2027-01-11T09:00+02:00');
const NOW_SECONDS = NOW.getTime() / 1000;
const DELAY_FEED = encodeRealtimeFeed(
  [
    {
      id: '1',
      tripUpdate: { trip: { tripId: 'T', startDate: '20270111' }, delay: 120 },
    },
  ],
  NOW
);
const LIVE = { time: '2027-01-11T07:12:00.000Z', realtime: true };
const SCHEDULED = { time: '2027-01-11T07:10:00.000Z', realtime: false };

const TRIPS = [
  {
    id: 'T',
    line: '4',
    stopTimes: [
      ['A', '09:10'],
      ['B', '09:20'],
    ],
  },
  {
    id: 'U',
    line: '5',
    stopTimes: [
      ['B', '09:10'],
      ['C', '09:20'],
    ],
  },
];

/** Starts a server that polls a loopback feed, whose answer the test can change. */
async function startPolling(startServer, body: Buffer, pollSeconds = '60') {
  const answer = { status: 200, body };
  const feedServer = fastify({ forceCloseConnections: true });
  feedServer.get('/', (_request, reply) =>
    reply.status(answer.status).send(answer.body)
  );
  const url = await feedServer.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => feedServer.close());

  const server = await startServer({
    environment: {
      GTFS_REALTIME_TRIP_UPDATES_URL: url,
      GTFS_REALTIME_ALERTS_URL: url,
      GTFS_REALTIME_POLL_SECONDS: pollSeconds,
    },
  });
  await publishTimetable(server.context, createTestTimetable({ trips: TRIPS }));
  await server.context.realtimeStore.refreshFeeds();
  const getBoard = async () =>
    (await server.guest.get('/departures?stopId=A')).json();
  return {
    server,
    answer,
    getBoard,
    getNextDeparture: async () => (await getBoard()).items[0],
  };
}

describe('the TripUpdates feed', () => {
  it('is polled repeatedly', async ({ startServer }) => {
    const { answer, getNextDeparture } = await startPolling(
      startServer,
      encodeRealtimeFeed([], NOW),
      '1'
    );

    answer.body = DELAY_FEED;

    await expect
      .poll(getNextDeparture, { timeout: 30_000 })
      .toMatchObject(LIVE);
  });

  it.for([
    [90, LIVE],
    [91, SCHEDULED],
  ])(
    'at an age of %i s gives %o',
    async ([ageSeconds, expected], { startServer }) => {
      const { server, getNextDeparture } = await startPolling(
        startServer,
        DELAY_FEED
      );

      server.clock.advanceTime(ageSeconds * 1000);
      await server.context.realtimeStore.refreshFeeds();

      expect(await getNextDeparture()).toMatchObject(expected);
    }
  );

  it.for([
    ['down', { status: 503 }],
    ['truncated', { body: DELAY_FEED.subarray(0, 20) }],
    ['empty', { body: Buffer.alloc(0) }],
    ['an HTML page', { body: Buffer.from('<h1>Maintenance</h1>') }],
  ])(
    'falls back to scheduled when it is %s',
    async ([, failure], { startServer }) => {
      const { server, answer, getNextDeparture } = await startPolling(
        startServer,
        DELAY_FEED
      );

      Object.assign(answer, failure);
      await server.context.realtimeStore.refreshFeeds();

      expect(await getNextDeparture()).toMatchObject(SCHEDULED);
    }
  );

  it('is live again once it recovers', async ({ startServer }) => {
    const { server, answer, getNextDeparture } = await startPolling(
      startServer,
      Buffer.from('corrupt')
    );

    answer.body = DELAY_FEED;
    await server.context.realtimeStore.refreshFeeds();

    expect(await getNextDeparture()).toMatchObject(LIVE);
  });

  it('follows its trip through an import that reorders the trips', async ({
    startServer,
  }) => {
    const { server, getNextDeparture } = await startPolling(
      startServer,
      DELAY_FEED
    );
    await getNextDeparture();

    await publishTimetable(
      server.context,
      createTestTimetable({ trips: TRIPS.toReversed() })
    );

    expect(await getNextDeparture()).toMatchObject(LIVE);
  });
});

describe('the Alerts feed', () => {
  async function listAlerts(startServer, overrides: AlertMessage) {
    const alert = {
      informedEntity: [{ stopId: 'A' }],
      headerText: { translation: [{ text: 'Lucrări' }] },
      ...overrides,
    };
    const { getBoard } = await startPolling(
      startServer,
      encodeRealtimeFeed([{ id: 'works', alert }], NOW)
    );
    return (await getBoard()).alerts;
  }

  it.for<[string, AlertMessage]>([
    ['the stop', { informedEntity: [{ stopId: 'A' }] }],
    ['a line of the stop', { informedEntity: [{ routeId: '4' }] }],
    ['a listed trip', { informedEntity: [{ trip: { tripId: 'T' } }] }],
    ['the whole agency', { informedEntity: [{ agencyId: 'city' }] }],
    ['a period without an end', { activePeriod: [{ start: NOW_SECONDS }] }],
  ])('shows an alert for %s', async ([, alert], { startServer }) => {
    expect(await listAlerts(startServer, alert)).toMatchObject([
      { id: 'works' },
    ]);
  });

  it.for<[string, AlertMessage]>([
    ['another line', { informedEntity: [{ routeId: '5' }] }],
    [
      'the same line at another stop',
      { informedEntity: [{ routeId: '4', stopId: 'B' }] },
    ],
    ['trams', { informedEntity: [{ routeType: 0 }] }],
    ['a period that has ended', { activePeriod: [{ end: NOW_SECONDS }] }],
  ])('hides an alert for %s', async ([, alert], { startServer }) => {
    expect(await listAlerts(startServer, alert)).toEqual([]);
  });

  it('picks each language, or else the untagged text', async ({
    startServer,
  }) => {
    const translation = [
      { language: 'en-GB', text: 'Roadworks' },
      { text: 'Lucrări' },
    ];

    const [alert] = await listAlerts(startServer, {
      headerText: { translation },
    });

    expect(alert.title).toEqual({ ro: 'Lucrări', en: 'Roadworks' });
  });
});
