import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import type { BikeRide } from '../../../services/generated';

const TONE_BY_STATUS = {
  pending: 'muted',
  paid: 'success',
  unpaid: 'warning',
} as const;

export function PaymentBadge({
  status,
}: {
  status: BikeRide['paymentStatus'];
}) {
  const { t } = useTranslation();
  if (!status) return <Badge label={t('bikes.failure.noCharge')} />;
  return (
    <Badge
      tone={TONE_BY_STATUS[status]}
      label={t(`bikes.paymentStatus.${status}`)}
    />
  );
}
