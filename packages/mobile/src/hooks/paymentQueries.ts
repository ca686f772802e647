import type { QueryClient, QueryState } from '@tanstack/react-query';

/** The `meta` of each query whose data a payment can change. */
export const PAYMENT_QUERY_META = { dependsOnPayments: true };

export function refreshPaymentQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: query => query.meta?.dependsOnPayments === true,
  });
}

export function hasRefetchFailed({ status, data }: QueryState): boolean {
  return status === 'error' && data !== undefined;
}
