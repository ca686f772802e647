import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import {
  getDeletionStatus,
  requestDeletion,
  withdrawDeletion,
} from '../../services/deletion/deletionRequests.js';
import { describeUser } from '../../services/users/profile.js';
import { BLOCKER_KINDS } from '../../views/pages/DeletionStatus.js';
import type { Api } from '../Api.js';
import { localizedTextSchema } from '../commonSchemas.js';
import { userSchema } from './schemas.js';

const blockerSchema = z
  .object({
    kind: z.enum(BLOCKER_KINDS),
    id: z.uuid(),
    productName: localizedTextSchema.nullable(),
    plate: z.string().nullable(),
    endsAt: z.date().nullable(),
  })
  .meta({ id: 'DeletionBlocker' });

const deletionStatusSchema = z
  .object({
    blockers: z.array(blockerSchema),
    forfeitedDayCount: z.int(),
    unpaidRide: z.object({ id: z.uuid(), amountMinor: z.int() }).nullable(),
  })
  .meta({ id: 'DeletionStatus' });

export function registerDeletionRoutes(api: Api, context: AppContext): void {
  api.get(
    '/me/deletion',
    {
      schema: {
        operationId: 'getDeletionStatus',
        response: { 200: deletionStatusSchema },
      },
    },
    ({ rider }) => getDeletionStatus(context, rider.userId)
  );

  api.post(
    '/me/deletion',
    {
      schema: {
        operationId: 'requestDeletion',
        response: { 202: z.object({ erasureAt: z.date() }) },
      },
    },
    async ({ rider }, reply) => {
      const erasureAt = await requestDeletion(context, rider.userId);
      return reply.status(202).send({ erasureAt });
    }
  );

  api.delete(
    '/me/deletion',
    {
      config: { access: 'rider_or_pending_deletion' },
      schema: {
        operationId: 'withdrawDeletion',
        response: { 200: userSchema },
      },
    },
    async ({ rider }) =>
      describeUser(await withdrawDeletion(context, rider.userId))
  );
}
