import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { PaymentSheet } from '../../../components/payment/PaymentSheet';
import type { Payment } from '../../../components/payment/usePayment';
import { DAY_MS, MINUTE_MS } from '../../../helpers/time';
import { useActiveTickets } from '../../../hooks/useActiveTickets';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Product } from '../../../services/generated';

interface ProductPaymentSheetProps {
  payment: Payment;
  product: Product;
  quantity: number;
}

export function ProductPaymentSheet({
  payment,
  product,
  quantity,
}: ProductPaymentSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  const { validityMinutes, periodDays } = product;
  const validityMs = (validityMinutes ?? 0) * MINUTE_MS;
  const formatEnd = validityMs < DAY_MS ? formatTime : formatDateTime;
  const time = useClockValue(nowMs => formatEnd(nowMs + validityMs));

  const note =
    periodDays === null
      ? t('tickets.purchase.validityNote', { count: quantity, time })
      : t('tickets.purchase.renewalNote', { count: periodDays });

  return (
    <PaymentSheet
      payment={payment}
      note={note}
      header={<DuplicateWarning payment={payment} product={product} />}
    />
  );
}

/** Tells a rider who holds this ticket already, or is paying for it, before they pay again. */
function DuplicateWarning({
  payment,
  product,
}: Omit<ProductPaymentSheetProps, 'quantity'>) {
  const { t } = useTranslation();
  const { formatShortDateTime, getCityDate } = useFormatters();
  const today = useClockValue(getCityDate);
  const { tickets, pendingTickets } = useActiveTickets();
  const duplicate = [...pendingTickets, ...tickets].find(
    ({ productId, orderId }) =>
      productId === product.id && orderId !== payment.progress.order?.id
  );
  // Beside an unresolved payment, the warning would read as that payment's result.
  const isUnresolved = ['unanswered', 'delayed'].includes(payment.stage);
  if (!duplicate || isUnresolved) return null;

  const message = duplicate.validUntil
    ? t('tickets.purchase.alreadyValid', {
        time: formatShortDateTime(duplicate.validUntil, today),
      })
    : t('tickets.purchase.alreadyPending');
  return <Banner tone="accent" message={message} />;
}
