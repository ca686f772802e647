import { randomUUID } from 'node:crypto';
import type * as Api from '../../../src/services/generated';
import {
  defineRoute,
  getInstant,
  getItem,
  type StubRequest,
} from '../stubRoute';
import type { StubState } from '../stubState';

const VAT_PERCENT = 21;

/** Records an order for `line`. The stub's payments always succeed at once. */
export function addPaidOrder(
  state: StubState,
  headers: StubRequest['headers'],
  type: Api.OrderType,
  line: Api.OrderLine
): Api.Order {
  const order = {
    id: randomUUID(),
    idempotencyKey: String(headers['idempotency-key']),
    type,
    status: 'paid' as const,
    amountMinor: line.quantity * line.unitPriceMinor,
    refundedMinor: 0,
    currency: 'RON',
    lines: [line],
    details: null,
    failureReason: null,
    challengeUrl: null,
    receiptNumber: `STUB-${state.orders.length + 1}`,
    createdAt: getInstant(),
    expiresAt: getInstant(),
    paidAt: getInstant(),
  };
  state.orders.unshift(order);
  return order;
}

function describeReceipt(order: Api.Order): Api.Receipt {
  return {
    ...order,
    orderId: order.id,
    number: order.receiptNumber ?? '',
    issuedAt: order.createdAt,
    seller: {
      name: 'Transport Exemplu SA',
      taxId: 'RO000000',
      address: 'Brașov',
    },
    totalMinor: order.amountMinor,
    vatPercent: VAT_PERCENT,
    vatMinor: Math.round(
      (order.amountMinor * VAT_PERCENT) / (100 + VAT_PERCENT)
    ),
    card: { brand: 'visa', last4: '4242' },
    refunds: [],
  };
}

export function createOrderRoutes({ orders }: StubState) {
  return [
    defineRoute<Api.VatRates>('GET /vat-rates', () => ({
      ticket: VAT_PERCENT,
      subscription: VAT_PERCENT,
      parking: VAT_PERCENT,
      bike: VAT_PERCENT,
    })),
    defineRoute<Api.ListOrdersResponse>('GET /orders', () => ({
      items: orders,
    })),
    defineRoute<Api.Order, Api.GetOrderByKeyData>(
      'GET /orders/by-key/{idempotencyKey}',
      ({ path }) => getItem(orders, 'idempotencyKey', path.idempotencyKey)
    ),
    defineRoute<Api.Order>('GET /orders/{id}', ({ path }) =>
      getItem(orders, 'id', path.id)
    ),
    defineRoute<Api.Order>('POST /orders/{id}/cancel', ({ path }) =>
      getItem(orders, 'id', path.id)
    ),
    defineRoute<Api.Receipt>('GET /orders/{id}/receipt', ({ path }) =>
      describeReceipt(getItem(orders, 'id', path.id))
    ),
    defineRoute('POST /orders/{id}/receipt/email', () => undefined),
  ];
}
