import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListCard } from '../../../components';
import type { Position } from '../../../device/LocationService';
import type { BikeStation } from '../../../services/generated';
import { StationRow } from '../stations/StationRow';
import { listNearestDocks } from '../stations/stationRules';

const SUGGESTED_STATION_COUNT = 2;

interface NoStationNoticeProps {
  stations: BikeStation[];
  position: Position;
  onShowStation: (stationId: string) => void;
}

export function NoStationNotice({
  stations,
  position,
  onShowStation,
}: NoStationNoticeProps) {
  const { t } = useTranslation();
  const suggestions = listNearestDocks(stations, position).slice(
    0,
    SUGGESTED_STATION_COUNT
  );

  return (
    <>
      <EmptyState
        isCompact
        icon={MapPinIcon}
        title={t('bikes.end.awayTitle')}
        message={t('bikes.end.awayMessage')}
      />
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map(item => (
            <StationRow
              key={item.station.stationId}
              {...item}
              onPress={() => onShowStation(item.station.stationId)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
