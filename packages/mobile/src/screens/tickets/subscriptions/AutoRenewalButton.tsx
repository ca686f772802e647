import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, ConfirmSheet } from '../../../components';
import { refreshPaymentQueries } from '../../../hooks/paymentQueries';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { useSignInGate } from '../../../hooks/useSignInGate';
import { useToast } from '../../../hooks/useToast';
import type { Subscription } from '../../../services/generated';
import { setAutoRenewal } from '../../../services/subscriptions';
import { useRenewalState } from './useRenewalState';

interface AutoRenewalButtonProps {
  subscription: Subscription;
  style: StyleProp<ViewStyle>;
}

/** Cancels the renewal after a confirmation, or undoes that at once. */
export function AutoRenewalButton({
  subscription,
  style,
}: AutoRenewalButtonProps) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const { formatDate } = useFormatters();
  const { showToast, showErrorToast } = useToast();
  const { isInGracePeriod } = useRenewalState(subscription);
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  const { mutate: saveAutoRenewal, isPending } = useMutation({
    mutationFn: (autoRenew: boolean) =>
      setAutoRenewal(api, subscription.id, autoRenew),
    onSuccess: async ({ autoRenew }) => {
      await refreshPaymentQueries(queryClient);
      setIsConfirming(false);
      showToast({
        tone: 'success',
        title: t(
          autoRenew ? 'tickets.renewal.resumed' : 'tickets.cancellation.done'
        ),
      });
    },
    onError: showErrorToast,
  });

  const toggleAutoRenewal = useSignInGate('ticket', () => {
    if (subscription.autoRenew) setIsConfirming(true);
    else saveAutoRenewal(true);
  });

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        label={t(
          subscription.autoRenew
            ? 'tickets.cancellation.action'
            : 'tickets.renewal.resume'
        )}
        isLoading={isPending && !isConfirming}
        isDisabled={!isOnline}
        onPress={toggleAutoRenewal}
        style={style}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('tickets.cancellation.title')}
        message={
          isInGracePeriod
            ? t('tickets.cancellation.endsNow')
            : t('tickets.cancellation.endsLater', {
                date: formatDate(subscription.periodEnd),
              })
        }
        action={{
          variant: 'danger',
          label: t('tickets.cancellation.action'),
          isLoading: isPending,
          onPress: () => saveAutoRenewal(false),
        }}
        cancelLabel={t('tickets.cancellation.keep')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
