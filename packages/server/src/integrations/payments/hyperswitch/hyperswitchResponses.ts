// Translates Hyperswitch's payments, refunds and webhooks into the gateway's terms.
import { z } from 'zod';
import type {
  DeclineReason,
  GatewayCardSetup,
  GatewayEvent,
  GatewayPayment,
  GatewayRefund,
  PaymentState,
} from '../PaymentGateway.js';

const paymentSchema = z.object({
  payment_id: z.string(),
  status: z.string(),
  amount: z.int(),
  amount_received: z.int().nullish(),
  currency: z.string(),
  next_action: z.object({ redirect_to_url: z.url().optional() }).nullish(),
  issuer_error_code: z.string().nullish(),
  error_details: z
    .object({
      unified_details: z
        .object({ standardised_code: z.string().nullish() })
        .nullish(),
    })
    .nullish(),
});

const savedCardSchema = z.object({
  payment_method_id: z.string().nullish(),
  payment_method_data: z.object({
    card: z.object({
      card_network: z.string().nullish(),
      last4: z.string(),
      card_exp_month: z.coerce.number(),
      card_exp_year: z.coerce.number(),
    }),
  }),
});

const paymentLinkSchema = z.object({
  payment_link: z.object({
    secure_link: z.url(
      'Hyperswitch gives a secure_link only if the profile has allowed_domains'
    ),
  }),
});

const cardListSchema = z.object({
  customer_payment_methods: z.array(
    z.object({ payment_method_id: z.string(), payment_token: z.string() })
  ),
});

const refundSchema = z.object({
  refund_id: z.string(),
  status: z.enum(['succeeded', 'failed', 'pending', 'review']),
});

const webhookSchema = z.object({
  content: z.object({ type: z.string(), object: z.unknown() }),
});

type Payment = z.infer<typeof paymentSchema>;

/** Keyed by Hyperswitch's standardised code or the issuer's ISO 8583 response code. */
const DECLINE_REASONS_BY_CODE: Record<string, DeclineReason> = {
  insufficient_funds: 'insufficient_funds',
  '51': 'insufficient_funds',
  invalid_expiry_date: 'card_expired',
  '54': 'card_expired',
  credit_limit_exceeded: 'limit_exceeded',
  velocity_limit_exceeded: 'limit_exceeded',
  withdrawal_limit_exceeded: 'limit_exceeded',
  '61': 'limit_exceeded',
  authentication_failed: 'authentication_failed',
  incorrect_authentication_code: 'authentication_failed',
  authentication_required: 'authentication_required',
  downstream_technical_issue: 'processing_error',
  issuer_unavailable: 'processing_error',
  psp_acquirer_error: 'processing_error',
  transaction_timed_out: 'processing_error',
};

function getDeclineReason(payment: Payment): DeclineReason {
  const code =
    payment.error_details?.unified_details?.standardised_code ??
    payment.issuer_error_code;
  return DECLINE_REASONS_BY_CODE[code ?? ''] ?? 'card_declined';
}

function getPaymentState(payment: Payment): PaymentState {
  const challengeUrl = payment.next_action?.redirect_to_url;
  if (payment.status === 'requires_customer_action' && challengeUrl) {
    return { status: 'requires_challenge', challengeUrl };
  }
  switch (payment.status) {
    case 'succeeded':
    case 'partially_captured':
      return { status: 'succeeded' };
    case 'failed':
      return { status: 'failed', declineReason: getDeclineReason(payment) };
    case 'cancelled':
    case 'cancelled_post_capture':
    case 'expired':
      return { status: 'cancelled' };
    default:
      return { status: 'processing' };
  }
}

export function parsePayment(body: unknown): GatewayPayment {
  const payment = paymentSchema.parse(body);
  const state = getPaymentState(payment);
  const capturedMinor =
    state.status === 'succeeded' ? payment.amount_received : null;
  return {
    ...state,
    paymentRef: payment.payment_id,
    amountMinor: capturedMinor ?? payment.amount,
    currency: payment.currency,
  };
}

export function parseCardSetup(body: unknown): GatewayCardSetup {
  const state = getPaymentState(paymentSchema.parse(body));
  if (state.status === 'failed') return state;
  if (state.status === 'cancelled') {
    return { status: 'failed', declineReason: 'processing_error' };
  }
  if (state.status !== 'succeeded') return { status: 'pending' };

  const savedCard = savedCardSchema.parse(body);
  // Hyperswitch may store the card shortly after the payment succeeds.
  if (!savedCard.payment_method_id) return { status: 'pending' };
  const { card } = savedCard.payment_method_data;
  return {
    status: 'succeeded',
    card: {
      cardRef: savedCard.payment_method_id,
      brand: card.card_network?.toLowerCase() ?? 'card',
      last4: card.last4,
      expMonth: card.card_exp_month,
      // The year has two or four digits, as the cardholder typed it.
      expYear: 2000 + (card.card_exp_year % 100),
    },
  };
}

export function parseFormUrl(body: unknown): string {
  return paymentLinkSchema.parse(body).payment_link.secure_link;
}

export function findPaymentToken(body: unknown, cardRef: string) {
  return cardListSchema
    .parse(body)
    .customer_payment_methods.find(card => card.payment_method_id === cardRef)
    ?.payment_token;
}

export function parseRefund(body: unknown): GatewayRefund {
  const { refund_id: refundRef, status } = refundSchema.parse(body);
  return { refundRef, status: status === 'review' ? 'pending' : status };
}

export function parseEvent(body: unknown): GatewayEvent {
  const { content } = webhookSchema.parse(body);
  if (content.type === 'refund_details') {
    return { type: 'refund', refund: parseRefund(content.object) };
  }
  if (content.type !== 'payment_details') return { type: 'ignored' };

  const { payment_id: setupRef, amount } = paymentSchema.parse(content.object);
  return amount === 0
    ? { type: 'card_setup', setupRef }
    : { type: 'payment', payment: parsePayment(content.object) };
}
