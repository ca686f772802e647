import { databaseConfigSchema } from '../config/coreConfig.js';
import { parseEnvironment } from '../config/parseEnvironment.js';
import { migrateDatabase } from '../db/migrateDatabase.js';
import { createLogger } from '../integrations/logger.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
  const names = await migrateDatabase(DATABASE_URL, createLogger('warn'));
  console.log(`Applied migrations: ${names.join(', ') || 'none'}`);
});
