// Seeded networks with everything that is awkward for RAPTOR: loops, overtaking,
// pickup rules, trips past midnight, one-way footpaths and live updates.
import type {
  StopLink,
  TransitQuery,
} from '../../src/planner/raptor/TransitQuery.js';
import { parseServiceDay } from '../../src/planner/timetable/serviceDays.js';
import type { RoutingProblem } from '../support/bruteForceRouter.js';
import { createSeededRandom } from '../support/seededRandom.js';
import {
  createTestTimetable,
  type TestTrip,
} from '../support/testTimetable.js';
import { createSnapshot, type TestUpdate } from './testCity.js';

const STOP_COUNT = 24;
/** The clocks go forward on the middle date. */
const DATES = ['2027-03-27', '2027-03-28', '2027-03-29'] as const;
/** Trips start from 00:00 or from 23:00, so that yesterday's mix with today's. */
const START_MINUTES = [0, 23 * 60];

/** Returns an integer in [0, limit). */
type PickInteger = (limit: number) => number;

function generateList<Item>(
  length: number,
  generateItem: (index: number) => Item
): Item[] {
  return Array.from({ length }, (_value, index) => generateItem(index));
}

function generateLineTrips(pickInteger: PickInteger): TestTrip[] {
  const calls = generateList(2 + pickInteger(6), () => ({
    stopId: String(pickInteger(STOP_COUNT)),
    canBoard: pickInteger(10) > 0,
    canAlight: pickInteger(10) > 0,
  }));
  return generateList(4 + pickInteger(14), () => {
    let minute = Number(START_MINUTES[pickInteger(2)]) + pickInteger(240);
    return {
      dates: DATES.filter(() => pickInteger(5) > 0),
      stopTimes: calls.map(({ stopId, ...rules }) => {
        const arrivalMinute = minute + pickInteger(7);
        minute = arrivalMinute + pickInteger(2);
        return [stopId, minute * 60, { arrival: arrivalMinute * 60, ...rules }];
      }),
    };
  });
}

function generateUpdates(
  pickInteger: PickInteger,
  tripCount: number
): TestUpdate[] {
  return generateList(30, () => ({
    tripIndex: pickInteger(tripCount),
    date: DATES[pickInteger(2)],
    isCancelled: pickInteger(4) === 0,
    delaySeconds: pickInteger(20) * 60,
    skippedPosition: pickInteger(12),
  }));
}

function generateLinks(pickInteger: PickInteger): StopLink[] {
  const stops = generateList(1 + pickInteger(3), () => pickInteger(STOP_COUNT));
  return [...new Set(stops)].map(stop => ({
    stop,
    seconds: pickInteger(10) * 60,
    penaltySeconds: 0,
  }));
}

/** All times are whole minutes, which makes ties frequent. */
export function generateNetwork(seed: number): {
  problem: RoutingProblem;
  queries: TransitQuery[];
} {
  const getRandom = createSeededRandom(seed);
  const pickInteger = (limit: number) => Math.floor(getRandom() * limit);
  const trips = generateList(14, () => generateLineTrips(pickInteger)).flat();
  const stops = generateList(STOP_COUNT, index => ({ id: String(index) }));
  const timetable = createTestTimetable({ stops, trips });
  const transfers = stops.flatMap((_stop, fromStop) =>
    [fromStop, pickInteger(STOP_COUNT)]
      .filter(() => pickInteger(5) > 0)
      .map(toStop => ({ fromStop, toStop, seconds: pickInteger(6) * 60 }))
  );
  const snapshot = createSnapshot(
    timetable,
    generateUpdates(pickInteger, trips.length)
  );
  return {
    problem: {
      timetable,
      transfers,
      snapshot,
      serviceDay: parseServiceDay(DATES[1]),
    },
    queries: generateList(8, () => ({
      accessLinks: generateLinks(pickInteger),
      egressLinks: generateLinks(pickInteger),
      time: pickInteger(120) * 60,
      windowSeconds: 0,
    })),
  };
}
