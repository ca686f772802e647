import type { Job } from './defineJob.js';

export const parkingJobs: Job[] = [];
