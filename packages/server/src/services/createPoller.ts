import type { Logger } from 'pino';
import type { BackgroundService } from './context.js';

interface PollerOptions {
  name: string;
  logger: Logger;
  /** `signal` aborts when the poller stops. */
  runPoll: (signal: AbortSignal) => Promise<void>;
  getIntervalMs: () => number;
}

/**
 * Polls at start and then after each interval. A failed poll is logged, and
 * `startService` does not wait for the first one.
 */
export function createPoller(options: PollerOptions): BackgroundService {
  const abortController = new AbortController();
  const { signal } = abortController;
  let timer: NodeJS.Timeout | undefined;
  let currentPoll = Promise.resolve();

  function logFailure(error: unknown) {
    if (signal.aborted) return;
    options.logger.warn({ err: error }, `Polling ${options.name} failed`);
  }

  function scheduleNextPoll() {
    if (!signal.aborted) timer = setTimeout(startPoll, options.getIntervalMs());
  }

  function startPoll() {
    currentPoll = options
      .runPoll(signal)
      .catch(logFailure)
      .then(scheduleNextPoll);
  }

  return {
    startService() {
      startPoll();
      return Promise.resolve();
    },
    async stopService() {
      abortController.abort();
      clearTimeout(timer);
      await currentPoll;
    },
  };
}
