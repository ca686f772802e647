// The company that runs the bikes and their locks. It receives no personal data.
import type { BikeStation } from './BikeStation.js';

/** The operator's identifiers of one ride. */
export interface Booking {
  bookingId: string;
  legId: string;
}

/** What the operator knows about a ride. A missing time means "now". */
export interface RideReport {
  state: 'pending' | 'riding' | 'ended' | 'cancelled';
  startedAt?: Date;
  endedAt?: Date;
  endStationId?: string;
}

/** A definite refusal. After any other error the outcome is unknown. */
export class BikeRefusalError extends Error {}

export interface BikeOperator {
  /** Reserves the bike without opening its lock, and reports where it is docked. */
  bookBike(
    bikeId: string,
    station: Pick<BikeStation, 'stationId' | 'lat' | 'lon'>
  ): Promise<Booking & { stationId: string }>;
  /** Reports `pending` when the confirmation will come by callback. */
  unlockBike(booking: Booking, time: Date): Promise<RideReport>;
  endRide(
    booking: Booking,
    request: { bikeId: string; stationId: string; time: Date }
  ): Promise<RideReport>;
  cancelRide(booking: Booking, time: Date): Promise<void>;
  getRideReport(booking: Booking): Promise<RideReport>;
}
