import { useNavigation } from '@react-navigation/native';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, List, ListRow, Sheet } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import type { ParkingPayment } from '../../services/generated';

interface PaymentRowProps {
  payment: ParkingPayment;
  isExtension: boolean;
  onPress: () => void;
}

function PaymentRow({ payment, isExtension, onPress }: PaymentRowProps) {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatters();
  const refund = t('parking.history.refunded', {
    amount: formatMoney(payment.refundedMinor),
  });
  return (
    <ListRow
      leading={<IconTile icon={ReceiptIcon} />}
      title={t(`parking.${isExtension ? 'extend' : 'form'}.orderLine`, {
        duration: formatDuration(payment.durationMinutes),
      })}
      subtitle={payment.refundedMinor > 0 ? refund : undefined}
      value={formatMoney(payment.amountMinor)}
      onPress={onPress}
    />
  );
}

/** A row that opens a session's receipt, or the choice among several. */
export function ReceiptsRow({
  payments,
  ...rowProps
}: ComponentProps<typeof ListRow> & { payments: ParkingPayment[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);

  function openReceipt({ orderId }: ParkingPayment) {
    setIsChoosing(false);
    navigation.navigate('Receipt', { orderId });
  }

  function handlePress() {
    const [firstPayment, secondPayment] = payments;
    if (firstPayment && !secondPayment) openReceipt(firstPayment);
    else setIsChoosing(true);
  }

  return (
    <>
      <ListRow {...rowProps} onPress={handlePress} />
      <Sheet
        isOpen={isChoosing}
        title={t('parking.history.receipts')}
        onClose={() => setIsChoosing(false)}
      >
        <List>
          {payments.map((payment, index) => (
            <PaymentRow
              key={payment.orderId}
              payment={payment}
              isExtension={index > 0}
              onPress={() => openReceipt(payment)}
            />
          ))}
        </List>
      </Sheet>
    </>
  );
}
