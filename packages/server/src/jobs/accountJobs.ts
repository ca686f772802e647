import { deleteExpiredCredentials } from '../services/auth/deleteExpiredCredentials.js';
import {
  SEND_EMAIL_LINK_JOB,
  sendEmailLink,
} from '../services/auth/emailLinks.js';
import { eraseDueUsers } from '../services/deletion/erasure.js';
import { SEND_MAIL_JOB, sendQueuedMail } from '../services/mail/mailQueue.js';
import { defineJob, defineScheduledJob, EVERY_HOUR } from './defineJob.js';

export const accountJobs = [
  defineJob(SEND_MAIL_JOB, sendQueuedMail),
  defineJob(SEND_EMAIL_LINK_JOB, sendEmailLink),
  defineScheduledJob(
    'delete_expired_credentials',
    EVERY_HOUR,
    deleteExpiredCredentials
  ),
  defineScheduledJob('erase_due_users', EVERY_HOUR, eraseDueUsers),
];
