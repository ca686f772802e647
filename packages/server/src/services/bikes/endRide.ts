import type { BikeRideRow } from '../../db/tables/bike.js';
import { ConflictError, UnavailableError } from '../../errors/ApiError.js';
import {
  BikeRefusalError,
  type Booking,
  type RideReport,
} from '../../integrations/bikes/BikeOperator.js';
import type { BikeContext } from './BikeContext.js';
import { getStation } from './bikeStations.js';
import { getUserRide, isRideOpen } from './rideQueries.js';
import { applyRideReport, findBooking } from './rideReports.js';

async function requestRideEnd(
  { bikeOperator, clock, logger }: BikeContext,
  booking: Booking,
  request: { bikeId: string; stationId: string }
): Promise<RideReport> {
  try {
    const time = clock.getCurrentTime();
    return await bikeOperator.endRide(booking, { ...request, time });
  } catch (error) {
    if (error instanceof BikeRefusalError) {
      throw new ConflictError('ride_end_refused', error.message);
    }
    logger.warn({ err: error }, 'Ending a ride at the bike operator failed');
    throw new UnavailableError(
      'bike_operator_unavailable',
      'The bike operator did not answer'
    );
  }
}

/** Ends a ride at the rider's request. A ride that is already over is returned as it is. */
export async function endRide(
  context: BikeContext,
  userId: string,
  { rideId, stationId }: { rideId: string; stationId: string }
): Promise<BikeRideRow> {
  const ride = await getUserRide(context.database, userId, rideId);
  const booking = findBooking(ride);
  if (!ride.startedAt || !booking) {
    throw new ConflictError(
      'ride_not_started',
      `Ride ${rideId} has status ${ride.status}`
    );
  }
  if (!isRideOpen(ride)) return ride;
  if (!getStation(context.bikeStationStore, stationId).isReturning) {
    throw new ConflictError(
      'station_not_returning',
      `Station ${stationId} has isReturning false`
    );
  }

  const { bikeId } = ride;
  const report = await requestRideEnd(context, booking, { bikeId, stationId });
  const reportedRide = await applyRideReport(context, ride, {
    ...report,
    endStationId: report.endStationId ?? stationId,
  });
  if (isRideOpen(reportedRide)) {
    throw new ConflictError(
      'ride_end_refused',
      `The bike operator reports state ${report.state} for ride ${rideId}`
    );
  }
  return reportedRide;
}
