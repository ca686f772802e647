import { describe, expect, it } from 'vitest';
import type {
  StopTimeUpdate,
  TripUpdateMessage,
} from '../../src/integrations/gtfsRealtime/feedMessage.js';
import { StopRelationship } from '../../src/integrations/gtfsRealtime/predictStopTimes.js';
import { TripRelationship } from '../../src/integrations/gtfsRealtime/resolveTripUpdates.js';
import type { Departure } from '../../src/planner/departures/findDepartures.js';
import {
  createTestTimetable,
  type TestTrip,
} from '../support/testTimetable.js';
import { createSnapshot, queryDepartures } from './departureQuery.js';

const NOW = '2027-01-11T09:00+02:00';
const ADDED_RELATIONSHIP = 1;

const TRIP: TestTrip = {
  id: 'T',
  dates: ['2027-01-11'],
  stopTimes: [
    ['A', '09:10'],
    ['B', '09:20'],
    ['C', '09:30'],
    ['D', '09:40'],
  ],
};

function getEpochSeconds(time: string) {
  return Date.parse(`2027-01-11T${time}+02:00`) / 1000;
}

function formatDeparture({ time, realtime, cancelled }: Departure) {
  const clockTime = time.toLocaleTimeString('ro', {
    timeStyle: 'short',
    timeZone: 'Europe/Bucharest',
  });
  if (cancelled) return `${clockTime} cancelled`;
  return `${clockTime} ${realtime ? 'live' : 'scheduled'}`;
}

/** Returns the departures from every stop, once `message` is applied. */
function applyUpdate(
  message: Partial<TripUpdateMessage>,
  trips = [TRIP],
  now = NOW
) {
  const timetable = createTestTimetable({ trips });
  const snapshot = createSnapshot(timetable, now, [
    { trip: { tripId: 'T' }, ...message },
  ]);
  return timetable.stops
    .flatMap(stop => queryDepartures(timetable, stop.id, now, snapshot))
    .map(formatDeparture);
}

describe('stop time updates', () => {
  it.each<[string, StopTimeUpdate[], string[]]>([
    [
      'propagates a delay to the following stops only',
      [{ stopSequence: 2, departure: { delay: 120 } }],
      ['09:10 scheduled', '09:22 live', '09:32 live'],
    ],
    [
      'shows a delay of zero as live',
      [{ stopSequence: 1, departure: { delay: 0 } }],
      ['09:10 live', '09:20 live', '09:30 live'],
    ],
    [
      'does not read an empty event as on time',
      [{ stopSequence: 1, departure: {} }],
      ['09:10 scheduled', '09:20 scheduled', '09:30 scheduled'],
    ],
    [
      'prefers an absolute time to a delay',
      [
        {
          stopId: 'B',
          departure: { time: getEpochSeconds('09:25'), delay: 0 },
        },
      ],
      ['09:10 scheduled', '09:25 live', '09:35 live'],
    ],
    [
      'takes the departure delay from the arrival',
      [{ stopSequence: 2, arrival: { delay: -60 } }],
      ['09:10 scheduled', '09:19 live', '09:29 live'],
    ],
    [
      'replaces a delay at the next update',
      [
        { stopSequence: 1, departure: { delay: 300 } },
        { stopSequence: 3, arrival: { delay: 60 } },
      ],
      ['09:15 live', '09:25 live', '09:31 live'],
    ],
    [
      'carries a delay past a skipped stop',
      [
        { stopSequence: 1, departure: { delay: 60 } },
        { stopSequence: 2, scheduleRelationship: StopRelationship.Skipped },
      ],
      ['09:11 live', '09:20 cancelled', '09:31 live'],
    ],
    [
      'ends a delay at NO_DATA',
      [
        { stopSequence: 1, departure: { delay: 60 } },
        { stopSequence: 2, scheduleRelationship: StopRelationship.NoData },
      ],
      ['09:11 live', '09:20 scheduled', '09:30 scheduled'],
    ],
    [
      'ignores an update whose sequence and stop disagree',
      [{ stopSequence: 1, stopId: 'C', departure: { delay: 60 } }],
      ['09:10 scheduled', '09:20 scheduled', '09:30 scheduled'],
    ],
    [
      'ignores a time in milliseconds',
      [
        {
          stopSequence: 1,
          departure: { time: getEpochSeconds('09:12') * 1000 },
        },
      ],
      ['09:10 scheduled', '09:20 scheduled', '09:30 scheduled'],
    ],
  ])('%s', (_name, stopTimeUpdate, expected) => {
    expect(applyUpdate({ stopTimeUpdate })).toEqual(expected);
  });

  it('keeps the times of a trip from decreasing', () => {
    const stopTimeUpdate = [
      { stopSequence: 1, departure: { delay: 900 } },
      { stopSequence: 2, scheduleRelationship: StopRelationship.NoData },
    ];

    const snapshot = createSnapshot(
      createTestTimetable({ trips: [TRIP] }),
      NOW,
      [{ trip: { tripId: 'T' }, stopTimeUpdate }]
    );

    const [{ departureSeconds }] = snapshot.tripUpdates.values();
    expect([...departureSeconds]).toEqual([33_900, 33_900, 34_200, 34_800]);
  });
});

describe('trip updates', () => {
  function createTrip(
    id: string,
    departure: string,
    dates = ['2027-01-11']
  ): TestTrip {
    return {
      id,
      dates,
      stopTimes: [
        ['A', departure],
        ['B', departure],
      ],
    };
  }

  it.each<[string, Partial<TripUpdateMessage>, string[]]>([
    ["applies the trip's own delay", { delay: 180 }, ['09:13 live']],
    [
      'marks a cancelled trip',
      {
        trip: { tripId: 'T', scheduleRelationship: TripRelationship.Cancelled },
      },
      ['09:10 cancelled'],
    ],
    [
      'hides a deleted trip',
      { trip: { tripId: 'T', scheduleRelationship: TripRelationship.Deleted } },
      [],
    ],
    [
      'ignores an unknown trip',
      { trip: { tripId: 'other' }, delay: 60 },
      ['09:10 scheduled'],
    ],
    [
      'ignores an added trip',
      {
        trip: { tripId: 'T', scheduleRelationship: ADDED_RELATIONSHIP },
        delay: 60,
      },
      ['09:10 scheduled'],
    ],
    [
      'ignores an invalid start date',
      { trip: { tripId: 'T', startDate: 'today' }, delay: 60 },
      ['09:10 scheduled'],
    ],
    [
      'ignores a prediction measured 91 s ago',
      { delay: 60, timestamp: getEpochSeconds('08:58:29') },
      ['09:10 scheduled'],
    ],
    [
      'keeps a cancellation announced hours ago',
      {
        trip: { tripId: 'T', scheduleRelationship: TripRelationship.Cancelled },
        timestamp: getEpochSeconds('06:00'),
      },
      ['09:10 cancelled'],
    ],
  ])('%s', (_name, message, expected) => {
    expect(applyUpdate(message, [createTrip('T', '09:10')])).toEqual(expected);
  });

  it('lists a late trip whose scheduled time has passed', () => {
    expect(applyUpdate({ delay: 2100 }, [createTrip('T', '08:30')])).toEqual([
      '09:05 live',
    ]);
  });

  it('drops an early trip that has already left', () => {
    expect(applyUpdate({ delay: -120 }, [createTrip('T', '09:01')])).toEqual(
      []
    );
  });

  it('orders departures by their predicted time', () => {
    const trips = [createTrip('T', '09:10'), createTrip('U', '09:15')];

    expect(applyUpdate({ delay: 600 }, trips)).toEqual([
      '09:15 scheduled',
      '09:20 live',
    ]);
  });

  it('updates only the run of the start date', () => {
    const trips = [createTrip('T', '09:10', ['2027-01-11', '2027-01-12'])];

    expect(
      applyUpdate(
        { trip: { tripId: 'T', startDate: '20270112' }, delay: 60 },
        trips
      )
    ).toEqual(['09:10 scheduled', '09:11 live']);
  });

  it("updates yesterday's run after midnight when there is no start date", () => {
    const trips = [createTrip('T', '24:30', ['2027-01-11', '2027-01-12'])];

    expect(applyUpdate({ delay: 60 }, trips, '2027-01-12T00:10+02:00')).toEqual(
      ['00:31 live', '00:30 scheduled']
    );
  });

  it('picks the run of a frequency-based trip by its start time', () => {
    const trips = [createTrip('T', '09:10'), createTrip('T', '09:40')];

    expect(
      applyUpdate(
        { trip: { tripId: 'T', startTime: '09:40:00' }, delay: 60 },
        trips
      )
    ).toEqual(['09:10 scheduled', '09:41 live']);
  });
});
