import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../controls/Button';
import { SelectionMark } from '../controls/SelectionMark';
import { ListCard } from '../layout/List';
import { OfflineBanner } from '../states/OfflineBanner';
import { SavedCardRow } from './SavedCardRow';
import type { Payment } from './usePayment';

export function CardChoice({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      <ListCard>
        {payment.cardsQuery.data?.map(card => {
          const isSelected = card.id === payment.card?.id;
          const isExpired = card.expiryStatus === 'expired';
          return (
            <SavedCardRow
              key={card.id}
              card={card}
              role="radio"
              aria-checked={isSelected}
              disabled={isExpired}
              trailing={!isExpired && <SelectionMark isSelected={isSelected} />}
              onPress={() => payment.selectCard(card.id)}
            />
          );
        })}
      </ListCard>
      <OfflineBanner message={t('wallet.cards.offline')} />
      <Button
        variant="secondary"
        icon={PlusIcon}
        label={t('wallet.cards.add')}
        isDisabled={!isOnline}
        onPress={() => payment.sheet.pushStep('addCard')}
      />
    </>
  );
}
