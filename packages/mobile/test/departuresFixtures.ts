import { MINUTE_MS } from '../src/helpers/time';
import type {
  Departure,
  DepartureBoard,
  Line,
  Stop,
} from '../src/services/generated';
import { NOW } from './fixtures';

export function getInstantAfterMinutes(minutes: number): string {
  return new Date(Date.parse(NOW) + minutes * MINUTE_MS).toISOString();
}

export function createLine(overrides?: Partial<Line>): Line {
  return {
    name: '6',
    vehicleType: 'bus',
    colour: '#00B398',
    textColour: '#000000',
    ...overrides,
  };
}

/** 780 m north of the test phone. */
export function createStop(overrides?: Partial<Stop>): Stop {
  return {
    id: 'node/1',
    name: 'Teatrul Dramatic',
    lat: 45.6497,
    lon: 25.5887,
    lines: [createLine({ name: '1' }), createLine()],
    towards: 'Patria',
    isTerminal: false,
    ...overrides,
  };
}

export function createDeparture(
  minutesAhead: number,
  overrides?: Partial<Departure>
): Departure {
  return {
    id: `departure-${minutesAhead}`,
    stopId: 'node/1',
    platformCode: null,
    line: createLine(),
    direction: 'Saturn',
    time: getInstantAfterMinutes(minutesAhead),
    scheduledTime: getInstantAfterMinutes(minutesAhead),
    realtime: false,
    cancelled: false,
    ...overrides,
  };
}

export function createBoard(
  overrides?: Partial<DepartureBoard>
): DepartureBoard {
  return {
    stop: createStop(),
    time: NOW,
    items: [createDeparture(4)],
    alerts: [],
    isTimetableExpired: false,
    ...overrides,
  };
}
