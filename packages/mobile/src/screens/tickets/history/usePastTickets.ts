import { useInfiniteQuery } from '@tanstack/react-query';
import { useActiveTickets } from '../../../hooks/useActiveTickets';
import { useAppStore } from '../../../hooks/useAppStore';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useServices } from '../../../hooks/useServices';
import type { Ticket } from '../../../services/generated';
import { listPastTickets } from '../../../services/tickets';

/** Newest first. Of two tickets with one id, the later in `tickets` is kept. */
function sortUniqueTickets(tickets: Ticket[]): Ticket[] {
  const ticketsById = new Map(tickets.map(ticket => [ticket.id, ticket]));
  return [...ticketsById.values()].sort(
    (first, second) =>
      Date.parse(second.purchasedAt) - Date.parse(first.purchasedAt)
  );
}

/** Returns the server's history, and the tickets that expired since its last response. */
export function usePastTickets() {
  const { api, stores } = useServices();
  const { expiredTickets } = useActiveTickets();
  const storedTickets = useAppStore('tickets', state => state.pastTickets);

  const query = useInfiniteQuery({
    queryKey: ['tickets', 'history'],
    queryFn: async ({ pageParam: cursor }) => {
      const page = await listPastTickets(api, cursor);
      if (!cursor) stores.tickets.setState({ pastTickets: page.items });
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: useIsSignedIn(),
  });

  const serverTickets =
    query.data?.pages.flatMap(page => page.items) ?? storedTickets;
  return {
    pastTickets: sortUniqueTickets([...expiredTickets, ...serverTickets]),
    query,
  };
}
