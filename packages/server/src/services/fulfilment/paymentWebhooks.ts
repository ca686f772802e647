// No event is stored: applying one is idempotent, and the gateway resends after an error.
import { UnauthorizedError } from '../../errors/ApiError.js';
import { InvalidWebhookError } from '../../integrations/payments/gatewayErrors.js';
import type {
  GatewayEvent,
  WebhookHeaders,
} from '../../integrations/payments/PaymentGateway.js';
import { findCardSetup, syncCardSetup } from '../cards/cardSetups.js';
import type { PaymentContext } from '../orders/OrderFulfilment.js';
import { applyPayment } from '../orders/orderTransitions.js';
import { applyRefundResult } from '../orders/refundDelivery.js';
import { orderFulfilment } from './orderFulfilment.js';

function verifyEvent(
  { paymentGateway }: PaymentContext,
  rawBody: Buffer,
  headers: WebhookHeaders
): GatewayEvent {
  try {
    return paymentGateway.parseWebhook(rawBody, headers);
  } catch (error) {
    if (!(error instanceof InvalidWebhookError)) throw error;
    throw new UnauthorizedError('unauthorized', error.message);
  }
}

export async function handlePaymentWebhook(
  context: PaymentContext,
  rawBody: Buffer,
  headers: WebhookHeaders
): Promise<void> {
  const event = verifyEvent(context, rawBody, headers);
  if (event.type === 'payment') {
    await applyPayment(context, orderFulfilment, event.payment);
  } else if (event.type === 'refund') {
    await applyRefundResult(context, event.refund);
  } else if (event.type === 'card_setup') {
    const { database } = context;
    const setup = await findCardSetup(database, 'providerRef', event.setupRef);
    if (setup) await syncCardSetup(context, setup);
  }
}
