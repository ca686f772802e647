import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';
import { EmptyState, Section, Text } from '../../../components';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ParkingZone } from '../../../services/generated';
import { DurationPicker } from '../DurationPicker';

interface DurationFieldProps {
  zone: ParkingZone;
  minutes: number;
  onChange: (minutes: number) => void;
}

function FreeNowNotice({ resumesAt }: { resumesAt: string | null }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, getCityDate } = useFormatters();
  const today = useClockValue(getCityDate);

  function describeResumption(): string {
    if (!resumesAt) return t('parking.free.neverResumes');
    const time = formatTime(resumesAt);
    return getCityDate(resumesAt) === today
      ? t('parking.free.resumesToday', { time })
      : t('parking.free.resumesLater', {
          date: formatDate(resumesAt, 'EEEE, d MMMM'),
          time,
        });
  }

  return (
    <EmptyState
      isCompact
      tone="success"
      icon={CheckCircleIcon}
      title={t('parking.free.title')}
      message={describeResumption()}
    />
  );
}

export function DurationField({ zone, minutes, onChange }: DurationFieldProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { durationLimit, nextChangeAt } = zone;

  if (zone.isFreeNow) return <FreeNowNotice resumesAt={nextChangeAt} />;

  return (
    <Section title={t('parking.duration.title')}>
      <DurationPicker
        minutes={minutes}
        maxMinutes={durationLimit.minutes}
        onChange={onChange}
      />
      {durationLimit.reason === 'paid_hours' && nextChangeAt !== null && (
        <Text variant="caption" color="success">
          {t('parking.duration.paidHoursEnd', {
            time: formatTime(nextChangeAt),
          })}
        </Text>
      )}
      {zone.billingMode === 'per_minute' && (
        <Text variant="caption" color="textSecondary">
          {t('parking.duration.perMinute')}
        </Text>
      )}
    </Section>
  );
}
