import type { Job } from './defineJob.js';

export const paymentJobs: Job[] = [];
