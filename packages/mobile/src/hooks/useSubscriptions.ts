import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../helpers/time';
import { listSubscriptions } from '../services/subscriptions';
import { hasRefetchFailed, PAYMENT_QUERY_META } from './paymentQueries';
import { useAppStore } from './useAppStore';
import { useIsSignedIn } from './useIsSignedIn';
import { useServices } from './useServices';
import { useValidEntitlements } from './useValidEntitlements';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Reads the subscriptions from the phone's storage, which `query` keeps up to date. */
export function useSubscriptions() {
  const { api, stores } = useServices();
  const storedItems = useAppStore('tickets', state => state.subscriptions);
  const { validItems, invalidItems } = useValidEntitlements(storedItems);
  const isRenewing = validItems.some(item => item.pendingOrderId !== null);

  const query = useQuery({
    queryKey: ['subscriptions'],
    queryFn: async ({ signal }) => {
      const subscriptions = await listSubscriptions(api, signal);
      stores.tickets.setState({ subscriptions });
      return subscriptions;
    },
    enabled: useIsSignedIn(),
    refetchInterval: ({ state }) =>
      (isRenewing || hasRefetchFailed(state)) && POLL_INTERVAL_MS,
    meta: PAYMENT_QUERY_META,
  });

  return { subscriptions: validItems, endedSubscriptions: invalidItems, query };
}
