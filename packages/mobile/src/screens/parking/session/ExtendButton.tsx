import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { Button } from '../../../components';
import { describePaymentResult } from '../../../components/payment/describePaymentResult';
import { PaymentSheet } from '../../../components/payment/PaymentSheet';
import { usePayment } from '../../../components/payment/usePayment';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { ParkingSession } from '../../../services/generated';
import { extendSession } from '../../../services/parking';
import { PlateAndZone } from '../PlateAndZone';
import { calculatePrice, STEP_MINUTES } from '../pricing';
import { ExtensionSheet } from './ExtensionSheet';

interface ExtendButtonProps {
  session: ParkingSession;
  style: ViewStyle;
}

export function ExtendButton({ session, style }: ExtendButtonProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { formatDuration } = useFormatters();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const [isChoosing, setIsChoosing] = useState(false);
  const [minutes, setMinutes] = useState(STEP_MINUTES);

  const payment = usePayment({
    key: `parking-extension:${session.id}:${minutes}`,
    type: 'parking',
    lines: [
      {
        label: t('parking.extend.orderLine', {
          duration: formatDuration(minutes),
        }),
        amountMinor: calculatePrice(minutes, session.ratePer15MinMinor),
      },
    ],
    submitOrder: async fields =>
      (await extendSession(api, session.id, minutes, fields)).order,
    onPaid: order => showToast(describePaymentResult(t, order)),
  });

  function openDurationChoice() {
    setMinutes(STEP_MINUTES);
    setIsChoosing(true);
  }

  function continueToPayment() {
    setIsChoosing(false);
    payment.openSheet();
  }

  return (
    <>
      <Button
        icon={PlusIcon}
        label={t('parking.extend.action')}
        isDisabled={!isOnline || session.pendingOrderId !== null}
        onPress={openDurationChoice}
        style={style}
      />
      <ExtensionSheet
        isOpen={isChoosing}
        session={session}
        minutes={minutes}
        onChange={setMinutes}
        onContinue={continueToPayment}
        onClose={() => setIsChoosing(false)}
      />
      <PaymentSheet payment={payment} header={<PlateAndZone {...session} />} />
    </>
  );
}
