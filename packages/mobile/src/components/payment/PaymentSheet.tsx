// The one sheet in which anything is paid for. `usePayment` holds its state.
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Sheet } from '../overlays/Sheet';
import { Banner } from '../states/Banner';
import { CardChoice } from './CardChoice';
import { CardForm } from './CardForm';
import { HostedPage } from './HostedPage';
import { OrderSummary } from './OrderSummary';
import { PaymentActions } from './PaymentActions';
import { PaymentCard } from './PaymentCard';
import { PaymentNotice } from './PaymentNotice';
import type { Payment } from './usePayment';
import { useIncludedVat } from './useIncludedVat';

interface PaymentSheetProps {
  payment: Payment;
  /** Shown above the summary. */
  header?: ReactNode;
  /** What happens once the rider has paid. */
  note?: string;
}

export function PaymentSheet({ payment, header, note }: PaymentSheetProps) {
  const { t } = useTranslation();
  const { isOpen, purchase, totalMinor, sheet, progress } = payment;
  const vat = useIncludedVat(purchase.type, totalMinor);
  // Where the content scrolls, the card stays in view and the button shows the total.
  const isCardFirst = useIsNarrowScreen();
  const sheetProps = {
    isOpen,
    onClose: sheet.closeSheet,
    onBack: sheet.canGoBack ? sheet.popStep : undefined,
  };

  function dismissChallenge() {
    progress.cancelPayment();
    sheet.closeSheet();
  }

  if (progress.challengeUrl) {
    const title = t('wallet.payment.challenge');
    return (
      <Sheet isOpen isFullHeight title={title} onClose={dismissChallenge}>
        <HostedPage url={progress.challengeUrl} title={title} />
      </Sheet>
    );
  }

  if (sheet.step === 'addCard') {
    return (
      <Sheet isFullHeight title={t('wallet.cards.add')} {...sheetProps}>
        <CardForm onAdded={payment.selectCard} />
      </Sheet>
    );
  }

  if (sheet.step === 'cards') {
    return (
      <Sheet title={t('wallet.payment.chooseCard')} {...sheetProps}>
        <CardChoice payment={payment} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('wallet.payment.title')}
      isDismissible={payment.stage !== 'processing'}
      footer={<PaymentActions payment={payment} />}
      {...sheetProps}
    >
      <PaymentNotice payment={payment} />
      {header}
      {isCardFirst && <PaymentCard payment={payment} />}
      <OrderSummary lines={purchase.lines} vat={vat} totalMinor={totalMinor} />
      {!isCardFirst && <PaymentCard payment={payment} />}
      {note !== undefined && <Banner icon={ClockIcon} message={note} />}
    </Sheet>
  );
}
