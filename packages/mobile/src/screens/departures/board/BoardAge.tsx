import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import { getEpochMs, SECOND_MS } from '../../../helpers/time';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';

const JUST_NOW_SECONDS = 5;

export function BoardAge({ boardTime }: { boardTime: string }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();

  const label = useClockValue(nowMs => {
    const seconds = Math.floor((nowMs - getEpochMs(boardTime)) / SECOND_MS);
    if (seconds < JUST_NOW_SECONDS) return t('departures.board.updatedNow');
    if (seconds < 60) return t('departures.board.updatedSeconds', { seconds });
    const duration = formatDuration(Math.floor(seconds / 60));
    return t('departures.board.updatedDuration', { duration });
  });

  return (
    <Text variant="caption" color="textSecondary" isTabular>
      {label}
    </Text>
  );
}
