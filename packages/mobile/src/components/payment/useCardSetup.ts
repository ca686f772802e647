// Starts saving a card at the payment processor, and polls for the result.
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshPaymentQueries } from '../../hooks/paymentQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { createCardSetup, getCardSetup } from '../../services/paymentMethods';
import { useTheme } from '../../theme';

const POLL_INTERVAL_MS = 1000;

export function useCardSetup() {
  const { api, queryClient } = useServices();
  const { language } = useFormatters();
  const { colorScheme } = useTheme();

  const {
    mutate: startSetup,
    data: newSetup,
    error,
  } = useMutation({
    mutationFn: () => createCardSetup(api, { language, theme: colorScheme }),
  });
  useEffect(() => startSetup(), [startSetup]);

  /** Reports success only once the list of cards contains the new card. */
  async function fetchSetup(setupId: string) {
    const setup = await getCardSetup(api, setupId);
    if (setup.status === 'succeeded') await refreshPaymentQueries(queryClient);
    return setup;
  }

  const { data: polledSetup } = useQuery({
    queryKey: ['card-setups', newSetup?.id],
    queryFn: newSetup ? () => fetchSetup(newSetup.id) : skipToken,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'pending') === 'pending' && POLL_INTERVAL_MS,
  });

  return {
    setup: polledSetup ?? newSetup,
    error,
    restartSetup: () => startSetup(),
  };
}
