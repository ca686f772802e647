import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findPreferredCard, formatCardName } from '../../../helpers/cards';
import { usePaymentMethods } from '../../../hooks/usePaymentMethods';
import type { BikeTariff } from '../../../services/generated';
import { spacing } from '../../../theme';
import { IconCaption } from '../IconCaption';
import { TariffCaption } from '../stations/TariffCaption';

/** What the ride will cost, and which card will pay. */
export function ChargeCaptions({ tariff }: { tariff: BikeTariff }) {
  const { t } = useTranslation();
  const card = findPreferredCard(usePaymentMethods().data ?? []);

  return (
    <View style={styles.captions}>
      <TariffCaption tariff={tariff} />
      {card && (
        <IconCaption
          icon={CreditCardIcon}
          text={t('bikes.unlock.card', { card: formatCardName(card) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ captions: { gap: spacing.s } });
