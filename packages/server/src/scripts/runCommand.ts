import { databaseConfigSchema } from '../config/coreConfig.js';
import { parseEnvironment } from '../config/parseEnvironment.js';
import { createDatabase, type Database } from '../db/database.js';
import { OperatorError } from '../errors/OperatorError.js';
import { createLogger } from '../integrations/logger.js';

/** Runs an entry point. A failure is printed and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

/** Runs an operator command that needs only DATABASE_URL. */
export function runDatabaseCommand(
  command: (database: Database) => Promise<void>
): Promise<void> {
  return runCommand(async () => {
    const config = parseEnvironment(databaseConfigSchema, process.env);
    const database = createDatabase(config, createLogger('warn'));
    await command(database);
    await database.destroy();
  });
}
