import { Text } from '../../../components';
import { getEpochMs } from '../../../helpers/time';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BikeTariff } from '../../../services/generated';
import type { TextVariant } from '../../../theme';
import { estimateRideCost } from './rideRules';

interface RunningCostProps {
  tariff: BikeTariff;
  startedAt: string;
  variant: TextVariant;
}

export function RunningCost({ tariff, startedAt, variant }: RunningCostProps) {
  const { formatMoney } = useFormatters();
  const costMinor = useClockValue(nowMs =>
    estimateRideCost(tariff, nowMs - getEpochMs(startedAt))
  );
  return (
    <Text variant={variant} isTabular>
      {formatMoney(costMinor)}
    </Text>
  );
}
