import { useNavigation } from '@react-navigation/native';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSubscriptions } from '../../../hooks/useSubscriptions';
import type { Product } from '../../../services/generated';

interface BuyButtonProps {
  product: Product;
  quantity: number;
  onPress: () => void;
}

/** For a subscription that the rider already holds, the button opens it instead. */
export function BuyButton({ product, quantity, onPress }: BuyButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const { subscriptions } = useSubscriptions();
  const subscriptionId = subscriptions.find(
    ({ productId }) => productId === product.id
  )?.id;

  if (subscriptionId) {
    return (
      <Button
        variant="soft"
        icon={QrCodeIcon}
        label={t('tickets.purchase.showOwnPass')}
        onPress={() =>
          navigation.navigate('SubscriptionView', { subscriptionId })
        }
      />
    );
  }

  const action =
    product.kind === 'subscription'
      ? t('tickets.purchase.buyPass')
      : t('tickets.purchase.buyTickets', { count: quantity });
  return (
    <Button
      label={`${action} · ${formatMoney(quantity * product.priceMinor)}`}
      isDisabled={!isOnline}
      onPress={onPress}
    />
  );
}
