import { describe, expect } from 'vitest';
import { importGtfs } from '../../src/services/transit/importGtfs.js';
import { it } from '../support/fixtures.js';
import { getReferencePath } from '../support/referenceDirectory.js';

const TEATRUL_DRAMATIC = 'node/2655859050';

async function importFeed(server, name: string, options = {}) {
  await importGtfs(server.database, getReferencePath(`data/${name}`), options);
  await server.context.timetableStore.refreshValue();
  return server.context.timetableStore.getValue().timetable;
}

describe('real feeds', () => {
  it.for([
    ['brasov/gtfs.zip', 124_633, '2027-01-11T12:00:00Z'],
    ['brasov/gtfs-previous.zip', 118_731, '2027-01-11T12:00:00Z'],
    ['portland/gtfs.zip', 419_043, '2009-11-02T20:00:00Z'],
    // 10 more rows belong to trips with a single stop.
    ['portland/gtfs-large.zip', 1_853_359, '2021-11-08T20:00:00Z'],
    ['porto-alegre/gtfs.zip', 130_019, '2019-05-13T16:00:00Z'],
    ['gtfs-sample/gtfs.zip', 600, '2008-06-02T20:00:00Z'],
    ['gtfs-realtime/bart/gtfs.zip', 33_167, '2019-05-13T20:00:00Z'],
    ['gtfs-realtime/raba/gtfs.zip', 7346, '2025-06-09T20:00:00Z'],
  ])(
    '%s gives %i stop times and a full list at its centre',
    async ([name, stopTimeCount, time], { server }) => {
      const { stopTimes } = await importFeed(server, name);

      const { centre } = (await server.guest.get('/city')).json();
      const [stop] = (
        await server.guest.get(`/stops?${new URLSearchParams(centre)}`)
      ).json().items;
      const board = (
        await server.guest.get(
          `/departures?${new URLSearchParams({ stopId: stop.id, time })}`
        )
      ).json();
      expect(stopTimes.stopIndexes.length).toBe(stopTimeCount);
      expect(board.items).toHaveLength(10);
    }
  );

  it("gives every one of Porto Alegre's blank stop times a time", async ({
    server,
  }) => {
    const { stopTimes } = await importFeed(server, 'porto-alegre/gtfs.zip');

    expect(
      stopTimes.departureSeconds.filter(seconds => seconds < 0)
    ).toHaveLength(0);
  });
});

describe('Brașov', () => {
  it('has 68 routes without the school buses', async ({ server }) => {
    const { routes } = await importFeed(server, 'brasov/gtfs.zip', {
      excludedRoutePattern: /^TE/,
    });

    expect(routes).toHaveLength(68);
  });

  it('lists the platforms of Livada Poștei as one terminal', async ({
    server,
  }) => {
    await importFeed(server, 'brasov/gtfs.zip');

    const response = await server.guest.get('/stops?query=postei+livda');

    expect(response.json().items).toMatchObject([
      { id: 'relation/13318069', isTerminal: true },
    ]);
  });

  it('keeps a favourite usable through the import of the next version', async ({
    server,
    rider,
  }) => {
    await importFeed(server, 'brasov/gtfs-previous.zip');
    await rider.post('/favourite-stops', { stopId: TEATRUL_DRAMATIC });

    await importFeed(server, 'brasov/gtfs.zip');

    const [{ stopId }] = (await rider.get('/favourite-stops')).json().items;
    const board = (
      await rider.get(`/departures?${new URLSearchParams({ stopId })}`)
    ).json();
    expect(board.stop).toMatchObject({
      name: 'Teatrul Dramatic',
      towards: 'Patria',
    });
  });
});
