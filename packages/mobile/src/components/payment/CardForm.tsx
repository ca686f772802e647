import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../states/EmptyState';
import { ErrorState } from '../states/ErrorState';
import { ProgressState } from '../states/ProgressState';
import { HostedPage } from './HostedPage';
import { useCardSetup } from './useCardSetup';

export interface CardFormProps {
  onAdded: (paymentMethodId: string) => void;
}

/** Shows the processor's form, so that no card number passes through the app. */
export function CardForm({ onAdded }: CardFormProps) {
  const { t } = useTranslation();
  const { setup, error, restartSetup } = useCardSetup();
  const paymentMethodId = setup?.paymentMethodId;

  const reportCard = useEffectEvent(onAdded);
  useEffect(() => {
    if (paymentMethodId) reportCard(paymentMethodId);
  }, [paymentMethodId]);

  if (error) return <ErrorState error={error} onRetry={restartSetup} />;
  if (!setup) return <ProgressState title={t('wallet.page.loading')} />;

  if (setup.status === 'failed') {
    const isExpired = setup.failureReason === 'expired';
    return (
      <EmptyState
        icon={CreditCardIcon}
        tone="danger"
        title={t('wallet.cards.setupFailed')}
        message={t(
          isExpired ? 'wallet.cards.setupExpired' : 'wallet.cards.setupDeclined'
        )}
        action={{
          label: t('common.retry'),
          variant: 'soft',
          onPress: restartSetup,
        }}
      />
    );
  }

  return <HostedPage url={setup.formUrl} title={t('wallet.cards.add')} />;
}
