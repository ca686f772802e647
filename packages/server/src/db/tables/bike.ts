import type { Generated, Selectable, Updateable } from 'kysely';

export const RIDE_STATUSES = [
  'unlocking',
  'riding',
  'ended',
  'failed',
] as const;
export const RIDE_FAILURE_REASONS = [
  'timeout',
  'refused',
  'wrong_station',
  'cancelled',
] as const;
export const LATE_UNLOCK_STATES = ['unlocked', 'docked'] as const;
export const RIDE_PAYMENT_STATUSES = ['pending', 'paid', 'unpaid'] as const;

export type RideFailureReason = (typeof RIDE_FAILURE_REASONS)[number];
export type RidePaymentStatus = (typeof RIDE_PAYMENT_STATUSES)[number];

interface BikeRideTable {
  id: Generated<string>;
  userId: string;
  idempotencyKey: string;
  bikeId: string;
  status: (typeof RIDE_STATUSES)[number];
  failureReason: RideFailureReason | null;
  /** Set when the lock opened although the ride had failed. */
  lateUnlockState: (typeof LATE_UNLOCK_STATES)[number] | null;
  bookingId: string | null;
  legId: string | null;
  startStationId: string;
  startStationName: string;
  endStationId: string | null;
  endStationName: string | null;
  unlockFeeMinor: number;
  ratePerMinuteMinor: number;
  requestedAt: Date;
  startedAt: Date | null;
  endedAt: Date | null;
  costMinor: number | null;
  /** `pending` covers the automatic charge only; a debt stays `unpaid` until paid. */
  paymentStatus: RidePaymentStatus | null;
  /** The most recent attempt to collect `costMinor`. */
  orderId: string | null;
}

export interface BikeTables {
  bikeRides: BikeRideTable;
}

export type BikeRideRow = Selectable<BikeRideTable>;
export type BikeRideChanges = Updateable<BikeRideTable>;
