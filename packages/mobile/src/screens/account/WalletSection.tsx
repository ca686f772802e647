import { useNavigation } from '@react-navigation/native';
import { CarProfileIcon } from 'phosphor-react-native/src/icons/CarProfile';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../components';
import { findPreferredCard, formatCardName } from '../../helpers/cards';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { useVehicles } from '../../hooks/useVehicles';

export function WalletSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const card = findPreferredCard(usePaymentMethods().data ?? []);
  const vehicleCount = useVehicles().data?.length;

  return (
    <Section title={t('account.sections.wallet')}>
      <ListCard>
        <ListRow
          icon={CreditCardIcon}
          title={t('account.paymentMethods')}
          value={card && formatCardName(card)}
          onPress={() => navigation.navigate('PaymentMethods')}
        />
        <ListRow
          icon={CarProfileIcon}
          title={t('account.vehicles.title')}
          value={vehicleCount ? String(vehicleCount) : undefined}
          onPress={() => navigation.navigate('Vehicles')}
        />
        <ListRow
          icon={ReceiptIcon}
          title={t('account.receipts')}
          onPress={() => navigation.navigate('Receipts')}
        />
      </ListCard>
    </Section>
  );
}
