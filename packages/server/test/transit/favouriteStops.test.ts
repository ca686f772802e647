import { beforeEach, describe, expect } from 'vitest';
import { it } from '../support/fixtures.js';
import { createRider } from '../support/riders.js';
import {
  createTestTimetable,
  publishTimetable,
} from '../support/testTimetable.js';

const STOPS = Array.from({ length: 31 }, (_, index) => ({
  id: `node/${index}`,
  name: `Stația ${index}`,
}));

function publishStops(server, stops) {
  const trips = [
    {
      stopTimes: [
        ['A', '09:10'],
        ['B', '09:20'],
      ],
    },
  ];
  return publishTimetable(
    server.context,
    createTestTimetable({ stops, trips })
  );
}

function addFavourite(rider, stopId: string) {
  return rider.post('/favourite-stops', { stopId });
}

async function listFavouriteNames(rider) {
  const { items } = (await rider.get('/favourite-stops')).json();
  return items.map(item => item.name);
}

describe('/favourite-stops', () => {
  beforeEach(({ server }) => publishStops(server, STOPS));

  it('lists favourites in the order that they were added', async ({
    rider,
  }) => {
    await addFavourite(rider, 'node/2');
    await addFavourite(rider, 'node/1');

    expect(await listFavouriteNames(rider)).toEqual(['Stația 2', 'Stația 1']);
  });

  it('keeps one favourite when a stop is added twice at once', async ({
    rider,
  }) => {
    const responses = await Promise.all([
      addFavourite(rider, 'node/1'),
      addFavourite(rider, 'node/1'),
    ]);

    expect(responses.map(response => response.statusCode)).toEqual([201, 201]);
    expect(await listFavouriteNames(rider)).toEqual(['Stația 1']);
  });

  it('removes a favourite', async ({ rider }) => {
    await addFavourite(rider, 'node/1');

    await rider.delete('/favourite-stops?stopId=node%2F1');

    expect(await listFavouriteNames(rider)).toEqual([]);
  });

  it("leaves another rider's favourite in place", async ({ server, rider }) => {
    await addFavourite(rider, 'node/1');
    const otherRider = await createRider(server);

    await otherRider.delete('/favourite-stops?stopId=node%2F1');

    expect(await listFavouriteNames(rider)).toEqual(['Stația 1']);
  });

  it('keeps a favourite whose stop has left the timetable', async ({
    server,
    rider,
  }) => {
    await addFavourite(rider, 'node/1');

    await publishStops(server, []);

    expect(await listFavouriteNames(rider)).toEqual(['Stația 1']);
  });

  it('refuses an unknown stop', async ({ rider }) => {
    expect((await addFavourite(rider, 'none')).json().code).toBe(
      'stop_not_found'
    );
  });

  it('refuses a 31st favourite', async ({ rider }) => {
    for (const stop of STOPS.slice(0, 30)) await addFavourite(rider, stop.id);

    expect((await addFavourite(rider, 'node/30')).json().code).toBe(
      'favourite_limit_reached'
    );
  });

  it('refuses a guest', async ({ server }) => {
    expect((await server.guest.get('/favourite-stops')).statusCode).toBe(401);
  });
});
