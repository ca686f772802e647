import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BikeStation } from '../../../services/generated';
import { createStylesHook } from '../../../theme';
import {
  describeClosure,
  describeStation,
  joinDetails,
} from './describeStation';
import { StationCounts } from './StationCounts';
import { isOutdated } from './stationRules';

export interface StationListItem {
  station: BikeStation;
  distanceMetres?: number;
}

export function StationRow({
  station,
  distanceMetres,
  onPress,
}: StationListItem & { onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const styles = useStyles();
  const isDataOutdated = useClockValue(nowMs => isOutdated(station, nowMs));

  const details = joinDetails([
    distanceMetres !== undefined && formatDistance(distanceMetres),
    isDataOutdated && t('bikes.station.outdated'),
  ]);
  return (
    <ListRow
      title={station.name}
      subtitle={joinDetails([details, describeClosure(t, station)])}
      color={station.isRenting ? 'textPrimary' : 'textSecondary'}
      trailing={<StationCounts station={station} style={styles.counts} />}
      accessibilityLabel={joinDetails([describeStation(t, station), details])}
      onPress={onPress}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  counts: { backgroundColor: colors.surfaceMuted },
}));
