import { describe, expect } from 'vitest';
import { it } from '../support/fixtures.js';
import type { TestServer } from '../support/testServer.js';
import {
  createTestTimetable,
  publishTimetable,
} from '../support/testTimetable.js';
import { createHouse, createStreet, publishPlaces } from './placeFixtures.js';

const STREET = createStreet('Strada Lungă', 45, 45.02);
const HOUSE = createHouse('Strada Lungă', '12', 45.001);

async function findPlace(server: TestServer, lat: number) {
  const response = await server.guest.get(
    `/geocoding/reverse?lat=${lat}&lon=25`
  );
  return response.json().place;
}

describe('GET /geocoding/reverse', () => {
  it('names the house at the point', async ({ server }) => {
    await publishPlaces(server, STREET, HOUSE);

    expect(await findPlace(server, 45.0011)).toMatchObject({
      name: 'Strada Lungă 12',
      category: 'address',
    });
  });

  it('prefers a well-known landmark to its address', async ({ server }) => {
    await publishPlaces(server, STREET, HOUSE, [
      { amenity: 'theatre', name: 'Teatrul Liric' },
      45.0012,
    ]);

    expect((await findPlace(server, 45.001)).name).toBe('Teatrul Liric');
  });

  it('names the street midway between two distant nodes', async ({
    server,
  }) => {
    await publishPlaces(server, STREET, HOUSE);

    expect((await findPlace(server, 45.01)).name).toBe('Strada Lungă');
  });

  it('names the nearest stop beyond the street data', async ({ server }) => {
    const timetable = createTestTimetable({
      stops: [
        { id: 'A', name: 'Aeroport', lat: 45.5, lon: 25 },
        { id: 'B', name: 'Centru', lat: 45, lon: 25 },
      ],
      trips: [
        {
          stopTimes: [
            ['A', '09:00'],
            ['B', '10:00'],
          ],
        },
      ],
    });
    await publishTimetable(server.context, timetable);

    expect((await findPlace(server, 45.501)).name).toBe('Aeroport');
  });

  it.for([46, 90])(
    'returns null at latitude %d, far from any name',
    async (lat, { server }) => {
      await publishPlaces(server, STREET, HOUSE);

      expect(await findPlace(server, lat)).toBeNull();
    }
  );
});
