import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Icon, ListCard, Section } from '../../components';
import { SavedCardRow } from '../../components/payment/SavedCardRow';
import { formatCardName } from '../../helpers/cards';
import type { PaymentMethod } from '../../services/generated';
import { CardActionsSheet } from './CardActionsSheet';
import { DefaultCard } from './DefaultCard';
import { RemoveCardSheet } from './RemoveCardSheet';

export function SavedCards({ cards }: { cards: PaymentMethod[] }) {
  const { t } = useTranslation();
  const [selectedCard, setSelectedCard] = useState<PaymentMethod>();
  const [sheet, setSheet] = useState<'actions' | 'removal' | null>(null);
  const defaultCard = cards.find(
    card => card.isDefault && card.expiryStatus !== 'expired'
  );
  const expiringRenewalCard = cards.find(
    card => card.renewsSubscription && card.expiryStatus === 'expiring'
  );

  function openActions(card: PaymentMethod) {
    setSelectedCard(card);
    setSheet('actions');
  }

  return (
    <>
      {defaultCard && <DefaultCard card={defaultCard} />}
      {expiringRenewalCard && (
        <Banner
          tone="warning"
          message={t('wallet.cards.renewalCardExpiring', {
            card: formatCardName(expiringRenewalCard),
          })}
        />
      )}
      <Section title={t('wallet.cards.saved')}>
        <ListCard>
          {cards.map(card => (
            <SavedCardRow
              key={card.id}
              card={card}
              trailing={
                <Icon
                  icon={DotsThreeIcon}
                  color="textSecondary"
                  weight="bold"
                />
              }
              onPress={() => openActions(card)}
            />
          ))}
        </ListCard>
      </Section>
      <Banner
        tone="muted"
        icon={ShieldCheckIcon}
        message={t('wallet.cards.security')}
      />
      {selectedCard && (
        <>
          <CardActionsSheet
            card={selectedCard}
            isOpen={sheet === 'actions'}
            onRemove={() => setSheet('removal')}
            onClose={() => setSheet(null)}
          />
          <RemoveCardSheet
            card={selectedCard}
            cards={cards}
            isOpen={sheet === 'removal'}
            onClose={() => setSheet(null)}
          />
        </>
      )}
    </>
  );
}
