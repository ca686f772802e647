import type { AppContext } from '../../appContext.js';
import { UnavailableError } from '../../errors/ApiError.js';
import type { Api } from '../Api.js';
import { createListSchema } from '../commonSchemas.js';
import { journeyQuerySchema, journeySchema } from './schemas.js';

export function registerJourneyRoutes(api: Api, _context: AppContext): void {
  api.get(
    '/journeys',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listJourneys',
        querystring: journeyQuerySchema,
        response: { 200: createListSchema(journeySchema) },
      },
    },
    () => {
      throw new UnavailableError(
        'timetable_unavailable',
        'No city is imported'
      );
    }
  );
}
