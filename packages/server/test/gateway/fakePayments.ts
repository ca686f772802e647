import type {
  GatewayPayment,
  PaymentRequest,
  PaymentState,
} from '../../src/integrations/payments/PaymentGateway.js';
import type { FakeCardVault } from './fakeCardVault.js';
import type { GatewayEnvironment } from './GatewayEnvironment.js';
import { getCardBehaviour } from './testCards.js';

export type ChallengeResult = 'passed' | 'failed';

interface Payment extends PaymentRequest {
  state: PaymentState;
}

function describePayment(payment: Payment): GatewayPayment {
  const { paymentRef, amountMinor, currency, state } = payment;
  return { paymentRef, amountMinor, currency, ...state };
}

export function createFakePayments(
  { handleCall, getMode, queueEvent, pagesUrl }: GatewayEnvironment,
  vault: FakeCardVault
) {
  const payments = new Map<string, Payment>();
  const customersToDecline = new Set<string>();

  function setState(payment: Payment, state: PaymentState): void {
    payment.state = state;
    queueEvent(payment.customerRef, {
      type: 'payment',
      payment: describePayment(payment),
    });
  }

  function authorizePayment(payment: Payment): PaymentState {
    const { paymentRef, customerRef, cardRef, pageOptions } = payment;
    const card = vault.findCard(cardRef);
    if (card?.customerRef !== customerRef) {
      return { status: 'failed', declineReason: 'card_declined' };
    }
    const behaviour = getCardBehaviour(card.last4);
    if (customersToDecline.delete(customerRef) || behaviour === 'decline') {
      return { status: 'failed', declineReason: 'insufficient_funds' };
    }
    if (behaviour === 'approve') return { status: 'succeeded' };
    const challengeUrl = `${pagesUrl}/challenges/${paymentRef}`;
    return pageOptions
      ? { status: 'requires_challenge', challengeUrl }
      : { status: 'failed', declineReason: 'authentication_required' };
  }

  /** Reports a new approved payment as `processing`: the webhook confirms it. */
  function startPayment(request: PaymentRequest): GatewayPayment {
    const existing = payments.get(request.paymentRef);
    if (existing) return describePayment(existing);

    const payment: Payment = { ...request, state: { status: 'processing' } };
    const processingPayment = describePayment(payment);
    payments.set(request.paymentRef, payment);
    if (getMode(request.customerRef) !== 'hold_payments') {
      setState(payment, authorizePayment(payment));
    }
    return payment.state.status === 'succeeded'
      ? processingPayment
      : describePayment(payment);
  }

  function resumeHeldPayments(): void {
    for (const payment of payments.values()) {
      const isHeld = getMode(payment.customerRef) === 'hold_payments';
      if (payment.state.status === 'processing' && !isHeld) {
        setState(payment, authorizePayment(payment));
      }
    }
  }

  function completeChallenge(paymentRef: string, result: ChallengeResult) {
    const payment = payments.get(paymentRef);
    if (payment?.state.status !== 'requires_challenge') return;
    setState(
      payment,
      result === 'passed'
        ? { status: 'succeeded' }
        : { status: 'failed', declineReason: 'authentication_failed' }
    );
  }

  return {
    createPayment: (request: PaymentRequest) =>
      handleCall(request.customerRef, () => startPayment(request)),
    getPayment: (paymentRef: string) => {
      const payment = payments.get(paymentRef);
      return handleCall(
        payment?.customerRef,
        () => payment && describePayment(payment)
      );
    },
    cancelPayment: (paymentRef: string) => {
      const payment = payments.get(paymentRef);
      return handleCall(payment?.customerRef, () => {
        if (payment?.state.status === 'requires_challenge') {
          setState(payment, { status: 'cancelled' });
        }
        return payment && describePayment(payment);
      });
    },

    resumeHeldPayments,
    completeChallenge,
    declineNextPayment: (customerRef: string) => {
      customersToDecline.add(customerRef);
    },
    restoreCharge: (request: PaymentRequest) => {
      payments.set(request.paymentRef, {
        ...request,
        state: { status: 'succeeded' },
      });
    },
    findPayment: (paymentRef: string) => payments.get(paymentRef),
    /** Returns the payments that took money. */
    listCharges: () =>
      [...payments.values()].filter(
        ({ state }) => state.status === 'succeeded'
      ),
  };
}

export type FakePayments = ReturnType<typeof createFakePayments>;
