import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../helpers/time';
import { listProducts } from '../services/products';
import { PAYMENT_QUERY_META } from './paymentQueries';
import { useServices } from './useServices';

export function useProducts() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => listProducts(api),
    staleTime: MINUTE_MS,
    meta: PAYMENT_QUERY_META,
  });
}
