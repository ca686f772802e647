import { useNavigation } from '@react-navigation/native';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActiveCard,
  ActiveCardHeader,
  Badge,
  Countdown,
  Row,
  Text,
  TimeLeftBar,
  Touchable,
} from '../../../components';
import type { Valid } from '../../../helpers/entitlements';
import { formatQuantity } from '../../../helpers/orderLines';
import { getEpochMs, MINUTE_MS } from '../../../helpers/time';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import type { Ticket } from '../../../services/generated';
import { spacing } from '../../../theme';
import { QrCode } from '../QrCode';
import type { TicketGroup } from '../ticketGroups';

const EXPIRY_WARNING_MS = 5 * MINUTE_MS;

export function ActiveTicketCard({
  firstTicket: ticket,
  quantity,
}: TicketGroup<Valid<Ticket>>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDateTime, getLocalizedText } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const time = useClockValue(nowMs =>
    formatShortDateTime(ticket.validUntil, nowMs)
  );
  const isEnding = useClockValue(
    nowMs => getEpochMs(ticket.validUntil) - nowMs <= EXPIRY_WARNING_MS
  );

  const title = formatQuantity(quantity, getLocalizedText(ticket.productName));
  const validity = t('tickets.validUntilTime', { time });
  const tone = isEnding ? 'warning' : 'success';
  const status = t(
    isEnding ? 'tickets.status.ending' : 'tickets.status.active'
  );

  return (
    <Touchable
      aria-label={`${title}. ${validity}. ${t('tickets.showQr')}`}
      onPress={() => navigation.navigate('TicketView', { ticketId: ticket.id })}
    >
      <ActiveCard style={styles.card}>
        <ActiveCardHeader
          icon={BusIcon}
          title={title}
          badge={
            (isEnding || !isNarrow) && <Badge tone={tone} label={status} />
          }
        />
        <Row style={styles.body}>
          <View style={styles.time}>
            <Countdown
              adjustsFontSizeToFit
              numberOfLines={1}
              variant={isNarrow ? 'display' : 'timer'}
              endsAt={ticket.validUntil}
            />
            <Text variant="caption" color="textSecondary">
              {validity}
            </Text>
          </View>
          <QrCode payload={ticket.qrPayload} size={isNarrow ? 72 : 84} />
        </Row>
        <TimeLeftBar
          startsAt={ticket.validFrom}
          endsAt={ticket.validUntil}
          color={tone}
        />
      </ActiveCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.m },
  body: { marginBottom: spacing.xs },
  time: { flex: 1 },
});
