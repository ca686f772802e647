import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, IconButton, Row, Text } from '../../../components';
import type { MapPoint } from '../../../device/MapView';
import { calculateDistanceMetres } from '../../../helpers/distance';
import { getEpochMs, MINUTE_MS } from '../../../helpers/time';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BikeStation } from '../../../services/generated';
import { joinDetails } from './describeStation';
import { isOutdated } from './stationRules';

interface StationHeaderProps {
  station: BikeStation;
  position: MapPoint | null;
  onClose: () => void;
}

function useDataAgeText({ lastReported }: BikeStation): string | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const ageMinutes = useClockValue(nowMs =>
    lastReported
      ? Math.floor((nowMs - getEpochMs(lastReported)) / MINUTE_MS)
      : null
  );
  if (ageMinutes === null) return null;
  return ageMinutes < 1
    ? t('bikes.station.updatedNow')
    : t('bikes.station.updatedAgo', { age: formatDuration(ageMinutes) });
}

export function StationHeader({
  station,
  position,
  onClose,
}: StationHeaderProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const dataAgeText = useDataAgeText(station);
  const isDataOutdated = useClockValue(nowMs => isOutdated(station, nowMs));
  const distanceText =
    position && formatDistance(calculateDistanceMetres(position, station));

  return (
    <Row gap="m">
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {station.name}
        </Text>
        <Row style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {joinDetails([distanceText, dataAgeText])}
          </Text>
          {isDataOutdated && (
            <Badge tone="warning" label={t('bikes.station.outdated')} />
          )}
        </Row>
      </View>
      <IconButton
        icon={XIcon}
        accessibilityLabel={t('common.close')}
        onPress={onClose}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  details: { flexWrap: 'wrap' },
});
