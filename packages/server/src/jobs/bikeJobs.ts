import type { Job } from './defineJob.js';

export const bikeJobs: Job[] = [];
