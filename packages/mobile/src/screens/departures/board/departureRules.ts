import type { DepartureStatus } from '../../../components/transit/LiveBadge';
import {
  getEpochMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../helpers/time';
import type { Departure, DepartureBoard } from '../../../services/generated';

const MAX_PREDICTION_AGE_MS = 90 * SECOND_MS;
/** A vehicle that is due stays listed for about as long as it stands at the stop. */
const BOARDING_DURATION_MS = 30 * SECOND_MS;

/** Returns whole minutes, rounded down, or null when more than an hour is left. */
export function getMinutesLeft(
  { time }: Departure,
  nowMs: number
): number | null {
  const remainingMs = getEpochMs(time) - nowMs;
  if (remainingMs > HOUR_MS) return null;
  return Math.max(0, Math.floor(remainingMs / MINUTE_MS));
}

/** Negative for a vehicle that runs early. Less than a minute is on time. */
export function getDelayMinutes({ time, scheduledTime }: Departure): number {
  return Math.trunc((getEpochMs(time) - getEpochMs(scheduledTime)) / MINUTE_MS);
}

export function getStatus(departure: Departure): DepartureStatus {
  if (departure.cancelled) return 'cancelled';
  return departure.realtime ? 'live' : 'scheduled';
}

export function hasLeft({ time }: Departure, nowMs: number): boolean {
  return nowMs > getEpochMs(time) + BOARDING_DURATION_MS;
}

export function isOutdated(board: DepartureBoard, nowMs: number): boolean {
  return nowMs - getEpochMs(board.time) > MAX_PREDICTION_AGE_MS;
}

/** Drops the predictions. A cancellation stays. */
export function revertToSchedule(departures: Departure[]): Departure[] {
  return departures
    .map(item => ({ ...item, time: item.scheduledTime, realtime: false }))
    .sort((left, right) => getEpochMs(left.time) - getEpochMs(right.time));
}
