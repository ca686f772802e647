import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../helpers/time';
import { listCurrentTickets } from '../services/tickets';
import { hasRefetchFailed, PAYMENT_QUERY_META } from './paymentQueries';
import { useAppStore } from './useAppStore';
import { useIsSignedIn } from './useIsSignedIn';
import { useServices } from './useServices';
import { useValidEntitlements } from './useValidEntitlements';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Reads the tickets from the phone's storage, which `query` keeps up to date. */
export function useActiveTickets() {
  const { api, stores } = useServices();
  const storedTickets = useAppStore('tickets', state => state.tickets);
  const { validItems, invalidItems } = useValidEntitlements(storedTickets);
  const pendingTickets = invalidItems.filter(
    ({ status }) => status === 'pending'
  );

  const query = useQuery({
    queryKey: ['tickets', 'active'],
    queryFn: async ({ signal }) => {
      const tickets = await listCurrentTickets(api, signal);
      stores.tickets.setState({ tickets });
      return tickets;
    },
    enabled: useIsSignedIn(),
    // A failed refetch may have been the one that follows a payment.
    refetchInterval: ({ state }) =>
      (pendingTickets.length > 0 || hasRefetchFailed(state)) &&
      POLL_INTERVAL_MS,
    meta: PAYMENT_QUERY_META,
  });

  return {
    tickets: validItems,
    pendingTickets,
    /** Tickets that have expired since the last response. */
    expiredTickets: invalidItems.filter(({ status }) => status !== 'pending'),
    query,
  };
}
