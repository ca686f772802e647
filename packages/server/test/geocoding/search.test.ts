import { describe, expect } from 'vitest';
import { it } from '../support/fixtures.js';
import type { TestServer } from '../support/testServer.js';
import {
  createTestTimetable,
  publishTimetable,
} from '../support/testTimetable.js';
import { createHouse, createStreet, publishPlaces } from './placeFixtures.js';

const LONG_STREET = createStreet('Strada Lungă', 45, 45.002);

async function searchPlaces(server: TestServer, query: string, origin = {}) {
  const parameters = new URLSearchParams({ query, ...origin });
  return (await server.guest.get(`/geocoding/search?${parameters}`)).json()
    .items;
}

async function searchNames(server: TestServer, query: string) {
  return (await searchPlaces(server, query)).map(place => place.name);
}

describe('GET /geocoding/search', () => {
  it('returns a landmark with its category and address', async ({ server }) => {
    const address = { 'addr:street': 'Strada Lungă', 'addr:housenumber': '5' };
    await publishPlaces(server, [
      { shop: 'mall', name: 'Coresi', ...address },
      45,
    ]);

    expect(await searchPlaces(server, 'coresi')).toEqual([
      {
        name: 'Coresi',
        category: 'shop',
        description: 'Strada Lungă 5',
        lat: 45,
        lon: 25,
      },
    ]);
  });

  it('returns the ways of one street as one result', async ({ server }) => {
    await publishPlaces(
      server,
      createStreet('Strada Lungă', 45, 45.01),
      createStreet('Strada Lungă', 45.03, 45.04),
      createStreet('Strada Lunga', 45.01, 45.03)
    );

    expect(await searchNames(server, 'lunga')).toEqual(['Strada Lungă']);
  });

  it('tells distant streets of one name apart by district', async ({
    server,
  }) => {
    await publishPlaces(
      server,
      LONG_STREET,
      createStreet('Strada Lungă', 45.1, 45.102),
      [{ place: 'suburb', name: 'Bartolomeu' }, 45],
      [{ place: 'village', name: 'Stupini' }, 45.1]
    );

    const places = await searchPlaces(server, 'lunga');

    expect(places.map(place => place.description)).toEqual([
      'Bartolomeu',
      'Stupini',
    ]);
  });

  it.for([
    ['str. lunga 12', 'Strada Lungă 12'],
    ['12 lunga', 'Strada Lungă 12'],
    ['lunga nr. 12 a', 'Strada Lungă 12A'],
    ['lunga 12, bl. C3, ap. 4', 'Strada Lungă 12'],
    ['lunga 14', 'Strada Lungă 14-16'],
    ['lunga 99', 'Strada Lungă'],
  ])(
    'resolves the address "%s" to %s',
    async ([query, expectedName], { server }) => {
      await publishPlaces(
        server,
        LONG_STREET,
        createHouse('Strada Lungă', '12A', 45.0011),
        createHouse('Strada Lungă', '12', 45.001),
        createHouse('Str. Lunga', '14-16', 45.0012)
      );

      expect(await searchNames(server, query)).toEqual([expectedName]);
    }
  );

  it('does not read the number in a street name as a house number', async ({
    server,
  }) => {
    const name = 'Strada 13 Decembrie';
    await publishPlaces(
      server,
      createStreet(name, 45, 45.01),
      createHouse(name, '13', 45)
    );

    expect(await searchNames(server, '13 decembrie')).toEqual([name]);
  });

  it('ranks the nearer of two namesakes first', async ({ server }) => {
    const tags = { shop: 'supermarket', name: 'Lidl' };
    await publishPlaces(server, [tags, 45], [tags, 45.05]);

    const places = await searchPlaces(server, 'lidl', { lat: 45.04, lon: 25 });

    expect(places.map(place => place.lat)).toEqual([45.05, 45]);
  });

  it('ranks an exact match above a nearer one with a typo', async ({
    server,
  }) => {
    await publishPlaces(
      server,
      createStreet('Strada Luncă', 45.05, 45.052),
      LONG_STREET
    );

    const [first] = await searchPlaces(server, 'lunga', {
      lat: 45.05,
      lon: 25,
    });

    expect(first.name).toBe('Strada Lungă');
  });

  it("ranks the town's own railway station first", async ({ server }) => {
    await publishPlaces(
      server,
      [{ railway: 'station', name: 'Bartolomeu' }, 45],
      [{ railway: 'station', name: 'Brașov' }, 45.02],
      [{ place: 'city', name: 'Brașov' }, 45.01]
    );

    expect(await searchNames(server, 'gara')).toEqual([
      'Gara Brașov',
      'Gara Bartolomeu',
    ]);
  });

  it("ignores the city's name after a place", async ({ startServer }) => {
    const server = await startServer({ environment: { CITY_NAME: 'Brașov' } });
    await publishPlaces(server, LONG_STREET);

    expect(await searchNames(server, 'lunga, brasov')).toEqual([
      'Strada Lungă',
    ]);
  });

  it('ignores the postcode and country of a pasted address', async ({
    server,
  }) => {
    await publishPlaces(
      server,
      LONG_STREET,
      createHouse('Strada Lungă', '12', 45.001)
    );

    expect(
      await searchNames(server, 'Strada Lungă 12, Brașov 500035, România')
    ).toEqual(['Strada Lungă 12']);
  });

  it('returns a district that is mapped as a point and an area once', async ({
    server,
  }) => {
    await publishPlaces(
      server,
      [{ place: 'suburb', name: 'Est Zizin' }, 45],
      [{ place: 'suburb', name: 'Est-Zizin' }, 45, 45.02]
    );

    expect(await searchNames(server, 'zizin')).toEqual(['Est Zizin']);
  });

  it("does not list a bus terminal's lanes as streets", async ({ server }) => {
    await publishPlaces(server, createStreet('Bulevardul Saturn', 45, 45.002), [
      { highway: 'service', name: 'Stația Saturn - Peron 1' },
      45,
      45.001,
    ]);

    expect(await searchNames(server, 'saturn')).toEqual(['Bulevardul Saturn']);
  });

  it('ranks the kind of place that is typed above a name that starts alike', async ({
    server,
  }) => {
    await publishPlaces(
      server,
      [{ shop: 'clothes', name: 'Zoom Serie' }, 45],
      [{ tourism: 'zoo', name: 'Parcul Zoologic Brașov' }, 45.05]
    );

    const [first] = await searchPlaces(server, 'zoo', { lat: 45, lon: 25 });

    expect(first.name).toBe('Parcul Zoologic Brașov');
  });

  it('finds a place by its former name', async ({ server }) => {
    const names = { name: 'Piața Europei', old_name: 'Centrul Civic' };
    await publishPlaces(server, [{ leisure: 'park', ...names }, 45]);

    expect(await searchNames(server, 'centru civic')).toEqual([
      'Piața Europei',
    ]);
  });

  it.for<[string, number]>([
    ['lidl str. lunga', 45.001],
    ['lidl tractorul, brasov', 45.055],
  ])(
    'finds only the branch that "%s" names',
    async ([query, expectedLat], { server }) => {
      const tags = { shop: 'supermarket', name: 'Lidl' };
      await publishPlaces(
        server,
        LONG_STREET,
        [{ place: 'suburb', name: 'Tractorul' }, 45.05],
        [tags, 45.001],
        [tags, 45.055]
      );

      expect(await searchPlaces(server, query)).toMatchObject([
        { name: 'Lidl', lat: expectedLat },
      ]);
    }
  );

  it('returns both platforms of a stop as one result, with no streets imported', async ({
    server,
  }) => {
    const timetable = createTestTimetable({
      stops: [
        { id: 'A', name: 'Patria', lat: 45, lon: 25 },
        { id: 'B', name: 'Patria', lat: 45.0002, lon: 25 },
        { id: 'C', name: 'Saturn', lat: 45.01, lon: 25 },
      ],
      trips: [
        {
          stopTimes: [
            ['A', '09:00'],
            ['B', '09:05'],
            ['C', '09:10'],
          ],
        },
      ],
    });
    await publishTimetable(server.context, timetable);

    expect(await searchPlaces(server, 'patria')).toMatchObject([
      { name: 'Patria', category: 'stop' },
    ]);
  });

  it('places an airport at its bus stop', async ({ server }) => {
    const timetable = createTestTimetable({
      stops: [{ id: 'A', name: 'Aeroport', lat: 45.01, lon: 25 }, { id: 'B' }],
      trips: [
        {
          stopTimes: [
            ['A', '09:00'],
            ['B', '09:30'],
          ],
        },
      ],
    });
    await publishTimetable(server.context, timetable);
    await publishPlaces(server, [
      { aeroway: 'aerodrome', name: 'Ghimbav' },
      45,
    ]);

    expect(await searchPlaces(server, 'ghimbav')).toMatchObject([
      { lat: 45.01 },
    ]);
  });

  it('returns at most 10 places', async ({ server }) => {
    const streets = Array.from({ length: 15 }, (_, index) =>
      createStreet(`Aleea ${index}`, 45, 45.001)
    );
    await publishPlaces(server, ...streets);

    expect(await searchPlaces(server, 'aleea')).toHaveLength(10);
  });

  it('returns no places before a city is imported', async ({ server }) => {
    expect(await searchPlaces(server, 'gara')).toEqual([]);
  });

  it.for([
    'query=%20',
    `query=${'a'.repeat(101)}`,
    'query=gara&lat=45',
    'query=gara&lat=91&lon=25',
  ])('refuses %s', async (queryString, { server }) => {
    const response = await server.guest.get(`/geocoding/search?${queryString}`);

    expect(response.json()).toMatchObject({
      status: 400,
      code: 'invalid_request',
    });
  });
});
