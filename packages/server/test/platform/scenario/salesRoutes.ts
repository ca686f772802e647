import { randomUUID } from 'node:crypto';
import { buildWebhook } from '../../gateway/webhookQueue.js';
import { settlePayments } from '../../support/payments.js';
import {
  INSPECTOR_HEADERS,
  type List,
  type Resource,
  type Scenario,
} from './Scenario.js';

export async function callTicketRoutes(
  { callRoute, server }: Scenario,
  paymentMethodId: string
) {
  const idempotencyKey = randomUUID();
  const order = await callRoute<Resource>('POST /orders', {
    headers: { 'idempotency-key': idempotencyKey },
    body: {
      productId: 'timed-60',
      quantity: 1,
      paymentMethodId,
      expectedAmountMinor: 400,
    },
  });
  await settlePayments(server);
  const params = { id: order.id };
  await callRoute('GET /orders');
  await callRoute('GET /orders/{id}', { params });
  await callRoute('GET /orders/by-key/{idempotencyKey}', {
    params: { idempotencyKey },
  });
  await callRoute('POST /orders/{id}/cancel', { params });
  await callRoute('GET /orders/{id}/receipt', { params });
  await callRoute('POST /orders/{id}/receipt/email', { params });

  await callRoute('GET /tickets', { query: { segment: 'history' } });
  const { items } = await callRoute<List<Resource & { qrPayload: string }>>(
    'GET /tickets',
    { query: { segment: 'active' } }
  );
  const [{ id, qrPayload }] = items;
  await callRoute('GET /tickets/{id}', { params: { id } });
  await callRoute('POST /inspection/tickets', {
    headers: INSPECTOR_HEADERS,
    body: { qrPayload },
  });
}

export async function callSubscriptionRoutes(
  { callRoute, server }: Scenario,
  paymentMethodId: string
) {
  const payment = { paymentMethodId, expectedAmountMinor: 8000 };
  await callRoute('POST /orders', {
    body: { ...payment, productId: 'pass-30', quantity: 1 },
  });
  await settlePayments(server);
  const { items } =
    await callRoute<List<Resource & { periodEnd: string }>>(
      'GET /subscriptions'
    );
  const [{ id, periodEnd }] = items;
  const params = { id };
  await callRoute('GET /subscriptions/{id}', { params });
  await callRoute('POST /subscriptions/{id}/cancel-renewal', { params });
  await callRoute('POST /subscriptions/{id}/resume-renewal', { params });
  await callRoute('POST /subscriptions/{id}/renew', {
    params,
    body: { ...payment, expectedPeriodEnd: periodEnd },
  });
}

export async function callWebhookRoute({ callRoute, server }: Scenario) {
  for (const event of server.paymentGateway.takeEvents()) {
    await callRoute('POST /webhooks/payments', {
      headers: buildWebhook(event).headers,
      body: event,
    });
  }
}
