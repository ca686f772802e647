// Events wait here until a test, or the dev server, sends them.
import { createHmac } from 'node:crypto';
import { isSameSecret } from '../../src/helpers/secrets.js';
import { InvalidWebhookError } from '../../src/integrations/payments/gatewayErrors.js';
import type {
  GatewayEvent,
  WebhookHeaders,
} from '../../src/integrations/payments/PaymentGateway.js';
import type { FaultModes } from './faultModes.js';

const SIGNATURE_HEADER = 'x-gateway-signature';
const WEBHOOK_SECRET = 'fake-gateway-webhook-secret';

function signBody(body: string | Buffer): string {
  return createHmac('sha512', WEBHOOK_SECRET).update(body).digest('hex');
}

export function buildWebhook(event: GatewayEvent) {
  const body = JSON.stringify(event);
  const headers = {
    'content-type': 'application/json',
    [SIGNATURE_HEADER]: signBody(body),
  };
  return { body, headers };
}

export function parseWebhook(
  rawBody: Buffer,
  headers: WebhookHeaders
): GatewayEvent {
  if (!isSameSecret(String(headers[SIGNATURE_HEADER]), signBody(rawBody))) {
    throw new InvalidWebhookError(`Header ${SIGNATURE_HEADER} is invalid`);
  }
  return JSON.parse(rawBody.toString()) as GatewayEvent;
}

export async function sendWebhook(
  serverUrl: string,
  event: GatewayEvent
): Promise<void> {
  const response = await fetch(`${serverUrl}/webhooks/payments`, {
    method: 'POST',
    ...buildWebhook(event),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`Webhook refused: ${responseText}`);
}

export function createWebhookQueue(modes: FaultModes, onEvent?: () => void) {
  const events: GatewayEvent[] = [];
  return {
    queueEvent: (customerRef: string, event: GatewayEvent) => {
      if (modes.getMode(customerRef) === 'drop_webhooks') return;
      events.push(event);
      onEvent?.();
    },
    /** Removes and returns the unsent events, oldest first. */
    takeEvents: () => events.splice(0),
  };
}
