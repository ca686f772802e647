import { useNavigation } from '@react-navigation/native';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, StackScreen } from '../../../components';

interface TicketScreenFrameProps extends ComponentProps<typeof StackScreen> {
  orderId: string | null;
}

/** A modal screen whose header opens the receipt of `orderId`. */
export function TicketScreenFrame({
  orderId,
  ...screenProps
}: TicketScreenFrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const receiptButton = orderId !== null && (
    <IconButton
      icon={ReceiptIcon}
      accessibilityLabel={t('wallet.receipt.title')}
      onPress={() => navigation.navigate('Receipt', { orderId })}
    />
  );
  return <StackScreen isModal headerAction={receiptButton} {...screenProps} />;
}
