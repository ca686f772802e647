import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Banner,
  ListCard,
  ListRow,
  OfflineBanner,
  Sheet,
} from '../../components';
import { formatCardName } from '../../helpers/cards';
import type { PaymentMethod } from '../../services/generated';
import { setDefaultPaymentMethod } from '../../services/paymentMethods';
import { useTheme } from '../../theme';
import { useCardChange } from './useCardChange';

interface CardActionsSheetProps {
  card: PaymentMethod;
  isOpen: boolean;
  onRemove: () => void;
  onClose: () => void;
}

export function CardActionsSheet({
  card,
  isOpen,
  onRemove,
  onClose,
}: CardActionsSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cardName = formatCardName(card);
  const { isLoading, isDisabled, onPress } = useCardChange({
    sendRequest: api => setDefaultPaymentMethod(api, card.id),
    successTitle: t('wallet.cards.madeDefault', { card: cardName }),
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={cardName}
      isOpen={isOpen}
      isDismissible={!isLoading}
      onClose={onClose}
    >
      <OfflineBanner message={t('wallet.cards.offline')} />
      {card.renewsSubscription && (
        <Banner message={t('wallet.cards.renewsPass')} />
      )}
      <ListCard>
        {!card.isDefault && card.expiryStatus !== 'expired' && (
          <ListRow
            icon={StarIcon}
            title={t('wallet.cards.makeDefault')}
            trailing={isLoading && <ActivityIndicator color={colors.accent} />}
            isDisabled={isDisabled || isLoading}
            onPress={onPress}
          />
        )}
        <ListRow
          icon={TrashIcon}
          color="danger"
          title={t('wallet.cards.remove')}
          trailing={null}
          isDisabled={isDisabled || isLoading}
          onPress={onRemove}
        />
      </ListCard>
    </Sheet>
  );
}
