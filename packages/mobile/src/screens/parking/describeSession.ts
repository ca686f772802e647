import type { TFunction } from 'i18next';
import { formatPlate } from '../../helpers/plates';
import type { Formatters } from '../../hooks/useFormatters';
import type { ParkingSession } from '../../services/generated';

/** One sentence, for screen readers and the reminder. */
export function describeSession(
  t: TFunction,
  { formatTime }: Formatters,
  session: ParkingSession
): string {
  return t('parking.session.summary', {
    plate: formatPlate(session.plate),
    code: session.zoneCode,
    time: formatTime(session.endAt),
  });
}
