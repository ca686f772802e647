// Hyperswitch's customers, cards, payments and refunds, in its wire format.
import { randomUUID } from 'node:crypto';
import { getCardBehaviour, type CardEntry } from '../gateway/testCards.js';

export const MERCHANT_ID = 'merchant_drumo';
const PAGES_URL = 'https://hyperswitch.example';

export class SimulatedRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string
  ) {
    super(`Refused with code ${code}`);
  }
}

export interface PaymentBody {
  payment_id: string;
  amount: number;
  currency: string;
  customer: { id: string };
  payment_link?: boolean;
  payment_token?: string;
  recurring_details?: { data: string };
}

export interface RefundBody {
  refund_id: string;
  payment_id: string;
  amount: number;
}

export type Payment = Record<string, unknown> &
  Pick<PaymentBody, 'payment_id' | 'amount' | 'currency'> & {
    customer_id: string;
    status: string;
  };

type Refund = RefundBody & {
  status: string;
  currency: string;
  connector: string;
};

export type EventContent =
  | { type: 'payment_details'; object: Payment }
  | { type: 'refund_details'; object: Refund };

export function getStored<Value>(store: Map<string, Value>, id: string): Value {
  const value = store.get(id);
  if (!value) throw new SimulatedRefusal(404, 'HE_02');
  return value;
}

function buildPayment({
  payment_id,
  amount,
  currency,
  customer,
}: PaymentBody): Payment {
  return {
    payment_id,
    amount,
    currency,
    customer_id: customer.id,
    status: 'requires_payment_method',
    merchant_id: MERCHANT_ID,
    processor_merchant_id: MERCHANT_ID,
    net_amount: amount,
    // The OpenAPI file requires at least 100; the adapter does not read it.
    amount_capturable: 100,
    payment_method: 'card',
    attempt_count: 1,
  };
}

function buildFailure(code: string) {
  return {
    status: 'failed',
    error_details: { unified_details: { standardised_code: code } },
  };
}

function buildChargeResult(body: PaymentBody, last4?: string) {
  if (!last4) return buildFailure('account_closed_or_invalid');
  const behaviour = getCardBehaviour(last4);
  if (behaviour === 'approve')
    return { status: 'succeeded', amount_received: body.amount };
  if (behaviour === 'decline') return buildFailure('insufficient_funds');
  if (body.recurring_details) return buildFailure('authentication_required');
  return {
    status: 'requires_customer_action',
    next_action: {
      type: 'redirect_to_url',
      redirect_to_url: `${PAGES_URL}/challenge`,
    },
  };
}

export function createSimulatorState(onEvent: (content: EventContent) => void) {
  const customers = new Map<string, 'active' | 'redacted'>();
  const cards = new Map<string, { customerId: string; last4: string }>();
  const payments = new Map<string, Payment>();
  const refunds = new Map<string, Refund>();

  function updatePayment(paymentId: string, changes: object): Payment {
    const payment = {
      ...getStored(payments, paymentId),
      next_action: undefined,
      ...changes,
    };
    payments.set(paymentId, payment);
    onEvent({ type: 'payment_details', object: payment });
    return payment;
  }

  function createPayment(body: PaymentBody): Payment {
    if (payments.has(body.payment_id)) throw new SimulatedRefusal(400, 'HE_01');
    const payment = buildPayment(body);
    payments.set(body.payment_id, payment);
    if (body.payment_link) {
      payment.payment_link = {
        payment_link_id: 'plink_1',
        link: `${PAGES_URL}/open`,
        secure_link: `${PAGES_URL}/secure`,
      };
      return payment;
    }
    const cardId =
      body.recurring_details?.data ?? body.payment_token?.split('token_')[1];
    return updatePayment(
      body.payment_id,
      buildChargeResult(body, cards.get(cardId ?? '')?.last4)
    );
  }

  function cancelPayment(paymentId: string): Payment {
    if (!getStored(payments, paymentId).status.startsWith('requires_')) {
      throw new SimulatedRefusal(400, 'IR_16');
    }
    return updatePayment(paymentId, { status: 'cancelled' });
  }

  function createRefund(body: RefundBody): Refund {
    if (refunds.has(body.refund_id)) throw new SimulatedRefusal(400, 'HE_01');
    const { currency } = getStored(payments, body.payment_id);
    const refund = {
      ...body,
      currency,
      status: 'succeeded',
      connector: 'fauxpay',
    };
    refunds.set(body.refund_id, refund);
    onEvent({ type: 'refund_details', object: refund });
    return refund;
  }

  function completeCardSetup(paymentId: string, entry: CardEntry): void {
    const cardId = `pm_${randomUUID()}`;
    const last4 = entry.number.slice(-4);
    cards.set(cardId, {
      customerId: getStored(payments, paymentId).customer_id,
      last4,
    });
    const card = {
      last4,
      card_network: entry.number.startsWith('4') ? 'Visa' : 'Mastercard',
      card_exp_month: String(entry.expMonth),
      card_exp_year: String(entry.expYear % 100),
    };
    updatePayment(paymentId, {
      status: 'succeeded',
      payment_method_id: cardId,
      payment_method_data: { card },
    });
  }

  function completeChallenge(
    paymentId: string,
    result: 'passed' | 'failed'
  ): void {
    const success = {
      status: 'succeeded',
      amount_received: getStored(payments, paymentId).amount,
    };
    updatePayment(
      paymentId,
      result === 'passed' ? success : buildFailure('authentication_failed')
    );
  }

  return {
    customers,
    cards,
    payments,
    refunds,
    createPayment,
    cancelPayment,
    createRefund,
    completeCardSetup,
    completeChallenge,
  };
}

export type SimulatorState = ReturnType<typeof createSimulatorState>;
