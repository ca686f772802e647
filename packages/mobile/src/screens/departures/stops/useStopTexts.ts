import { useTranslation } from 'react-i18next';
import { calculateDistanceMetres } from '../../../helpers/distance';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Coordinates, Stop } from '../../../services/generated';

export interface StopProps {
  stop: Stop;
  position: Coordinates | null;
}

/** `distance` is null without the rider's position. */
export function useStopTexts({ stop, position }: StopProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const kind = stop.isTerminal ? 'terminal' : 'allDirections';
  const direction =
    stop.towards === null
      ? t(`departures.stop.${kind}`)
      : t('departures.stop.towards', { name: stop.towards });

  return {
    direction: stop.lines.length > 0 ? direction : null,
    distance:
      position && formatDistance(calculateDistanceMetres(position, stop)),
  };
}
