import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Row, Text } from '../../../components';
import { formatTimer } from '../../../helpers/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { BikeRide } from '../../../services/generated';
import { createStylesHook, radius, spacing } from '../../../theme';
import { getRideDurationMs } from '../ride/rideRules';
import { PaymentBadge } from './PaymentBadge';

export function RideHeadline({ ride }: { ride: BikeRide }) {
  const { t } = useTranslation();
  const { formatLongDate, formatMoney } = useFormatters();
  const styles = useStyles();

  return (
    <>
      <View style={styles.headline}>
        <View style={styles.circle}>
          <Icon
            icon={FlagCheckeredIcon}
            size={36}
            color="success"
            weight="duotone"
          />
        </View>
        <Row style={styles.title}>
          <Text role="heading" variant="title">
            {t('bikes.summary.finished')}
          </Text>
          <PaymentBadge status={ride.paymentStatus} />
        </Row>
        <Text variant="label" color="textSecondary" align="center">
          {t('bikes.bikeName', { bikeId: ride.bikeId })} ·{' '}
          {formatLongDate(ride.requestedAt)}
        </Text>
      </View>
      <View style={styles.figures}>
        <Figure
          label={t('bikes.summary.duration')}
          value={formatTimer(getRideDurationMs(ride))}
        />
        <Figure
          label={t('bikes.summary.cost')}
          value={formatMoney(ride.costMinor ?? 0)}
        />
      </View>
    </>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="title" weight="bold" isTabular style={styles.value}>
        {value}
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  headline: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingBottom: spacing.xs,
  },
  title: { flexWrap: 'wrap', justifyContent: 'center' },
  circle: {
    marginBottom: spacing.s,
    padding: spacing.l,
    borderRadius: radius.pill,
    backgroundColor: colors.successSoft,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.m },
  figure: { flexGrow: 1, minWidth: '38%', paddingVertical: spacing.m },
  value: { fontSize: 24, lineHeight: 32 },
}));
