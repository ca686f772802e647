import type { TFunction } from 'i18next';
import type { Order } from '../../services/generated';
import type { Toast } from '../../stores/overlayStore';

/** Returns the toast for a finished attempt. `order` is null if it never arrived. */
export function describePaymentResult(
  t: TFunction,
  order: Order | null
): Toast {
  if (order?.status === 'paid') {
    return {
      tone: 'success',
      title: t('wallet.payment.paid'),
      message: t(`wallet.payment.delivered.${order.type}`),
    };
  }

  const reason = order
    ? (order.failureReason ?? 'not_fulfilled')
    : 'not_received';
  const wasCharged = order !== null && order.refundedMinor > 0;
  return {
    tone: reason === 'cancelled' ? 'accent' : 'danger',
    title: t(`wallet.failure.${reason}.title`),
    message: wasCharged
      ? t('wallet.payment.refunding')
      : t(`wallet.failure.${reason}.message`),
  };
}
