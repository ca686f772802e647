import { z } from 'zod';
import { NotFoundError } from '../../src/errors/ApiError.js';
import type { Api } from '../../src/routes/Api.js';
import { CARD_EXPIRY_STATUSES } from '../../src/services/cards/cardExpiry.js';
import { ensureCustomerRef } from '../../src/services/cards/saveCard.js';
import { findUserByEmail } from '../../src/services/users/profile.js';
import { GATEWAY_MODES } from '../../test/gateway/faultModes.js';
import { CARD_BEHAVIOURS } from '../../test/gateway/testCards.js';
import {
  addTestCard,
  expireSubscription,
  expireTickets,
  failRenewal,
  refundLatestOrder,
  type DevPaymentContext,
} from './riderScenarios.js';

const emailSchema = z.string().trim().toLowerCase();

const gatewayModeSchema = z.object({
  email: emailSchema.optional(),
  mode: z.enum(GATEWAY_MODES),
});

const riderActionSchema = z.object({
  email: emailSchema,
  behaviour: z.enum(CARD_BEHAVIOURS).default('approve'),
  expiry: z.enum(CARD_EXPIRY_STATUSES).optional(),
  remainingSeconds: z.int().default(-60),
  amountMinor: z.int().optional(),
});

type RiderAction = (
  context: DevPaymentContext,
  userId: string,
  options: z.infer<typeof riderActionSchema>
) => Promise<object | void>;

const RIDER_ACTIONS: Record<string, RiderAction> = {
  cards: async (context, userId, { behaviour, expiry }) => ({
    id: await addTestCard(context, userId, behaviour, expiry),
  }),
  'expire-tickets': (context, userId, { remainingSeconds }) =>
    expireTickets(context, userId, remainingSeconds),
  refund: (context, userId, { amountMinor }) =>
    refundLatestOrder(context, userId, amountMinor),
  'fail-renewal': failRenewal,
  'expire-subscription': expireSubscription,
};

async function getUserId({ database }: DevPaymentContext, email: string) {
  const user = await findUserByEmail(database, email);
  if (!user)
    throw new NotFoundError('not_found', `No rider has email ${email}`);
  return user.id;
}

export function registerControlRoutes(api: Api, context: DevPaymentContext) {
  api.post(
    '/payments/gateway',
    { schema: { body: gatewayModeSchema } },
    async ({ body: { email, mode } }) => {
      const customerRef =
        email &&
        (await ensureCustomerRef(
          context.database,
          await getUserId(context, email)
        ));
      context.paymentGateway.setMode(mode, customerRef);
      return { mode };
    }
  );

  for (const [name, runAction] of Object.entries(RIDER_ACTIONS)) {
    api.post(
      `/payments/${name}`,
      { schema: { body: riderActionSchema } },
      async ({ body }) => {
        const userId = await getUserId(context, body.email);
        return (await runAction(context, userId, body)) ?? {};
      }
    );
  }
}
