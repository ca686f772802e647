import { getEpochMs, MINUTE_MS, SECOND_MS } from '../../../helpers/time';
import type { BikeRide, BikeTariff } from '../../../services/generated';
import type { BikesState } from '../../../stores/bikesStore';

const UNLOCK_POLL_INTERVAL_MS = SECOND_MS;
const RIDE_POLL_INTERVAL_MS = 4 * SECOND_MS;
const LATE_UNLOCK_WINDOW_MS = 3 * MINUTE_MS;

export function isRideOpen(ride: BikeRide): boolean {
  return ride.status === 'unlocking' || ride.status === 'riding';
}

export function getRideDurationMs({ startedAt, endedAt }: BikeRide): number {
  return startedAt && endedAt ? getEpochMs(endedAt) - getEpochMs(startedAt) : 0;
}

export function countStartedMinutes(durationMs: number): number {
  return Math.max(1, Math.ceil(Math.floor(durationMs / SECOND_MS) / 60));
}

/** The server's rule, repeated so that the running cost also counts offline. */
export function estimateRideCost(
  tariff: BikeTariff,
  durationMs: number
): number {
  return (
    tariff.unlockFeeMinor +
    countStartedMinutes(durationMs) * tariff.ratePerMinuteMinor
  );
}

/** Follows any open ride, and the result of the ride that was already followed. */
export function trackRide(
  state: BikesState,
  ride: BikeRide | null
): BikesState {
  if (ride && isRideOpen(ride)) return { ride, isAcknowledged: false };
  if (!ride || ride.id !== state.ride?.id) {
    return { ride: null, isAcknowledged: false };
  }
  const hasJustUnlocked =
    ride.lateUnlockState === 'unlocked' && state.ride.lateUnlockState === null;
  return { ride, isAcknowledged: state.isAcknowledged && !hasJustUnlocked };
}

export function getRidePollInterval(
  ride: BikeRide | null,
  nowMs: number
): number | false {
  if (!ride) return false;
  if (ride.status === 'unlocking') return UNLOCK_POLL_INTERVAL_MS;

  const mayUnlockLate =
    ride.failureReason === 'timeout' &&
    nowMs < getEpochMs(ride.unlockDeadline) + LATE_UNLOCK_WINDOW_MS;
  const isChanging =
    ride.status === 'riding' ||
    ride.paymentStatus === 'pending' ||
    mayUnlockLate;
  return isChanging && RIDE_POLL_INTERVAL_MS;
}
