import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { RecordIcon } from 'phosphor-react-native/src/icons/Record';
import { useTranslation } from 'react-i18next';
import { Icon, ListCard, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BikeRide } from '../../../services/generated';

export function RideRoute({ ride }: { ride: BikeRide }) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormatters();
  const formatRideTime = (time: string | null) =>
    time ? formatShortDateTime(time, ride.requestedAt) : undefined;

  return (
    <ListCard>
      <ListRow
        leading={<Icon icon={RecordIcon} color="accent" weight="fill" />}
        title={ride.startStationName}
        value={formatRideTime(ride.startedAt)}
      />
      <ListRow
        leading={<Icon icon={MapPinIcon} color="danger" weight="fill" />}
        title={ride.endStationName ?? t('bikes.summary.unknownStation')}
        value={formatRideTime(ride.endedAt)}
      />
    </ListCard>
  );
}
