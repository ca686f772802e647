import { useMutation } from '@tanstack/react-query';
import { refreshPaymentQueries } from '../../hooks/paymentQueries';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ApiClient } from '../../services/api';

interface CardChange {
  sendRequest: (api: ApiClient) => Promise<unknown>;
  successTitle: string;
  onSuccess: () => void;
}

/** Returns the props of the button that makes one change to a saved card. */
export function useCardChange({
  sendRequest,
  successTitle,
  onSuccess,
}: CardChange) {
  const { api, queryClient } = useServices();
  const { showToast, showErrorToast } = useToast();
  const isOnline = useIsOnline();

  const mutation = useMutation({
    mutationFn: () => sendRequest(api),
    onSuccess: async () => {
      await refreshPaymentQueries(queryClient);
      onSuccess();
      showToast({ tone: 'success', title: successTitle });
    },
    onError: showErrorToast,
  });

  return {
    isLoading: mutation.isPending,
    isDisabled: !isOnline,
    onPress: () => mutation.mutate(),
  };
}
