import { describe, expect, it, vi } from 'vitest';
import {
  readGtfsFeed,
  type GtfsOptions,
} from '../../src/integrations/gtfs/readGtfsFeed.js';
import {
  formatServiceDay,
  parseServiceDay,
} from '../../src/planner/timetable/serviceDays.js';
import { isTripActive } from '../../src/planner/timetable/trips.js';
import {
  BASE_FEED,
  STOP_TIMES_HEADER,
  writeFeedArchive,
  writeFeedDirectory,
  type FeedFiles,
} from './feedFiles.js';

async function readFeed(files: FeedFiles = {}, options?: GtfsOptions) {
  return readGtfsFeed(await writeFeedDirectory(files), options);
}

function encodeEveryFile(encodeLines: (lines: string[]) => string): FeedFiles {
  return Object.fromEntries(
    Object.entries(BASE_FEED).map(([name, lines]) => [
      name,
      Buffer.from(encodeLines(lines)),
    ])
  );
}

function listMinutes(seconds: Int32Array) {
  return Array.from(seconds, value => value / 60);
}

describe('packaging', () => {
  it.each([
    ['a zip archive', () => writeFeedArchive()],
    [
      'a directory inside a zip archive',
      () => writeFeedArchive(['export/gtfs']),
    ],
    ['a nested directory', () => writeFeedDirectory({}, 'gtfs')],
  ])('reads %s like a plain directory', async (_name, writeFeed) => {
    expect(await readGtfsFeed(await writeFeed())).toEqual(await readFeed());
  });

  it.each<[string, (lines: string[]) => string]>([
    ['a byte order mark', lines => `\uFEFF${lines.join('\n')}`],
    ['CRLF line endings', lines => `${lines.join('\r\n')}\r\n`],
    ['CR line endings', lines => lines.join('\r')],
    ['blank lines', lines => lines.join('\n\n')],
    ['spaces around fields', lines => lines.join('\n').replaceAll(',', ' , ')],
  ])('reads files with %s', async (_name, encodeLines) => {
    expect(await readFeed(encodeEveryFile(encodeLines))).toEqual(
      await readFeed()
    );
  });

  it('reports progress per file', async () => {
    const onProgress = vi.fn();

    await readFeed({}, { onProgress });

    expect(onProgress).toHaveBeenCalledWith('stop_times.txt', 1);
  });
});

describe('calendars', () => {
  const exceptions = [
    'service_id,date,exception_type',
    'S,20270111,2',
    'S,20270116,1',
  ];

  it.each([
    ['a weekday', '2027-01-12', true],
    ['a Sunday', '2027-01-17', false],
    ['the end date', '2027-12-31', true],
    ['a weekday after the end date', '2028-01-03', false],
    ['a removed Monday', '2027-01-11', false],
    ['an added Saturday', '2027-01-16', true],
  ])('decides the service on %s', async (_name, date, expected) => {
    const timetable = await readFeed({ 'calendar_dates.txt': exceptions });

    expect(isTripActive(timetable, 0, parseServiceDay(date))).toBe(expected);
  });

  it('takes the period from calendar_dates.txt alone', async () => {
    const { firstServiceDay, lastServiceDay } = await readFeed({
      'calendar.txt': null,
      'calendar_dates.txt': [...exceptions, 'S,20270301,1'],
    });

    expect([firstServiceDay, lastServiceDay].map(formatServiceDay)).toEqual([
      '2027-01-16',
      '2027-03-01',
    ]);
  });
});

describe('stop times', () => {
  async function readStopTimes(...rows: string[]) {
    const timetable = await readFeed({
      'stop_times.txt': [
        `${STOP_TIMES_HEADER},pickup_type,drop_off_type`,
        ...rows,
      ],
    });
    return timetable.stopTimes;
  }

  it('keeps times past 24:00', async () => {
    const stopTimes = await readStopTimes(
      'T,23:50:00,23:50:00,A,1',
      'T,25:00:00,25:00:00,B,2'
    );

    expect([...stopTimes.arrivalSeconds]).toEqual([85_800, 90_000]);
  });

  it('orders rows by stop_sequence as a number', async () => {
    const stopTimes = await readStopTimes(
      'T,1:10:00,1:10:00,A,10',
      'T,1:00:00,1:00:00,C,9'
    );

    expect([...stopTimes.stopIndexes]).toEqual([2, 0]);
  });

  it('interpolates a blank time by distance', async () => {
    const stopTimes = await readStopTimes(
      'T,1:00:00,1:00:00,A,1',
      'T,,,B,2',
      'T,1:20:00,1:20:00,C,3'
    );

    expect(listMinutes(stopTimes.departureSeconds)).toEqual([60, 65, 80]);
  });

  it('takes a blank departure from the arrival', async () => {
    const stopTimes = await readStopTimes('T,1:00:00,,A,1', 'T,1:20:00,,C,2');

    expect(listMinutes(stopTimes.departureSeconds)).toEqual([60, 80]);
  });

  it('applies pickup and drop-off rules', async () => {
    const stopTimes = await readStopTimes(
      'T,1:00:00,1:00:00,A,1,0,0',
      'T,1:05:00,1:05:00,B,2,1,3',
      'T,1:10:00,1:10:00,C,3,3,1',
      'T,1:20:00,1:20:00,A,4,0,0'
    );

    expect([...stopTimes.canBoard]).toEqual([1, 0, 1, 0]);
    expect([...stopTimes.canAlight]).toEqual([0, 1, 0, 1]);
  });

  it('names a trip without a headsign after its last stop', async () => {
    expect((await readFeed()).headsigns).toEqual(['Gară']);
  });

  it('expands frequencies up to, not including, the end time', async () => {
    const { stopTimes } = await readFeed({
      'frequencies.txt': [
        'trip_id,start_time,end_time,headway_secs',
        'T,1:00:00,2:00:00,1800',
      ],
    });

    expect(listMinutes(stopTimes.departureSeconds)).toEqual([
      60, 65, 80, 90, 95, 110,
    ]);
  });

  it('warns about a trip without stop times', async () => {
    const onWarning = vi.fn();

    await readFeed(
      { 'trips.txt': [...BASE_FEED['trips.txt'], 'R,S,EMPTY'] },
      { onWarning }
    );

    expect(onWarning).toHaveBeenCalledWith(
      'trips.txt: trips with fewer than 2 stop times are left out (1)'
    );
  });
});

describe('routes', () => {
  async function readLine(fields: string) {
    const timetable = await readFeed({
      'routes.txt': [
        'route_id,route_short_name,route_long_name,route_type,route_color',
        `R,${fields}`,
      ],
    });
    return timetable.routes[0].line;
  }

  it.each([
    [11, 'trolleybus'],
    [704, 'bus'],
    [800, 'trolleybus'],
    [900, 'tram'],
    [1700, 'other'],
  ])('reads route_type %i as %s', async (routeType, expected) => {
    expect((await readLine(`4,,${routeType}`)).vehicleType).toBe(expected);
  });

  it.each([
    ['ffe900', '#FFE900'],
    ['yellow', null],
  ])('reads route_color %s as %s', async (colour, expected) => {
    expect((await readLine(`4,,3,${colour}`)).colour).toBe(expected);
  });

  it('uses the long name when the short name is blank', async () => {
    expect((await readLine(',Aeroport Expres,3')).name).toBe('Aeroport Expres');
  });

  it('leaves out the trips of routes that match the pattern', async () => {
    const timetable = await readFeed(
      {
        'routes.txt': [...BASE_FEED['routes.txt'], 'SCHOOL,TE1,3'],
        'trips.txt': [...BASE_FEED['trips.txt'], 'SCHOOL,S,U'],
        'stop_times.txt': [
          ...BASE_FEED['stop_times.txt'],
          'U,7:00:00,7:00:00,A,1',
          'U,7:09:00,7:09:00,B,2',
        ],
      },
      { excludedRoutePattern: /^TE/ }
    );

    expect(timetable.trips.ids).toEqual(['T']);
  });
});

describe('stations, shapes and transfers', () => {
  it('links a platform to a station that is listed after it', async () => {
    const { stops } = await readFeed({
      'stops.txt': [
        'stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station',
        'A,Peron 1,45.60,25.6,0,P',
        'B,Primărie,45.61,25.6',
        'C,Gară,45.64,25.6',
        'P,Livada Poștei,45.60,25.6,1',
        'NODE,,,,3,P',
      ],
    });

    expect(stops.map(stop => stop.parentIndex)).toEqual([3, -1, -1, -1]);
  });

  it('orders shape points by sequence', async () => {
    const { shapes } = await readFeed({
      'shapes.txt': [
        'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
        'X,45.64,25.6,10',
        'X,45.6,25.6,2',
      ],
    });

    expect([...shapes.lats]).toEqual([45.6, 45.64]);
  });

  it('ignores shape ids when shapes.txt has been removed', async () => {
    const { trips } = await readFeed({
      'trips.txt': ['route_id,service_id,trip_id,shape_id', 'R,S,T,X'],
    });

    expect([...trips.shapeIndexes]).toEqual([-1]);
  });

  it('reads a minimum transfer time', async () => {
    const { transfers } = await readFeed({
      'transfers.txt': [
        'from_stop_id,to_stop_id,transfer_type,min_transfer_time',
        'A,B,2,240',
      ],
    });

    expect(transfers).toMatchObject([
      {
        fromStopIndex: 0,
        toStopIndex: 1,
        type: 'minimum_time',
        minTransferSeconds: 240,
      },
    ]);
  });
});
