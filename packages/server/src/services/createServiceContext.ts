import type { Config } from '../config/config.js';
import { createDatabase } from '../db/database.js';
import { systemClock } from '../integrations/clock.js';
import { createLogger } from '../integrations/logger.js';
import { createSmtpMailer } from '../integrations/mail/smtpMailer.js';
import type { ServiceContext } from './context.js';

export function createServiceContext(config: Config): ServiceContext {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    database: createDatabase(config, logger),
    clock: systemClock,
    mailer: createSmtpMailer(config, logger),
  };
}
