import {
  SEND_EMAIL_LINK_JOB,
  sendEmailLink,
} from '../services/auth/emailLinks.js';
import { SEND_MAIL_JOB, sendQueuedMail } from '../services/mail/mailQueue.js';
import {
  SEND_RECEIPT_JOB,
  sendReceiptMail,
} from '../services/receipts/receipts.js';
import { defineJob } from './defineJob.js';

export const mailJobs = [
  defineJob(SEND_MAIL_JOB, sendQueuedMail),
  defineJob(SEND_EMAIL_LINK_JOB, sendEmailLink),
  defineJob(SEND_RECEIPT_JOB, sendReceiptMail),
];
