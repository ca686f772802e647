import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ParkingZone } from '../../../services/generated';
import { ZoneTile } from '../ZoneTile';

interface ZoneRowProps {
  zone: ParkingZone;
  onPress: () => void;
}

export function ZoneRow({ zone, ...rowProps }: ZoneRowProps) {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatters();
  return (
    <ListRow
      {...rowProps}
      leading={<ZoneTile code={zone.code} />}
      title={zone.name}
      subtitle={t('parking.zone.tariff', {
        rate: formatMoney(zone.ratePer15MinMinor),
        maximum: formatDuration(zone.maxMinutes),
      })}
    />
  );
}
