import type { TFunction } from 'i18next';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../states/Banner';
import { OfflineBanner } from '../states/OfflineBanner';
import type { Payment } from './usePayment';

function describeProblem(
  t: TFunction,
  { stage, refusal, purchase }: Payment,
  amount: string
): ComponentProps<typeof Banner> | undefined {
  if (stage === 'unanswered' || stage === 'delayed') {
    return {
      tone: 'warning',
      icon: HourglassMediumIcon,
      title: t(`wallet.payment.${stage}.title`),
      message: t(`wallet.payment.${stage}.message`),
    };
  }
  if (refusal?.code === 'price_changed') {
    return {
      tone: 'warning',
      title: t('errors.price_changed.title'),
      message: t('wallet.payment.newPrice', { amount }),
    };
  }
  if (refusal?.code === 'sales_unavailable') {
    return {
      tone: 'danger',
      title: t('errors.sales_unavailable.title'),
      message: t(`wallet.payment.undelivered.${purchase.type}`),
    };
  }
  return undefined;
}

/** Shows what blocks or delays the payment. */
export function PaymentNotice({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const problem = describeProblem(t, payment, formatMoney(payment.totalMinor));
  useAnnouncement(problem && `${problem.title}. ${problem.message}`);

  if (!isOnline) {
    const isSent = payment.stage !== 'ready';
    return (
      <OfflineBanner
        message={t(
          isSent
            ? 'wallet.payment.offlineAfterSending'
            : 'wallet.payment.offline'
        )}
      />
    );
  }
  return problem ? <Banner {...problem} /> : null;
}
