import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { LetterCirclePIcon } from 'phosphor-react-native/src/icons/LetterCircleP';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import type { MapPoint } from '../../../device/MapView';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BikeStation, BikeStationList } from '../../../services/generated';
import { UnlockActions } from '../unlock/UnlockActions';
import { CountTiles } from './CountTiles';
import { StationHeader } from './StationHeader';
import { hasBikes, hasFreeDocks, sortByDistance } from './stationRules';
import { TariffCaption } from './TariffCaption';

interface StationDetailProps {
  station: BikeStation;
  stationList: BikeStationList;
  position: MapPoint | null;
  onSelectStation: (stationId: string | undefined) => void;
}

export function StationDetail(props: StationDetailProps) {
  const { station, stationList, position, onSelectStation } = props;
  const { t } = useTranslation();
  useAnnouncement(station.name);

  return (
    <>
      <StationHeader
        station={station}
        position={position}
        onClose={() => onSelectStation(undefined)}
      />
      <CountTiles
        counts={[
          {
            icon: BicycleIcon,
            color: hasBikes(station) ? 'success' : 'textSecondary',
            value: station.bikesAvailable,
            label: t('bikes.station.bikes', { count: station.bikesAvailable }),
          },
          {
            icon: LetterCirclePIcon,
            color: hasFreeDocks(station) ? 'accent' : 'textSecondary',
            value: station.docksAvailable,
            label: t('bikes.station.docks', { count: station.docksAvailable }),
          },
        ]}
      />
      {hasBikes(station) ? (
        <TariffCaption tariff={stationList.tariff} />
      ) : (
        <NoBikesNotice {...props} />
      )}
      {station.isRenting && !station.isReturning && (
        <Banner message={t('bikes.station.notReturning')} />
      )}
      {station.isRenting && (
        <UnlockActions
          stationId={station.stationId}
          tariff={stationList.tariff}
        />
      )}
    </>
  );
}

function NoBikesNotice({
  station,
  stationList,
  onSelectStation,
}: StationDetailProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [nearest] = sortByDistance(stationList.items.filter(hasBikes), station);

  const reason = t(
    station.isRenting ? 'bikes.station.noBikes' : 'bikes.station.notRenting'
  );
  if (!nearest) return <Banner message={reason} />;

  return (
    <Banner
      title={reason}
      message={t('bikes.station.alternative', {
        name: nearest.station.name,
        distance: formatDistance(nearest.distanceMetres),
      })}
      action={{
        label: t('bikes.station.showAlternative'),
        onPress: () => onSelectStation(nearest.station.stationId),
      }}
    />
  );
}
