import type { QueryClient } from '@tanstack/react-query';

/** The `meta` of each query whose data a payment can change. */
export const PAYMENT_QUERY_META = { dependsOnPayments: true };

export function refreshPaymentQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: query => query.meta?.dependsOnPayments === true,
  });
}
