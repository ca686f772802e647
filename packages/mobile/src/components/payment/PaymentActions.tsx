import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../controls/Button';
import { TextButton } from '../controls/TextButton';
import type { Payment } from './usePayment';

export function PaymentActions({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const { stage, card, cardsQuery, progress } = payment;

  if (stage === 'ready' && cardsQuery.data && !card) {
    return (
      <Button
        icon={PlusIcon}
        label={t('wallet.cards.add')}
        isDisabled={!isOnline}
        onPress={() => payment.sheet.pushStep('addCard')}
      />
    );
  }

  const labels = {
    ready: t('wallet.payment.pay', { amount: formatMoney(payment.totalMinor) }),
    processing: t('wallet.payment.processing'),
    delayed: t('wallet.payment.processing'),
    unanswered: t('wallet.payment.retry'),
  };

  return (
    <>
      <Button
        icon={LockKeyIcon}
        iconWeight="fill"
        label={labels[stage]}
        isLoading={stage === 'processing' || stage === 'delayed'}
        isDisabled={!isOnline || !card}
        onPress={payment.submitPayment}
      />
      {stage === 'delayed' && (
        <TextButton
          align="center"
          label={t('wallet.payment.cancel')}
          isDisabled={!isOnline || progress.isCancelling}
          onPress={progress.cancelPayment}
        />
      )}
    </>
  );
}
