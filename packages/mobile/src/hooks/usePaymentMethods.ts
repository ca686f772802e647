import { useQuery } from '@tanstack/react-query';
import { listPaymentMethods } from '../services/paymentMethods';
import { PAYMENT_QUERY_META } from './paymentQueries';
import { useIsSignedIn } from './useIsSignedIn';
import { useServices } from './useServices';

export function usePaymentMethods() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['payment-methods'],
    queryFn: () => listPaymentMethods(api),
    enabled: useIsSignedIn(),
    meta: PAYMENT_QUERY_META,
  });
}
