import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { refreshPaymentQueries } from '../../../hooks/paymentQueries';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { ParkingSession } from '../../../services/generated';
import { stopSession } from '../../../services/parking';

export function useStopSession(session: ParkingSession) {
  const { t } = useTranslation();
  const { api, stores } = useServices();
  const { formatMoney } = useFormatters();
  const { showToast, showErrorToast } = useToast();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => stopSession(api, session.id),
    onSuccess(stoppedSession) {
      const refundMinor = session.amountMinor - stoppedSession.amountMinor;
      showToast({
        tone: 'success',
        title: t('parking.stop.done'),
        message:
          refundMinor > 0
            ? t('parking.stop.refunding', { amount: formatMoney(refundMinor) })
            : undefined,
      });
      stores.parking.setState(({ sessions }) => ({
        sessions: sessions.filter(({ id }) => id !== session.id),
      }));
    },
    onError: showErrorToast,
    // After a timeout, the server may have stopped the session all the same.
    onSettled: () => void refreshPaymentQueries(queryClient),
  });
}
