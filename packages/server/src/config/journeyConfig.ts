import { availableParallelism } from 'node:os';
import { z } from 'zod';

const MAX_DEFAULT_THREAD_COUNT = 4;

/** Leaves at least half of the cores to the event loop and password hashing. */
function getDefaultThreadCount(): number {
  const threadCount = Math.floor(availableParallelism() / 2);
  return Math.max(1, Math.min(threadCount, MAX_DEFAULT_THREAD_COUNT));
}

export const journeyConfigShape = {
  PLANNER_THREAD_COUNT: z.coerce
    .number()
    .int()
    .positive()
    .default(getDefaultThreadCount),
  PLANNER_QUEUE_SIZE: z.coerce.number().int().nonnegative().default(64),
};
