import type {
  GatewayRefund,
  RefundRequest,
} from '../../src/integrations/payments/PaymentGateway.js';
import type { FakePayments } from './fakePayments.js';
import type { GatewayEnvironment } from './GatewayEnvironment.js';

type Refund = RefundRequest & GatewayRefund;

export function sumAmounts(items: { amountMinor: number }[]): number {
  return items.reduce((sumMinor, item) => sumMinor + item.amountMinor, 0);
}

function describeRefund({ refundRef, status }: Refund): GatewayRefund {
  return { refundRef, status };
}

export function createFakeRefunds(
  { handleCall, getMode, queueEvent }: GatewayEnvironment,
  { findPayment }: FakePayments
) {
  const refunds = new Map<string, Refund>();

  /** Returns the refunds that returned money. */
  function listRefunds(): Refund[] {
    return [...refunds.values()].filter(({ status }) => status === 'succeeded');
  }

  function canRefund({ paymentRef, amountMinor }: RefundRequest): boolean {
    const payment = findPayment(paymentRef);
    const refundedMinor = sumAmounts(
      listRefunds().filter(refund => refund.paymentRef === paymentRef)
    );
    return (
      payment?.state.status === 'succeeded' &&
      getMode(payment.customerRef) !== 'fail_refunds' &&
      refundedMinor + amountMinor <= payment.amountMinor
    );
  }

  function startRefund(request: RefundRequest, customerRef = ''): Refund {
    const status = canRefund(request) ? 'succeeded' : 'failed';
    const refund: Refund = { ...request, status };
    refunds.set(request.refundRef, refund);
    queueEvent(customerRef, { type: 'refund', refund: describeRefund(refund) });
    return refund;
  }

  return {
    createRefund: (request: RefundRequest) => {
      const customerRef = findPayment(request.paymentRef)?.customerRef;
      return handleCall(customerRef, () =>
        describeRefund(
          refunds.get(request.refundRef) ?? startRefund(request, customerRef)
        )
      );
    },
    getRefund: (refundRef: string) => {
      const refund = refunds.get(refundRef);
      const customerRef = refund && findPayment(refund.paymentRef)?.customerRef;
      return handleCall(customerRef, () => refund && describeRefund(refund));
    },
    listRefunds,
  };
}
