import type { Order, PaymentMethod } from '../src/services/generated';
import { createId, NOW } from './fixtures';
import type { MockApi } from './mockApi';

export function createCard(overrides?: Partial<PaymentMethod>): PaymentMethod {
  return {
    id: createId(100),
    providerRef: 'card-1',
    brand: 'visa',
    last4: '4242',
    expMonth: 12,
    expYear: 2030,
    isDefault: true,
    expiryStatus: 'valid',
    renewsSubscription: false,
    ...overrides,
  };
}

export function createSecondCard(overrides?: Partial<PaymentMethod>) {
  return createCard({
    id: createId(101),
    brand: 'mastercard',
    last4: '4444',
    isDefault: false,
    ...overrides,
  });
}

export function createOrder(overrides?: Partial<Order>): Order {
  return {
    id: createId(110),
    type: 'ticket',
    status: 'paid',
    amountMinor: 400,
    refundedMinor: 0,
    currency: 'RON',
    lines: [
      {
        description: { en: '60-minute ticket', ro: 'Bilet de 60 de minute' },
        quantity: 1,
        unitPriceMinor: 400,
      },
    ],
    details: null,
    failureReason: null,
    challengeUrl: null,
    receiptNumber: 'DR-000001',
    createdAt: NOW,
    expiresAt: '2027-01-11T07:51:00.000Z',
    paidAt: NOW,
    ...overrides,
  };
}

/** Serves what the payment sheet loads. */
export function serveCards(api: MockApi, items = [createCard()]) {
  api.setResponse('GET /payment-methods', { items });
  api.setResponse('GET /vat-rates', {
    ticket: 21,
    subscription: 21,
    parking: 21,
    bike: 21,
  });
}

export function listIdempotencyKeys(api: MockApi): string[] {
  return api
    .listRequests('POST /orders')
    .map(({ headers }) => String(headers['idempotency-key']));
}

/** Returns the route that looks up the latest `POST /orders`. */
export function getLookupRoute(api: MockApi) {
  return `GET /orders/by-key/${listIdempotencyKeys(api).at(-1)}` as const;
}

export function serveOrderLookup(api: MockApi, order: Order) {
  api.setResponse(getLookupRoute(api), order);
}
