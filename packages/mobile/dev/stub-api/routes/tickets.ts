import { randomBytes, randomUUID } from 'node:crypto';
import type * as Api from '../../../src/services/generated';
import { PRODUCTS } from '../cannedCity';
import { defineRoute, getInstant, getItem } from '../stubRoute';
import type { StubState } from '../stubState';
import { addPaidOrder } from './orders';

const PERIOD_DAYS = 30;
const GRACE_DAYS = 3;

function getDate(dayCount: number, origin?: string): string {
  return getInstant(dayCount * 24 * 60, origin).slice(0, 10);
}

function describePeriodEnd(periodEnd: string) {
  const graceEnd = getDate(GRACE_DAYS, periodEnd);
  return { periodEnd, graceEnd, validUntil: `${graceEnd}T20:59:59.000Z` };
}

function createTicket(product: Api.Product, order: Api.Order): Api.Ticket {
  const id = randomUUID();
  return {
    id,
    orderId: order.id,
    productId: product.id,
    productKind: product.kind,
    productName: product.name,
    validityArea: product.validityArea,
    priceMinor: product.priceMinor,
    code: id.slice(4, 13).toUpperCase(),
    status: 'active',
    purchasedAt: order.createdAt,
    validFrom: order.createdAt,
    validUntil: getInstant(product.validityMinutes ?? 0, order.createdAt),
    qrPayload: `unsigned.${randomBytes(80).toString('base64url')}`,
  };
}

function createSubscription(
  state: StubState,
  product: Api.Product,
  order: Api.Order
): Api.Subscription {
  return {
    ...createTicket(product, order),
    ...describePeriodEnd(getDate(PERIOD_DAYS - 1)),
    status: 'active',
    validFrom: order.createdAt,
    periodDays: PERIOD_DAYS,
    periodStart: getDate(0),
    autoRenew: true,
    canRenew: true,
    renewalPriceMinor: product.priceMinor,
    renewalCard: state.cards[0] ?? null,
    pendingOrderId: null,
  };
}

function listTickets({ tickets }: StubState, segment = 'active'): Api.Ticket[] {
  const isValid = ({ validUntil }: Api.Ticket) =>
    String(validUntil) > getInstant();
  if (segment === 'active') return tickets.filter(isValid);
  return tickets
    .filter(ticket => !isValid(ticket))
    .map(ticket => ({ ...ticket, status: 'expired', qrPayload: null }));
}

export function createTicketRoutes(state: StubState) {
  const { tickets, subscriptions } = state;
  const setAutoRenewal = (id: string, autoRenew: boolean) =>
    Object.assign(getItem(subscriptions, 'id', id), { autoRenew });

  return [
    defineRoute<Api.ListProductsResponse>('GET /products', () => ({
      items: PRODUCTS,
    })),
    defineRoute<Api.Order, Api.CreateOrderData>(
      'POST /orders',
      ({ body: { productId, quantity }, headers }) => {
        const product = getItem(PRODUCTS, 'id', productId);
        const type =
          product.kind === 'subscription' ? 'subscription' : 'ticket';
        const order = addPaidOrder(state, headers, type, {
          description: product.name,
          quantity,
          unitPriceMinor: product.priceMinor,
        });
        if (type === 'subscription')
          subscriptions.unshift(createSubscription(state, product, order));
        else
          tickets.unshift(
            ...Array.from({ length: quantity }, () =>
              createTicket(product, order)
            )
          );
        return order;
      }
    ),
    defineRoute<Api.ListTicketsResponse>('GET /tickets', ({ query }) => ({
      items: listTickets(state, query.segment),
    })),
    defineRoute<Api.Ticket>('GET /tickets/{id}', ({ path }) =>
      getItem(tickets, 'id', path.id)
    ),

    defineRoute<Api.ListSubscriptionsResponse>('GET /subscriptions', () => ({
      items: subscriptions,
    })),
    defineRoute<Api.Subscription>('GET /subscriptions/{id}', ({ path }) =>
      getItem(subscriptions, 'id', path.id)
    ),
    defineRoute<Api.Order>(
      'POST /subscriptions/{id}/renew',
      ({ path, headers }) => {
        const subscription = getItem(subscriptions, 'id', path.id);
        Object.assign(
          subscription,
          describePeriodEnd(getDate(PERIOD_DAYS, subscription.periodEnd))
        );
        return addPaidOrder(state, headers, 'subscription', {
          description: subscription.productName,
          quantity: 1,
          unitPriceMinor: subscription.renewalPriceMinor,
        });
      }
    ),
    defineRoute<Api.Subscription>(
      'POST /subscriptions/{id}/cancel-renewal',
      ({ path }) => setAutoRenewal(path.id, false)
    ),
    defineRoute<Api.Subscription>(
      'POST /subscriptions/{id}/resume-renewal',
      ({ path }) => setAutoRenewal(path.id, true)
    ),
  ];
}
