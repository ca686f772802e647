// The paper-ticket shape that tickets and subscriptions share, valid or ended.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Subscription, Ticket } from '../../../services/generated';
import { createStylesHook, radius, spacing } from '../../../theme';
import { Perforation } from './Perforation';

export interface ValidityPeriod {
  from: string;
  until: string;
}

interface TicketFrameProps {
  item: Ticket | Subscription;
  band: ReactNode;
  /** The QR code, or what stands in its place. */
  children: ReactNode;
  timeLeft?: ReactNode;
  period?: ValidityPeriod;
}

export function TicketFrame({
  item,
  band,
  children,
  timeLeft,
  period,
}: TicketFrameProps) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const styles = useStyles();

  return (
    <View style={styles.ticket}>
      <View style={styles.band}>{band}</View>
      <View style={styles.body}>
        <View accessible style={styles.product}>
          <Text variant="title" align="center">
            {getLocalizedText(item.productName)}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {getLocalizedText(item.validityArea)}
          </Text>
        </View>
        {children}
        <Text
          selectable
          variant="label"
          weight="medium"
          color="textSecondary"
          style={styles.code}
        >
          {item.code}
        </Text>
      </View>
      <Perforation />
      <View style={styles.stub}>
        {timeLeft !== undefined && (
          <View accessible style={styles.timeLeft}>
            <Text variant="caption" color="textSecondary">
              {t('tickets.view.timeLeft')}
            </Text>
            {timeLeft}
          </View>
        )}
        {period && (
          <Row style={styles.period}>
            <PeriodLimit
              label={t('tickets.view.validFrom')}
              value={period.from}
            />
            <PeriodLimit
              label={t('tickets.view.validUntil')}
              value={period.until}
              align="right"
            />
          </Row>
        )}
      </View>
    </View>
  );
}

function PeriodLimit({
  label,
  value,
  align,
}: {
  label: string;
  value: string;
  align?: 'right';
}) {
  return (
    <View accessible style={useStyles().limit}>
      <Text variant="caption" color="textSecondary" align={align}>
        {label}
      </Text>
      <Text weight="semibold" align={align}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  ticket: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.activeCard,
    backgroundColor: colors.surface,
  },
  band: {
    margin: -1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.activeCard,
    borderTopRightRadius: radius.activeCard,
  },
  body: {
    alignItems: 'center',
    gap: spacing.s,
    paddingTop: spacing.l,
    paddingHorizontal: spacing.l,
  },
  product: { marginBottom: spacing.xs },
  code: { letterSpacing: 2 },
  stub: {
    gap: spacing.s,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  timeLeft: { alignItems: 'center' },
  period: { alignItems: 'flex-end' },
  limit: { flex: 1 },
}));
