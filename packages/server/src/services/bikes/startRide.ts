import { isConstraintViolation, type Transaction } from '../../db/database.js';
import type { BikeRideRow } from '../../db/tables/bike.js';
import {
  ConflictError,
  UnavailableError,
  UnprocessableError,
} from '../../errors/ApiError.js';
import { findUsableCard } from '../cards/cards.js';
import { runInScope } from '../orders/runInScope.js';
import { lockActiveUser } from '../users/userLocks.js';
import type { BikeContext } from './BikeContext.js';
import { getStation } from './bikeStations.js';
import type { BikeTariff } from './rideCost.js';
import {
  enqueueRideJob,
  EXPIRE_UNLOCK_JOB,
  UNLOCK_BIKE_JOB,
} from './rideJobs.js';
import { findOpenRide, findUnpaidRide, selectRides } from './rideQueries.js';
import { getUnlockDeadline } from './rideTransitions.js';

interface RideRequest {
  userId: string;
  idempotencyKey: string;
  bikeId: string;
  stationId: string;
  expectedTariff: BikeTariff;
}

async function findReplayedRide(
  transaction: Transaction,
  { userId, idempotencyKey, bikeId, stationId }: RideRequest
): Promise<BikeRideRow | undefined> {
  const ride = await selectRides(transaction)
    .where('userId', '=', userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  if (ride && (ride.bikeId !== bikeId || ride.startStationId !== stationId)) {
    throw new UnprocessableError(
      'idempotency_key_reused',
      `Idempotency-Key was used for bikeId ${ride.bikeId} at stationId ${ride.startStationId}`
    );
  }
  return ride;
}

async function assertRiderMayUnlock(
  transaction: Transaction,
  userId: string,
  now: Date
): Promise<void> {
  const openRide = await findOpenRide(transaction, userId);
  if (openRide) {
    throw new ConflictError(
      'ride_in_progress',
      `Ride ${openRide.id} has status ${openRide.status}`
    );
  }
  const unpaidRide = await findUnpaidRide(transaction, userId);
  if (unpaidRide) {
    throw new ConflictError('ride_unpaid', `Ride ${unpaidRide.id} is unpaid`);
  }
  if (!(await findUsableCard(transaction, userId, now))) {
    throw new ConflictError('card_required', 'No unexpired card is saved');
  }
}

function assertTariffUnchanged(
  { unlockFeeMinor, ratePerMinuteMinor }: BikeTariff,
  expectedTariff: BikeTariff
): void {
  if (
    unlockFeeMinor !== expectedTariff.unlockFeeMinor ||
    ratePerMinuteMinor !== expectedTariff.ratePerMinuteMinor
  ) {
    throw new ConflictError(
      'bike_tariff_changed',
      `expectedTariff differs from unlockFeeMinor ${unlockFeeMinor} and ratePerMinuteMinor ${ratePerMinuteMinor}`
    );
  }
}

async function insertRide(
  { bikeStationStore }: BikeContext,
  transaction: Transaction,
  { stationId, expectedTariff, ...request }: RideRequest,
  requestedAt: Date
): Promise<BikeRideRow> {
  const station = getStation(bikeStationStore, stationId);
  if (!station.isRenting) {
    throw new ConflictError(
      'station_not_renting',
      `Station ${stationId} has isRenting false`
    );
  }
  const tariff = bikeStationStore.getTariff();
  assertTariffUnchanged(tariff, expectedTariff);

  try {
    return await transaction
      .insertInto('bikeRides')
      .values({
        ...request,
        ...tariff,
        status: 'unlocking',
        startStationId: stationId,
        startStationName: station.name,
        requestedAt,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  } catch (error) {
    if (!isConstraintViolation(error, 'bike_rides_open_bike_unique'))
      throw error;
    throw new ConflictError(
      'bike_in_use',
      `bikeId ${request.bikeId} has an open ride`
    );
  }
}

/** Returns at once with an `unlocking` ride; jobs talk to the operator. */
export async function startRide(
  context: BikeContext,
  request: RideRequest
): Promise<BikeRideRow> {
  if (!context.config.BIKE_TOMP_URL) {
    throw new UnavailableError(
      'bike_operator_unavailable',
      'BIKE_TOMP_URL is not set'
    );
  }
  return runInScope(context, async ({ transaction, now }) => {
    await lockActiveUser(transaction, request.userId);
    const replayedRide = await findReplayedRide(transaction, request);
    if (replayedRide) return replayedRide;

    await assertRiderMayUnlock(transaction, request.userId, now);
    const ride = await insertRide(context, transaction, request, now);
    const deadline = getUnlockDeadline(ride);
    await enqueueRideJob(transaction, UNLOCK_BIKE_JOB, ride.id);
    await enqueueRideJob(transaction, EXPIRE_UNLOCK_JOB, ride.id, deadline);
    return ride;
  });
}
