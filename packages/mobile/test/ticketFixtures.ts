import type { Product, Subscription, Ticket } from '../src/services/generated';
import { createId, NOW } from './fixtures';
import type { MockApi } from './mockApi';
import { createCard, createOrder, serveCards } from './paymentFixtures';

const TIMED_PRODUCT: Product = {
  id: 'timed-60',
  kind: 'timed',
  name: { en: '60-minute ticket', ro: 'Bilet de 60 de minute' },
  description: { en: 'Any line for 60 min', ro: 'Orice linie, 60 min' },
  validityArea: { en: 'City lines', ro: 'Linii urbane' },
  fareZones: ['urban'],
  validityMinutes: 60,
  periodDays: null,
  priceMinor: 400,
  currency: 'RON',
  active: true,
};

const PASS_PRODUCT: Product = {
  ...TIMED_PRODUCT,
  id: 'pass-30',
  kind: 'subscription',
  name: { en: 'Monthly pass', ro: 'Abonament lunar' },
  description: { en: '30 days', ro: '30 de zile' },
  validityMinutes: null,
  periodDays: 30,
  priceMinor: 8000,
};

/** By default it is valid for one hour from `NOW`. */
export function createTicket(overrides?: Partial<Ticket>): Ticket {
  return {
    id: createId(120),
    orderId: createOrder().id,
    productId: TIMED_PRODUCT.id,
    productKind: TIMED_PRODUCT.kind,
    productName: TIMED_PRODUCT.name,
    validityArea: TIMED_PRODUCT.validityArea,
    priceMinor: TIMED_PRODUCT.priceMinor,
    code: '7K4M-92QD',
    status: 'active',
    purchasedAt: NOW,
    validFrom: NOW,
    validUntil: '2027-01-11T08:41:00.000Z',
    qrPayload: 'ticket-payload',
    ...overrides,
  };
}

export function createSubscription(
  overrides?: Partial<Subscription>
): Subscription {
  return {
    id: createId(130),
    productId: PASS_PRODUCT.id,
    productName: PASS_PRODUCT.name,
    validityArea: PASS_PRODUCT.validityArea,
    periodDays: 30,
    code: '3HX8-51TB',
    status: 'active',
    periodStart: '2026-12-15',
    periodEnd: '2027-01-13',
    graceEnd: '2027-01-16',
    autoRenew: true,
    validFrom: '2026-12-14T22:00:00.000Z',
    validUntil: '2027-01-16T21:59:59.000Z',
    qrPayload: 'subscription-payload',
    canRenew: true,
    renewalPriceMinor: PASS_PRODUCT.priceMinor,
    renewalCard: createCard(),
    orderId: createId(111),
    pendingOrderId: null,
    ...overrides,
  };
}

interface RiderTickets {
  active?: Ticket[];
  history?: Ticket[];
  subscriptions?: Subscription[];
}

/** Serves the catalogue, a card, and what the rider holds. */
export function serveTickets(
  api: MockApi,
  { active = [], history = [], subscriptions = [] }: RiderTickets = {}
) {
  serveCards(api);
  api.setResponse('GET /products', { items: [TIMED_PRODUCT, PASS_PRODUCT] });
  api.setResponse('GET /subscriptions', { items: subscriptions });
  api.setHandler('GET /tickets', ({ query }) => ({
    body: { items: query.segment === 'active' ? active : history },
  }));
}
