import type { Logger } from 'pino';
import type { Config } from '../config/config.js';
import type { Database } from '../db/database.js';
import type { Clock } from '../integrations/clock.js';
import type { Mailer } from '../integrations/mail/Mailer.js';

/** What every service may use. A feature extends it with its own dependencies. */
export interface ServiceContext {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
}

/** In-memory state that one replica keeps current while it serves. */
export interface BackgroundService {
  startService(): Promise<void>;
  stopService(): Promise<void>;
}
