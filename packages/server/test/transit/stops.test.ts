import { describe, expect } from 'vitest';
import { it } from '../support/fixtures.js';
import {
  createTestTimetable,
  publishTimetable,
  type TestTrip,
} from '../support/testTimetable.js';

const TIMETABLE = createTestTimetable({
  stops: [
    { id: 'station/1', name: 'Livada Poștei', lat: 45.64 },
    {
      id: 'P1',
      name: 'Peron 1',
      lat: 45.64,
      parentId: 'station/1',
      platformCode: '1',
    },
    {
      id: 'P2',
      name: 'Peron 2',
      lat: 45.64,
      parentId: 'station/1',
      platformCode: '2',
    },
    { id: 'outbound', name: 'Liceul Șaguna', lat: 45.645 },
    { id: 'inbound', name: 'Liceul Șaguna', lat: 45.646 },
    { id: 'far', name: 'Triaj', lat: 45.7 },
  ],
  trips: [
    {
      line: '17',
      headsign: 'Triaj',
      stopTimes: [
        ['P1', '09:10'],
        ['outbound', '09:12'],
        ['far', '09:30'],
      ],
    },
    {
      line: '4',
      stopTimes: [
        ['P2', '09:15'],
        ['outbound', '09:17'],
        ['far', '09:35'],
      ],
    },
    {
      line: '4',
      stopTimes: [
        ['far', '09:40'],
        ['inbound', '09:58'],
        ['P2', '10:00'],
      ],
    },
  ],
});

async function requestCity(server, url: string) {
  await publishTimetable(server.context, TIMETABLE);
  return (await server.guest.get(encodeURI(url))).json();
}

async function listStopIds(server, query: string) {
  const { items } = await requestCity(server, `/stops?${query}`);
  return items.map(stop => stop.id);
}

function publishStops(server, departureCountsByName: Record<string, number>) {
  const trips = Object.entries(departureCountsByName).flatMap(([name, count]) =>
    Array<TestTrip>(count).fill({
      stopTimes: [
        [name, '09:00'],
        ['Triaj', '09:30'],
      ],
    })
  );
  return publishTimetable(server.context, createTestTimetable({ trips }));
}

async function searchStopNames(server, query: string) {
  const { items } = (await server.guest.get(`/stops?query=${query}`)).json();
  return items.map(stop => stop.name);
}

describe('GET /stops', () => {
  it("lists stops within 2 km by distance, a station's platforms as one", async ({
    server,
  }) => {
    expect(await listStopIds(server, 'lat=45.647&lon=25.6')).toEqual([
      'inbound',
      'outbound',
      'station/1',
    ]);
  });

  it('tells stops of one name apart by their direction', async ({ server }) => {
    const { items } = await requestCity(server, '/stops?query=Liceul Șaguna');

    expect(items.map(stop => stop.towards)).toEqual(['Triaj', 'Livada Poștei']);
  });

  it('marks a stop where the trips start as a terminal', async ({ server }) => {
    const { items } = await requestCity(server, '/stops?query=Livada');

    expect(items).toMatchObject([{ isTerminal: true, towards: null }]);
  });

  it("lists a stop's lines in numeric order", async ({ server }) => {
    const { items } = await requestCity(server, '/stops?query=Livada');

    expect(items[0].lines.map(line => line.name)).toEqual(['4', '17']);
  });

  it.for([
    'LIVADA POSTEI',
    'livada poştei',
    'postei livada',
    'livda postei',
    'liv',
    'stația livada, brasov',
  ])('finds Livada Poștei from "%s"', async (query, { server }) => {
    expect(await listStopIds(server, `query=${query}`)).toEqual(['station/1']);
  });

  it('puts the nearer of two equal matches first', async ({ server }) => {
    expect(await listStopIds(server, 'query=saguna&lat=45.7&lon=25.6')).toEqual(
      ['inbound', 'outbound']
    );
  });

  it('puts a busy stop before a quiet one that matches slightly better', async ({
    server,
  }) => {
    await publishStops(server, { 'Gara Predeal': 1, 'Terminal Gară': 20 });

    expect(await searchStopNames(server, 'gara')).toEqual([
      'Terminal Gară',
      'Gara Predeal',
    ]);
  });

  it('puts the exact name before a busier stop', async ({ server }) => {
    await publishStops(server, { 'Coresi 1': 20, Coresi: 1 });

    expect(await searchStopNames(server, 'coresi')).toEqual([
      'Coresi',
      'Coresi 1',
    ]);
  });

  it.for(['', 'lat=45.6', 'query=gara&lon=25.6', 'lat=91&lon=25', 'query= '])(
    'refuses the query "%s"',
    async (query, { server }) => {
      expect(await requestCity(server, `/stops?${query}`)).toMatchObject({
        status: 400,
        code: 'invalid_request',
      });
    }
  );
});

describe('GET /departures', () => {
  it("lists 10 departures from the server's time", async ({ server }) => {
    const { items } = await requestCity(server, '/departures?stopId=outbound');

    expect(items).toHaveLength(10);
    expect(items[0]).toMatchObject({
      stopId: 'outbound',
      line: { name: '17' },
      direction: 'Triaj',
      time: '2027-01-11T07:12:00.000Z',
      realtime: false,
    });
  });

  it('starts at the requested time', async ({ server }) => {
    const { items } = await requestCity(
      server,
      '/departures?stopId=outbound&time=2027-02-01T07:13:00Z'
    );

    expect(items[0].time).toBe('2027-02-01T07:17:00.000Z');
  });

  it("answers a platform's id with its whole station", async ({ server }) => {
    const { stop, items } = await requestCity(server, '/departures?stopId=P2');

    expect(stop.id).toBe('station/1');
    expect(items.slice(0, 2).map(item => item.platformCode)).toEqual([
      '1',
      '2',
    ]);
  });

  it('says that the timetable has expired', async ({ server }) => {
    server.clock.setTime('2028-01-01T12:00Z');

    expect(
      await requestCity(server, '/departures?stopId=outbound')
    ).toMatchObject({ items: [], isTimetableExpired: true });
  });

  it('does not call a timetable that has yet to start expired', async ({
    server,
  }) => {
    server.clock.setTime('2025-06-01T12:00Z');

    expect(
      await requestCity(server, '/departures?stopId=outbound')
    ).toMatchObject({ items: [], isTimetableExpired: false });
  });

  it('refuses an unknown stop', async ({ server }) => {
    expect(await requestCity(server, '/departures?stopId=none')).toMatchObject({
      status: 404,
      code: 'stop_not_found',
    });
  });

  it('is unavailable before an import', async ({ server }) => {
    const response = await server.guest.get('/departures?stopId=outbound');

    expect(response.json()).toMatchObject({
      status: 503,
      code: 'timetable_unavailable',
    });
  });
});

describe('GET /city', () => {
  it('answers before an import', async ({ server }) => {
    expect((await server.guest.get('/city')).json()).toEqual({
      name: 'Brașov',
      timeZone: 'Europe/Bucharest',
      centre: null,
      bounds: null,
      attributions: ['© OpenStreetMap contributors'],
    });
  });

  it('puts the centre where the service is densest', async ({ server }) => {
    expect(await requestCity(server, '/city')).toMatchObject({
      centre: { lat: 45.64, lon: 25.6 },
      bounds: { south: 45.64, north: 45.7 },
    });
  });

  it("credits the timetable's agency", async ({ server }) => {
    expect((await requestCity(server, '/city')).attributions).toContain(
      'Test Transit'
    );
  });
});
