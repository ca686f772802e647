import { LetterCirclePIcon } from 'phosphor-react-native/src/icons/LetterCircleP';
import { useTranslation } from 'react-i18next';
import type { MapPoint } from '../../../device/MapView';
import { calculateDistanceMetres } from '../../../helpers/distance';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BikeStation } from '../../../services/generated';
import { IconCaption } from '../IconCaption';
import { joinDetails } from '../stations/describeStation';
import { listNearestDocks } from '../stations/stationRules';

export interface DockCaptionProps {
  stations: BikeStation[];
  selectedStation?: BikeStation;
  position: MapPoint | null;
}

/** Names the station that the rider selected, or else the nearest free dock. */
export function DockCaption({
  stations,
  selectedStation,
  position,
}: DockCaptionProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const station =
    selectedStation ??
    (position && listNearestDocks(stations, position)[0]?.station);
  if (!station) {
    return (
      <IconCaption icon={LetterCirclePIcon} text={t('bikes.ride.anyDock')} />
    );
  }

  const { name, isReturning, docksAvailable } = station;
  const text = joinDetails([
    selectedStation ? name : t('bikes.ride.nearestDock', { name }),
    position && formatDistance(calculateDistanceMetres(position, station)),
    t('bikes.ride.freeCount', { count: isReturning ? docksAvailable : 0 }),
  ]);
  return <IconCaption icon={LetterCirclePIcon} text={text} />;
}
