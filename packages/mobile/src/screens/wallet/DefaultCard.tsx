import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActiveCard, ActiveCardHeader, Text } from '../../components';
import { CardBrandTile } from '../../components/payment/CardBrandTile';
import { formatCardName, type CardIdentity } from '../../helpers/cards';
import { spacing } from '../../theme';

export function DefaultCard({ card }: { card: CardIdentity }) {
  const { t } = useTranslation();
  const title = t('wallet.cards.defaultCard');

  return (
    <View accessible aria-label={`${title}: ${formatCardName(card)}`}>
      <ActiveCard>
        <ActiveCardHeader
          icon={CreditCardIcon}
          title={title}
          badge={<CardBrandTile brand={card.brand} />}
        />
        <View style={styles.number}>
          <Text variant="display" isTabular>
            •••• {card.last4}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('wallet.cards.defaultUse')}
          </Text>
        </View>
      </ActiveCard>
    </View>
  );
}

const styles = StyleSheet.create({
  number: { gap: spacing.xs, marginTop: spacing.xxl },
});
