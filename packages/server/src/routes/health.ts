import { sql } from 'kysely';
import { z } from 'zod';
import type { AppContext } from '../appContext.js';
import { UnavailableError } from '../errors/ApiError.js';
import type { Api } from './Api.js';

const response = { 200: z.object({ status: z.literal('ok') }) };
const probeOptions = {
  config: { access: 'public' },
  logLevel: 'warn',
} as const;

export function registerHealthRoutes(api: Api, context: AppContext): void {
  api.get(
    '/health/live',
    { ...probeOptions, schema: { operationId: 'getLiveness', response } },
    () => ({ status: 'ok' as const })
  );

  api.get(
    '/health/ready',
    { ...probeOptions, schema: { operationId: 'getReadiness', response } },
    async () => {
      await sql`select 1`.execute(context.database).catch(() => {
        throw new UnavailableError(
          'service_unavailable',
          'The database is unreachable'
        );
      });
      return { status: 'ok' as const };
    }
  );
}
