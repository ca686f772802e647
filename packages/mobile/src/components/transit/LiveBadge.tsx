import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { useTranslation } from 'react-i18next';
import { Badge } from '../content/Badge';

const APPEARANCES = {
  live: { tone: 'success', icon: BroadcastIcon },
  scheduled: { tone: 'muted' },
  cancelled: { tone: 'danger' },
} as const;

export type DepartureStatus = keyof typeof APPEARANCES;

export function LiveBadge({ status }: { status: DepartureStatus }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`departures.status.${status}`)} {...APPEARANCES[status]} />
  );
}
