import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { readGtfsFeed } from '../../src/integrations/gtfs/readGtfsFeed.js';
import { decodeRealtimeFeed } from '../../src/integrations/gtfsRealtime/feedMessage.js';
import { resolveTripUpdates } from '../../src/integrations/gtfsRealtime/resolveTripUpdates.js';
import { createStopDirectory } from '../../src/planner/departures/stopDirectory.js';
import { parseServiceDay } from '../../src/planner/timetable/serviceDays.js';
import { selectAlerts } from '../../src/services/transit/alerts.js';
import { getReferencePath } from '../support/referenceDirectory.js';
import { queryDepartures } from '../transit/departureQuery.js';

function getCapturePath(name: string) {
  return getReferencePath(`data/gtfs-realtime/${name}`);
}

async function readCapture(name: string) {
  return decodeRealtimeFeed(await readFile(getCapturePath(name)));
}

async function resolveCapture(timetable, name: string) {
  const feed = await readCapture(name);
  return resolveTripUpdates(timetable, feed, feed.header.timestamp * 1000);
}

describe('Redding', async () => {
  const timetable = await readGtfsFeed(getCapturePath('raba/gtfs.zip'));
  const snapshot = await resolveCapture(timetable, 'raba/trip-updates.pb');

  it('matches all 9 trips', () => {
    expect(snapshot.tripUpdates.size).toBe(9);
  });

  it('turns an absolute arrival time into a live departure', () => {
    const [departure] = queryDepartures(
      timetable,
      '9902',
      '2025-06-08T14:08-07:00',
      snapshot
    );

    expect(departure).toMatchObject({
      scheduledTime: new Date('2025-06-08T14:25:00-07:00'),
      time: new Date('2025-06-08T14:34:01-07:00'),
      realtime: true,
    });
  });

  it.each([
    ['3025', false],
    ['3027', true],
  ])(
    'shows stop %s of a diverted trip with cancelled %s',
    (stopId, cancelled) => {
      const departures = queryDepartures(
        timetable,
        stopId,
        '2025-06-09T06:30-07:00',
        snapshot
      );

      expect(
        departures.find(({ tripId }) => tripId.startsWith('53ab28c1'))
      ).toMatchObject({ cancelled });
    }
  );
});

describe('BART', async () => {
  const timetable = await readGtfsFeed(getCapturePath('bart/gtfs.zip'));
  // The feed's calendar ends five weeks before the capture.
  const extendedTimetable = {
    ...timetable,
    services: timetable.services.map(service => ({
      ...service,
      endDay: parseServiceDay('2019-12-31'),
    })),
  };

  // 13 of the 91 trip ids are in the feed, and one of those is marked ADDED.
  it('matches 12 trips and ignores the unknown and added ones', async () => {
    const snapshot = await resolveCapture(
      extendedTimetable,
      'bart/trip-updates.pb'
    );

    expect(snapshot.tripUpdates.size).toBe(12);
  });

  it('matches no trip on a day outside the calendar', async () => {
    const snapshot = await resolveCapture(timetable, 'bart/trip-updates.pb');

    expect(snapshot.tripUpdates.size).toBe(0);
  });

  it("shows the agency's alert at a station", async () => {
    const { entity } = await readCapture('bart/alerts.pb');
    const stopDirectory = createStopDirectory(timetable);

    const alerts = selectAlerts(entity, {
      stopDirectory,
      stop: stopDirectory.entriesByStopId.get('MONT'),
      departures: [],
      time: new Date('2019-08-07T10:46-07:00'),
    });

    expect(alerts.map(alert => alert.title.en)).toEqual([
      expect.stringMatching(/^There is a major delay at Montgomery/),
    ]);
  });
});
