import { Logger as WorkerLogger } from 'graphile-worker';
import type { Level, Logger } from 'pino';

// graphile-worker reports every completed job at its `info` level.
const PINO_LEVELS: Record<string, Level> = { error: 'error', warning: 'warn' };

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    logger[PINO_LEVELS[level] ?? 'debug'](message);
  });
}
