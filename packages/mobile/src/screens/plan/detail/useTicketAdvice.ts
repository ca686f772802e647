import { useActiveTickets } from '../../../hooks/useActiveTickets';
import { useProducts } from '../../../hooks/useProducts';
import { useSubscriptions } from '../../../hooks/useSubscriptions';
import type { Journey } from '../../../services/generated';
import { useCurrentMinute } from '../useCurrentMinute';
import { getTicketAdvice, type TicketAdvice } from './ticketAdvice';

export function useTicketAdvice(journey: Journey): TicketAdvice {
  const { tickets } = useActiveTickets();
  const { subscriptions } = useSubscriptions();
  const { data: products = [] } = useProducts();
  const nowMs = useCurrentMinute();
  return getTicketAdvice(journey, { tickets, subscriptions, products }, nowMs);
}
