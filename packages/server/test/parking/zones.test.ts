import { expect } from 'vitest';
import { it } from './fixtures.js';
import { publishZones } from './support.js';
import { createFeature } from './zoneFixtures.js';

it.for(['A1', 'a1', 'a%201', 'A-1'])(
  'finds a zone typed as %s',
  async (code, { driver }) => {
    const response = await driver.get(`/parking/zones/${code}`);

    expect(response.json()).toMatchObject({
      code: 'A1',
      ratePer15MinMinor: 200,
      maxMinutes: 120,
    });
  }
);

it('refuses an unknown code', async ({ driver }) => {
  const response = await driver.get('/parking/zones/Z9');

  expect(response.json()).toMatchObject({
    status: 404,
    code: 'parking_zone_not_found',
  });
});

it.for(['b1', 'garii'])(
  'finds a zone by the query %s',
  async (query, { driver }) => {
    const response = await driver.get(`/parking/zones?query=${query}`);

    expect(response.json().items).toMatchObject([{ code: 'B1' }]);
  }
);

it('pages zones in the order of their numbers', async ({ server }) => {
  await publishZones(
    server,
    Array.from({ length: 21 }, (_, index) =>
      createFeature({ code: `A${21 - index}` })
    )
  );
  const { nextCursor } = (await server.guest.get('/parking/zones')).json();

  const response = await server.guest.get(
    `/parking/zones?cursor=${nextCursor}`
  );

  expect(response.json().items).toMatchObject([{ code: 'A21' }]);
});

it('detects the zone at a position for a guest', async ({ server }) => {
  await publishZones(server, [createFeature({ code: 'A1' })]);

  const response = await server.guest.get(
    '/parking/zone-detection?lat=45.005&lon=25.005&accuracyMetres=80'
  );

  expect(response.json()).toMatchObject({
    zone: { code: 'A1' },
    warning: 'poor_accuracy',
  });
});

it('detects no zone before the first import', async ({ server }) => {
  const response = await server.guest.get(
    '/parking/zone-detection?lat=45.005&lon=25.005'
  );

  expect(response.json()).toEqual({ zone: null, warning: null });
});

it('says when payment resumes in a zone that is free now', async ({
  server,
}) => {
  await publishZones(server);
  server.clock.setTime('2027-01-11T21:00+02:00');

  const response = await server.guest.get('/parking/zones/C1');

  expect(response.json()).toMatchObject({
    isFreeNow: true,
    nextChangeAt: '2027-01-12T06:00:00.000Z',
    durationLimit: { minutes: 0 },
  });
});

it.for([
  { time: '12:00', minutes: 120, reason: 'zone_maximum' },
  { time: '19:20', minutes: 45, reason: 'paid_hours' },
  { time: '19:30', minutes: 30, reason: 'paid_hours' },
  { time: '19:59', minutes: 15, reason: 'paid_hours' },
])(
  'offers up to $minutes minutes at $time',
  async ({ time, ...expectedLimit }, { server }) => {
    await publishZones(server);
    server.clock.setTime(`2027-01-11T${time}+02:00`);

    const response = await server.guest.get('/parking/zones/C1');

    expect(response.json().durationLimit).toEqual(expectedLimit);
  }
);
