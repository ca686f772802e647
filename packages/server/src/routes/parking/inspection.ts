import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { inspectPlate } from '../../services/parking/sessions.js';
import { plateSchema } from '../account/schemas.js';
import type { Api } from '../Api.js';
import { sessionSchema } from './schemas.js';

const paidSessionSchema = sessionSchema.pick({
  plate: true,
  zoneCode: true,
  zoneName: true,
  startAt: true,
  endAt: true,
});

const plateInspectionSchema = z
  .object({ isPaid: z.boolean(), items: z.array(paidSessionSchema) })
  .meta({ id: 'PlateInspection' });

export function registerWardenRoutes(api: Api, context: AppContext): void {
  api.get(
    '/inspection/parking-sessions',
    {
      config: { access: 'inspector' },
      schema: {
        operationId: 'inspectPlate',
        querystring: z.object({ plate: plateSchema }),
        response: { 200: plateInspectionSchema },
      },
    },
    ({ query }) => inspectPlate(context, query.plate)
  );
}
