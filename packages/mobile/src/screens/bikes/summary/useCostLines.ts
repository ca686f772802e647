import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BikeRide } from '../../../services/generated';
import { countStartedMinutes, getRideDurationMs } from '../ride/rideRules';

export function useCostLines(ride: BikeRide) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { unlockFeeMinor, ratePerMinuteMinor } = ride.tariff;
  const minuteCount = countStartedMinutes(getRideDurationMs(ride));

  return [
    { label: t('bikes.summary.unlockFee'), amountMinor: unlockFeeMinor },
    {
      label: t('bikes.summary.minutes', {
        minuteCount,
        rate: formatMoney(ratePerMinuteMinor),
      }),
      amountMinor: minuteCount * ratePerMinuteMinor,
    },
  ];
}
