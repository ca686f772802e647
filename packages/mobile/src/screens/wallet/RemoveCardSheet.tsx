import { useTranslation } from 'react-i18next';
import { Banner, ConfirmSheet } from '../../components';
import { findPreferredCard, formatCardName } from '../../helpers/cards';
import type { PaymentMethod } from '../../services/generated';
import { removePaymentMethod } from '../../services/paymentMethods';
import { useCardChange } from './useCardChange';

interface RemoveCardSheetProps {
  card: PaymentMethod;
  cards: PaymentMethod[];
  isOpen: boolean;
  onClose: () => void;
}

export function RemoveCardSheet({
  card,
  cards,
  isOpen,
  onClose,
}: RemoveCardSheetProps) {
  const { t } = useTranslation();
  const otherCard = findPreferredCard(cards.filter(({ id }) => id !== card.id));
  const buttonProps = useCardChange({
    sendRequest: api => removePaymentMethod(api, card.id),
    successTitle: t('wallet.cards.removed'),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('wallet.cards.removeTitle', { card: formatCardName(card) })}
      message={t('wallet.cards.removeMessage')}
      action={{
        variant: 'danger',
        label: t('wallet.cards.remove'),
        ...buttonProps,
      }}
      onClose={onClose}
    >
      {card.renewsSubscription && (
        <Banner
          tone="warning"
          title={t('wallet.cards.renewsPass')}
          message={
            otherCard
              ? t('wallet.cards.renewalMoves', {
                  card: formatCardName(otherCard),
                })
              : t('wallet.cards.renewalFails')
          }
        />
      )}
    </ConfirmSheet>
  );
}
