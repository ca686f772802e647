import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row, Text } from '../../../components';
import { LineBadge } from '../../../components/transit/LineBadge';
import { LiveBadge } from '../../../components/transit/LiveBadge';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { Departure } from '../../../services/generated';
import { spacing } from '../../../theme';
import { getStatus } from './departureRules';
import { useDepartureTexts, type DepartureTexts } from './useDepartureTexts';

/** The width, at the default text size, that fits the badge beside the time. */
const MIN_SINGLE_LINE_WIDTH = 370;

export const DEPARTURE_ROW_HEIGHT = 54;

interface PartProps {
  departure: Departure;
  texts: DepartureTexts;
}

function Destination({ departure, texts }: PartProps) {
  const { formatTime } = useFormatters();
  return (
    <>
      <Text
        weight="medium"
        color={departure.cancelled ? 'textSecondary' : 'textPrimary'}
        style={departure.cancelled && styles.struckThrough}
      >
        {departure.direction}
      </Text>
      {texts.delay !== null && (
        <Row style={styles.delay}>
          <Text variant="caption" color="warning">
            {texts.delay}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            isTabular
            style={styles.struckThrough}
          >
            {formatTime(departure.scheduledTime)}
          </Text>
        </Row>
      )}
      {texts.platform !== null && (
        <Text variant="caption" color="textSecondary">
          {texts.platform}
        </Text>
      )}
    </>
  );
}

function Timing({ departure, texts }: PartProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const isStacked = !useIsLargeText() && isNarrow;
  return (
    <Row style={isStacked && styles.stacked}>
      <LiveBadge status={getStatus(departure)} />
      <View style={styles.time}>
        <Text
          variant="heading"
          isTabular
          color={departure.cancelled ? 'textSecondary' : 'textPrimary'}
          style={departure.cancelled && styles.struckThrough}
        >
          {texts.time}
        </Text>
        {texts.day !== null && (
          <Text variant="badge" weight="regular" color="textSecondary">
            {texts.day}
          </Text>
        )}
      </View>
    </Row>
  );
}

interface DepartureRowProps {
  departure: Departure;
  boardTime: string;
}

export function DepartureRow({ departure, boardTime }: DepartureRowProps) {
  const texts = useDepartureTexts(departure, boardTime);
  const isLargeText = useIsLargeText();
  const destination = <Destination departure={departure} texts={texts} />;

  return (
    <View
      accessible
      role="group"
      aria-label={texts.sentence}
      style={styles.row}
    >
      <Row gap={isLargeText ? 'xxs' : 'm'}>
        <LineBadge line={departure.line} />
        <View style={styles.destination}>{!isLargeText && destination}</View>
        <Timing departure={departure} texts={texts} />
      </Row>
      {isLargeText && <View>{destination}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: DEPARTURE_ROW_HEIGHT,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.s,
  },
  destination: { flex: 1 },
  delay: { flexWrap: 'wrap' },
  stacked: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    rowGap: spacing.xxs,
  },
  time: { minWidth: 62, alignItems: 'flex-end' },
  struckThrough: { textDecorationLine: 'line-through' },
});
