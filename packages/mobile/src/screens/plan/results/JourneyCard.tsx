import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Journey, JourneyLeg } from '../../../services/generated';
import { spacing } from '../../../theme';
import { DurationText } from '../DurationText';
import {
  getJourneyCostMinor,
  getJourneyMinutes,
  getLegMinutes,
} from '../journeyFacts';
import { useTimeRange } from '../useTimeRange';
import { LegStrip } from './LegStrip';
import { useJourneyHint } from './useJourneyHint';

interface JourneyCardProps {
  journey: Journey;
  isSelected: boolean;
  onPress: () => void;
}

export function JourneyCard({
  journey,
  isSelected,
  onPress,
}: JourneyCardProps) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatMoney } = useFormatters();
  const { departure, arrival } = useTimeRange(journey);
  const hint = useJourneyHint(journey);
  const minutes = getJourneyMinutes(journey);
  const costMinor = getJourneyCostMinor(journey);
  const cost = costMinor === null ? null : formatMoney(costMinor);
  const walking = t('plan.results.walking', {
    distance: formatDistance(journey.walkingMetres),
  });

  function describeLeg(leg: JourneyLeg): string {
    const duration = formatDuration(getLegMinutes(leg));
    return leg.mode === 'bus'
      ? t('plan.results.busLeg', { line: leg.line.name })
      : t(`plan.results.${leg.mode}Leg`, { duration });
  }

  const sentenceParts = [
    t('plan.results.timeRange', { departure, arrival }),
    formatDuration(minutes),
    ...journey.legs.map(describeLeg),
    walking,
    cost,
    hint.text,
  ];

  return (
    <Card
      aria-label={sentenceParts.filter(Boolean).join(', ')}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <Row isSpread>
        <Text weight="semibold" isTabular>
          {departure} – {arrival}
        </Text>
        <DurationText minutes={minutes} variant="title" />
      </Row>
      <Row isSpread>
        <LegStrip legs={journey.legs} />
        <Text variant="caption" weight="medium" isTabular>
          {cost}
        </Text>
      </Row>
      <Row isSpread>
        <Row gap="xs" style={styles.shrink}>
          {hint.isLive && (
            <Icon
              icon={BroadcastIcon}
              size={14}
              color="success"
              weight="bold"
            />
          )}
          <Text
            variant="caption"
            color={hint.isLive ? 'success' : 'textSecondary'}
            style={styles.shrink}
          >
            {hint.text}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {walking}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing.m },
  shrink: { flexShrink: 1 },
});
