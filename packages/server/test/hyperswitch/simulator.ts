// A stand-in for Hyperswitch over HTTP. The reference tests check it against its OpenAPI file.
import { createHmac, randomUUID } from 'node:crypto';
import fastify, { type FastifyInstance } from 'fastify';
import {
  createSimulatorState,
  getStored,
  MERCHANT_ID,
  SimulatedRefusal,
  type EventContent,
  type PaymentBody,
  type RefundBody,
  type SimulatorState,
} from './simulatorState.js';

const API_KEY = 'simulator-api-key';
const WEBHOOK_SECRET = 'simulator-webhook-secret';

interface IdRoute {
  Params: { id: string };
}

export interface Webhook {
  body: string;
  headers: Record<string, string>;
}

function getEventType({ type, object }: EventContent): string {
  if (object.status === 'requires_customer_action') return 'action_required';
  return type.replace('details', object.status);
}

function buildWebhook(content: EventContent): Webhook {
  const body = JSON.stringify({
    merchant_id: MERCHANT_ID,
    event_id: randomUUID(),
    event_type: getEventType(content),
    content,
  });
  const signature = createHmac('sha512', WEBHOOK_SECRET)
    .update(body)
    .digest('hex');
  return {
    body,
    headers: {
      'content-type': 'application/json',
      'x-webhook-signature-512': signature,
    },
  };
}

function registerCustomerRoutes(
  app: FastifyInstance,
  { customers, cards }: SimulatorState
) {
  const listCardIds = (customerId: string) =>
    [...cards.keys()].filter(id => cards.get(id)?.customerId === customerId);

  app.post<{ Body: { customer_id: string } }>('/customers', ({ body }) => {
    if (customers.has(body.customer_id))
      throw new SimulatedRefusal(400, 'IR_12');
    customers.set(body.customer_id, 'active');
    return { ...body, created_at: new Date() };
  });
  app.delete<IdRoute>('/customers/:id', ({ params: { id } }) => {
    if (getStored(customers, id) === 'redacted')
      throw new SimulatedRefusal(400, 'IR_11');
    customers.set(id, 'redacted');
    for (const cardId of listCardIds(id)) cards.delete(cardId);
    return {
      customer_id: id,
      customer_deleted: true,
      address_deleted: true,
      payment_methods_deleted: true,
    };
  });
  app.get<IdRoute>('/customers/:id/payment_methods', ({ params: { id } }) => ({
    customer_payment_methods: listCardIds(id).map(cardId => ({
      customer_id: id,
      payment_method_id: cardId,
      payment_token: `token_${cardId}`,
      payment_method: 'card',
      requires_cvv: false,
      default_payment_method_set: false,
    })),
  }));
  app.delete<IdRoute>('/payment_methods/:id', ({ params: { id } }) => {
    if (!cards.delete(id)) throw new SimulatedRefusal(404, 'HE_02');
    return { payment_method_id: id, deleted: true };
  });
}

function registerPaymentRoutes(app: FastifyInstance, state: SimulatorState) {
  app.post<{ Body: PaymentBody }>('/payments', ({ body }) =>
    state.createPayment(body)
  );
  app.get<IdRoute>('/payments/:id', ({ params }) =>
    getStored(state.payments, params.id)
  );
  app.post<IdRoute>('/payments/:id/cancel', ({ params }) =>
    state.cancelPayment(params.id)
  );
  app.post<{ Body: RefundBody }>('/refunds', ({ body }) =>
    state.createRefund(body)
  );
  app.get<IdRoute>('/refunds/:id', ({ params }) =>
    getStored(state.refunds, params.id)
  );
}

interface SimulatorOptions {
  onWebhook: (webhook: Webhook) => void;
  /** Runs before the routes are added: add hooks that record or delay requests. */
  prepareApp?: (app: FastifyInstance) => void;
}

export async function startHyperswitchSimulator({
  onWebhook,
  prepareApp,
}: SimulatorOptions) {
  const state = createSimulatorState(content =>
    onWebhook(buildWebhook(content))
  );
  const app = fastify({ forceCloseConnections: true });
  prepareApp?.(app);
  app.addHook('onRequest', (request, _reply, done) => {
    done(
      request.headers['api-key'] === API_KEY
        ? undefined
        : new SimulatedRefusal(401, 'IR_01')
    );
  });
  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof SimulatedRefusal)) throw error;
    const { status, code, message } = error;
    return reply
      .status(status)
      .send({ error: { type: 'invalid_request', code, message } });
  });
  registerCustomerRoutes(app, state);
  registerPaymentRoutes(app, state);

  return {
    ...state,
    config: {
      HYPERSWITCH_URL: await app.listen({ host: '127.0.0.1', port: 0 }),
      HYPERSWITCH_API_KEY: API_KEY,
      HYPERSWITCH_PROFILE_ID: 'pro_drumo',
      HYPERSWITCH_WEBHOOK_SECRET: WEBHOOK_SECRET,
    },
    stopSimulator: () => app.close(),
  };
}
