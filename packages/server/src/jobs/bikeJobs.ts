import {
  cancelBooking,
  checkRide,
  scheduleOpenRideChecks,
} from '../services/bikes/checkRides.js';
import {
  CANCEL_BOOKING_JOB,
  CHECK_RIDE_JOB,
  EXPIRE_UNLOCK_JOB,
  UNLOCK_BIKE_JOB,
} from '../services/bikes/rideJobs.js';
import { expireUnlock, unlockBike } from '../services/bikes/unlockBike.js';
import { defineJob, defineScheduledJob, EVERY_MINUTE } from './defineJob.js';

export const bikeJobs = [
  defineJob(UNLOCK_BIKE_JOB, unlockBike),
  defineJob(EXPIRE_UNLOCK_JOB, expireUnlock),
  defineJob(CHECK_RIDE_JOB, checkRide),
  defineJob(CANCEL_BOOKING_JOB, cancelBooking),
  defineScheduledJob(
    'check_open_bike_rides',
    EVERY_MINUTE,
    scheduleOpenRideChecks
  ),
];
