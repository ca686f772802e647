import { deleteExpiredCredentials } from '../services/auth/deleteExpiredCredentials.js';
import { eraseDueUsers } from '../services/deletion/erasure.js';
import { defineScheduledJob, EVERY_HOUR } from './defineJob.js';

export const accountJobs = [
  defineScheduledJob(
    'delete_expired_credentials',
    EVERY_HOUR,
    deleteExpiredCredentials
  ),
  defineScheduledJob('erase_due_users', EVERY_HOUR, eraseDueUsers),
];
