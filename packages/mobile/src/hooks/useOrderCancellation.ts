import { useMutation } from '@tanstack/react-query';
import { cancelOrder } from '../services/orders';
import { refreshPaymentQueries } from './paymentQueries';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Cancels an open order, and stays pending until the screens show the result. */
export function useOrderCancellation() {
  const { api, queryClient } = useServices();
  const { showErrorToast } = useToast();
  return useMutation({
    mutationFn: (orderId: string) => cancelOrder(api, orderId),
    onSuccess: () => refreshPaymentQueries(queryClient),
    onError: showErrorToast,
  });
}
