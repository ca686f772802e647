import { endExpiredSessions } from '../services/parking/sessionQueries.js';
import { defineScheduledJob, EVERY_MINUTE } from './defineJob.js';

export const parkingJobs = [
  defineScheduledJob(
    'end_expired_parking_sessions',
    EVERY_MINUTE,
    ({ database, clock }) =>
      endExpiredSessions(database, clock.getCurrentTime())
  ),
];
