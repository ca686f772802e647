import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActiveCard,
  Badge,
  Countdown,
  NumberPlate,
  Row,
  Text,
  TimeLeftBar,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ParkingSession } from '../../../services/generated';
import { spacing } from '../../../theme';
import { describeSession } from '../describeSession';

interface SessionCardProps {
  session: ParkingSession;
  isEndingSoon: boolean;
}

export function SessionCard({ session, isEndingSoon }: SessionCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { plate, startAt, endAt } = session;
  const tone = isEndingSoon ? 'warning' : 'success';

  return (
    <ActiveCard style={styles.card}>
      <Row
        isSpread
        accessible
        aria-label={describeSession(t, formatters, session)}
        style={styles.header}
      >
        <NumberPlate plate={plate} />
        <Badge
          tone={tone}
          label={t(`parking.session.${isEndingSoon ? 'endingSoon' : 'active'}`)}
        />
      </Row>
      <View accessible>
        <Text variant="caption" color="textSecondary">
          {t('parking.session.timeLeft')}
        </Text>
        <Countdown endsAt={endAt} />
      </View>
      <TimeLeftBar startsAt={startAt} endsAt={endAt} color={tone} />
      <Row isSpread accessible>
        <Text variant="caption" color="textSecondary" isTabular>
          {t('parking.session.from', { time: formatters.formatTime(startAt) })}
        </Text>
        <Text variant="caption" weight="semibold" isTabular>
          {t('parking.session.until', {
            time: formatters.formatShortDateTime(endAt, startAt),
          })}
        </Text>
      </Row>
    </ActiveCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.m },
  header: { rowGap: spacing.s, marginBottom: spacing.m },
});
