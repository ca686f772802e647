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
import type { Ticket } from '../../../services/generated';
import { spacing } from '../../../theme';
import { QrCode } from '../QrCode';
import type { TicketGroup } from '../ticketGroups';

const EXPIRY_WARNING_MS = 5 * MINUTE_MS;
const QR_SIZE = 84;

export function ActiveTicketCard({
  firstTicket: ticket,
  quantity,
}: TicketGroup<Valid<Ticket>>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDateTime, getLocalizedText } = useFormatters();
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
          badge={<Badge tone={tone} label={status} />}
        />
        <Row isSpread style={styles.body}>
          <View style={styles.time}>
            <Countdown endsAt={ticket.validUntil} />
            <Text variant="caption" color="textSecondary">
              {validity}
            </Text>
          </View>
          <QrCode payload={ticket.qrPayload} size={QR_SIZE} />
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
  body: { rowGap: spacing.m, marginBottom: spacing.xs },
  time: { flexShrink: 1 },
});
