// Follows a stored attempt to its result. It only reads: it never sends the
// payment again.
import {
  skipToken,
  useMutation,
  useQuery,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { refreshPaymentQueries } from '../../hooks/paymentQueries';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { Order } from '../../services/generated';
import { cancelOrder, findOrderByKey } from '../../services/orders';
import {
  removeAttempt,
  saveAttempt,
  type PaymentAttempt,
} from '../../stores/walletStore';
import { isFinalLookup, type OrderLookup } from './attemptRules';

// Most payments are confirmed within a second or two of the response.
const FAST_POLL_COUNT = 5;
const FAST_POLL_INTERVAL_MS = 300;
const POLL_INTERVAL_MS = 1000;

function getLookupKey(attempt?: PaymentAttempt) {
  return ['orders', 'by-key', attempt?.fields.idempotencyKey];
}

/** Records an order that came in a response, so that no lookup has to find it. */
export function cacheAttemptOrder(
  queryClient: QueryClient,
  attempt: PaymentAttempt,
  order: Order
): void {
  const lookup: OrderLookup = { order, requestedAtMs: attempt.sentAtMs };
  queryClient.setQueryData(getLookupKey(attempt), lookup);
}

function useOrderLookup(attempt?: PaymentAttempt) {
  const { api, clock } = useServices();

  async function lookUpOrder({ fields }: PaymentAttempt): Promise<OrderLookup> {
    const requestedAtMs = clock.getNowMs();
    const order = await findOrderByKey(api, fields.idempotencyKey);
    return { order, requestedAtMs };
  }

  return useQuery({
    queryKey: getLookupKey(attempt),
    queryFn: attempt ? () => lookUpOrder(attempt) : skipToken,
    staleTime: FAST_POLL_INTERVAL_MS,
    refetchInterval: ({ state }) =>
      state.dataUpdateCount + state.errorUpdateCount < FAST_POLL_COUNT
        ? FAST_POLL_INTERVAL_MS
        : POLL_INTERVAL_MS,
  }).data;
}

/** `onSettled` receives null when the request never reached the server. */
export function useAttemptProgress(
  attempt: PaymentAttempt | undefined,
  onSettled: (order: Order | null) => void
) {
  const { api, queryClient, stores } = useServices();
  const { showErrorToast } = useToast();
  const lookup = useOrderLookup(attempt);
  const order = lookup?.order ?? null;
  const isFinal = Boolean(attempt && lookup && isFinalLookup(attempt, lookup));

  const settleAttempt = useEffectEvent(() => {
    if (attempt) removeAttempt(stores.wallet, attempt);
    onSettled(order);
  });

  useEffect(() => {
    if (!isFinal) return;
    let isCurrent = true;
    void refreshPaymentQueries(queryClient).then(() => {
      if (isCurrent) settleAttempt();
    });
    return () => {
      isCurrent = false;
    };
  }, [isFinal, queryClient]);

  const cancellation = useMutation({
    mutationFn: async (target: { attempt: PaymentAttempt; order: Order }) => {
      const result = await cancelOrder(api, target.order.id);
      cacheAttemptOrder(queryClient, target.attempt, result);
    },
    onError: showErrorToast,
  });

  function cancelPayment() {
    if (!attempt || !order) return;
    saveAttempt(stores.wallet, { ...attempt, isDismissed: true });
    cancellation.mutate({ attempt, order });
  }

  return {
    order,
    challengeUrl: order?.status === 'created' ? order.challengeUrl : null,
    isCancelling: cancellation.isPending,
    cancelPayment,
  };
}
