import { truncate } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { OperatorError } from '../../src/errors/OperatorError.js';
import { readGtfsFeed } from '../../src/integrations/gtfs/readGtfsFeed.js';
import {
  BASE_FEED,
  STOP_TIMES_HEADER,
  writeFeedArchive,
  writeFeedDirectory,
  type FeedFiles,
} from './feedFiles.js';

async function getFailureMessage(files: FeedFiles) {
  const error = await readGtfsFeed(await writeFeedDirectory(files)).catch(
    reason => reason
  );
  expect(error).toBeInstanceOf(OperatorError);
  return error.message;
}

describe('an invalid row', () => {
  it.each<[keyof typeof BASE_FEED, string, string]>([
    [
      'agency.txt',
      'Other,Europe/Brasov',
      'line 3: agency_timezone is "Europe/Brasov", expected an IANA time zone',
    ],
    [
      'stops.txt',
      'A,Again,45.6,25.6',
      'line 5: stop_id is "A", expected a unique id',
    ],
    [
      'stops.txt',
      'D,North,95,25.6',
      'line 5: stop_lat is "95", expected a number from -90 to 90',
    ],
    [
      'stops.txt',
      'D,Nowhere,,25.6',
      'line 5: stop_lat is "", expected a value',
    ],
    [
      'stops.txt',
      'D,Tri\0aj,45.6,25.6',
      'line 5: stop_name is "Tri\\u0000aj", expected one line of text',
    ],
    [
      'routes.txt',
      'Q,5,bus',
      'line 3: route_type is "bus", expected a non-negative integer',
    ],
    [
      'calendar.txt',
      'W,1,1,1,1,1,1,1,20270230,20271231',
      'line 3: start_date is "20270230", expected a date as YYYYMMDD',
    ],
    [
      'calendar.txt',
      'W,yes,1,1,1,1,1,1,20270101,20271231',
      'line 3: monday is "yes", expected one of 0, 1',
    ],
    [
      'trips.txt',
      'R,W,U',
      'line 3: service_id is "W", expected an id from calendar.txt or calendar_dates.txt',
    ],
    [
      'stop_times.txt',
      'T,09:40:00,09:40:00,Z,4',
      'line 5: stop_id is "Z", expected an id from stops.txt',
    ],
    [
      'stop_times.txt',
      'T,09:61:00,09:61:00,A,4',
      'line 5: arrival_time is "09:61:00", expected a time as HH:MM:SS',
    ],
    [
      'stop_times.txt',
      'T,09:40:00,09:40:00,A,3',
      'line 5: trip T repeats stop_sequence 3',
    ],
    [
      'stop_times.txt',
      'T,09:20:00,09:20:00,A,4',
      'line 5: arrival_time of trip T is before the previous departure_time',
    ],
    [
      'stop_times.txt',
      'T,09:45:00,09:40:00,A,4',
      'line 5: departure_time of trip T is before its arrival_time',
    ],
    [
      'stop_times.txt',
      'T,,,A,4',
      'line 5: the first and last stop of trip T need a time',
    ],
  ])(
    'in %s is named by line and cause: %s',
    async (fileName, row, expected) => {
      const message = await getFailureMessage({
        [fileName]: [...BASE_FEED[fileName], row],
      });

      expect(message).toBe(`${fileName} ${expected}`);
    }
  );
});

describe('an invalid file', () => {
  it('is named when it is missing', async () => {
    expect(await getFailureMessage({ 'routes.txt': null })).toBe(
      'routes.txt: required file is missing'
    );
  });

  it('is named when a required column is missing', async () => {
    expect(
      await getFailureMessage({ 'trips.txt': ['route_id,trip_id', 'R,T'] })
    ).toMatch(
      'trips.txt line 2: column service_id is missing from the comma-separated header "route_id,trip_id"'
    );
  });

  it('is named with the line of a row that has too many fields', async () => {
    const stops = [...BASE_FEED['stops.txt'], 'D,Piața,45,6,25,6'];

    expect(await getFailureMessage({ 'stops.txt': stops })).toMatch(
      /^stops.txt line 5: Invalid Record Length/
    );
  });

  it('is refused when it is not UTF-8', async () => {
    const stops = Buffer.from(
      'stop_id,stop_name,stop_lat,stop_lon\nA,Fântâna,45,25',
      'latin1'
    );

    expect(await getFailureMessage({ 'stops.txt': stops })).toMatch(
      /^stops.txt: .*utf-8/
    );
  });
});

describe('an invalid feed', () => {
  it('is refused when no trip runs', async () => {
    expect(
      await getFailureMessage({ 'stop_times.txt': [STOP_TIMES_HEADER] })
    ).toMatch(/^trips.txt: no trip has/);
  });

  it('is refused when the archive is truncated', async () => {
    const archivePath = await writeFeedArchive();
    await truncate(archivePath, 300);

    await expect(readGtfsFeed(archivePath)).rejects.toThrow(
      `Cannot read ${archivePath} as a zip archive`
    );
  });

  it('is refused when the archive holds two feeds', async () => {
    const archivePath = await writeFeedArchive(['summer', 'winter']);

    await expect(readGtfsFeed(archivePath)).rejects.toThrow(
      'holds 2 files named stop_times.txt, expected 1'
    );
  });
});
