import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components';
import { LineBadge } from '../../../components/transit/LineBadge';
import { LiveBadge } from '../../../components/transit/LiveBadge';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BusLeg } from '../../../services/generated';
import { spacing } from '../../../theme';
import { getLegMinutes } from '../journeyFacts';
import { Disclosure } from './Disclosure';

interface BusLegDetailsProps {
  leg: BusLeg;
  /** The ticket action. */
  children: ReactNode;
}

export function BusLegDetails({ leg, children }: BusLegDetailsProps) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const delayMinutes = Math.trunc(leg.delaySec / 60);

  return (
    <View style={styles.details}>
      <Row isSpread style={styles.lineRow}>
        <Row style={styles.shrink}>
          <LineBadge line={leg.line} isSmall hasIcon />
          <Text variant="label" style={styles.shrink}>
            {t('plan.detail.direction', { direction: leg.direction })}
          </Text>
        </Row>
        <LiveBadge status={leg.realtime ? 'live' : 'scheduled'} />
      </Row>
      {delayMinutes !== 0 && (
        <Text variant="caption" color="warning" style={styles.delay}>
          {t(delayMinutes > 0 ? 'plan.detail.late' : 'plan.detail.early', {
            duration: formatDuration(Math.abs(delayMinutes)),
          })}
        </Text>
      )}
      <Disclosure
        summary={t('plan.detail.stops', {
          count: leg.intermediateStops.length + 1,
          duration: formatDuration(getLegMinutes(leg)),
        })}
        rows={leg.intermediateStops.map(stop => ({
          text: stop.name,
          value: formatTime(stop.time),
        }))}
      />
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: spacing.s, paddingBottom: spacing.l },
  lineRow: { rowGap: spacing.xs },
  shrink: { flexShrink: 1 },
  delay: { marginTop: spacing.s },
  action: { gap: spacing.s },
});
