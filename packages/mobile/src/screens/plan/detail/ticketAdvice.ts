// What to tell the rider about a ticket for a journey's bus legs.
import { getEpochMs } from '../../../helpers/time';
import type {
  Journey,
  Product,
  Subscription,
  SuggestedTicket,
  Ticket,
} from '../../../services/generated';
import { listBusLegs } from '../journeyFacts';

export type TicketAdvice =
  | { kind: 'has_subscription'; subscription: Subscription }
  | { kind: 'has_ticket'; ticket: Ticket }
  | { kind: 'buy_now' | 'buy_later'; suggestion: SuggestedTicket }
  | { kind: 'none_fits' };

interface Holdings {
  /** Those that are valid now. */
  tickets: Ticket[];
  subscriptions: Subscription[];
  products: Product[];
}

export function getTicketAdvice(
  journey: Journey,
  { tickets, subscriptions, products }: Holdings,
  nowMs: number
): TicketAdvice {
  const lastAlighting = listBusLegs(journey).at(-1)?.end ?? journey.arrival;

  function coversJourney({ productId, validUntil }: Ticket | Subscription) {
    const product = products.find(({ id }) => id === productId);
    return (
      validUntil !== null &&
      getEpochMs(validUntil) >= getEpochMs(lastAlighting) &&
      journey.fareZones.every(zone => product?.fareZones.includes(zone))
    );
  }

  const subscription = subscriptions.find(coversJourney);
  if (subscription) return { kind: 'has_subscription', subscription };

  const ticket = tickets.find(coversJourney);
  if (ticket) return { kind: 'has_ticket', ticket };

  const suggestion = journey.suggestedTicket;
  if (!suggestion) return { kind: 'none_fits' };
  const isTooEarly = nowMs < getEpochMs(suggestion.earliestPurchase);
  return { kind: isTooEarly ? 'buy_later' : 'buy_now', suggestion };
}
