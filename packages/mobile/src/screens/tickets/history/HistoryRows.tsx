import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, IconTile, Touchable } from '../../../components';
import { CardHeading } from '../../../components/lists/CardHeading';
import { getEndedStatus } from '../../../helpers/entitlements';
import { formatQuantity } from '../../../helpers/orderLines';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ProductKind, Subscription } from '../../../services/generated';
import { spacing } from '../../../theme';
import { PRODUCT_ICONS } from '../productIcons';
import type { TicketGroup } from '../ticketGroups';

interface HistoryRowProps {
  kind: ProductKind;
  title: string;
  subtitle: string;
  status: ReturnType<typeof getEndedStatus>;
  onPress: () => void;
}

export function PastTicketRow({ firstTicket: ticket, quantity }: TicketGroup) {
  const navigation = useNavigation();
  const { formatDateTime, formatMoney, getLocalizedText } = useFormatters();
  return (
    <HistoryRow
      kind={ticket.productKind}
      title={formatQuantity(quantity, getLocalizedText(ticket.productName))}
      subtitle={`${formatDateTime(ticket.purchasedAt)} · ${formatMoney(quantity * ticket.priceMinor)}`}
      status={getEndedStatus(ticket)}
      onPress={() => navigation.navigate('TicketView', { ticketId: ticket.id })}
    />
  );
}

export function PastSubscriptionRow({
  subscription,
}: {
  subscription: Subscription;
}) {
  const navigation = useNavigation();
  const { formatDate, getLocalizedText } = useFormatters();
  const { id, productName, periodStart, periodEnd } = subscription;
  return (
    <HistoryRow
      kind="subscription"
      title={getLocalizedText(productName)}
      subtitle={`${formatDate(periodStart)} – ${formatDate(periodEnd, 'd MMM yyyy')}`}
      status={getEndedStatus(subscription)}
      onPress={() =>
        navigation.navigate('SubscriptionView', { subscriptionId: id })
      }
    />
  );
}

function HistoryRow({ kind, status, onPress, ...texts }: HistoryRowProps) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <CardHeading
        leading={<IconTile icon={PRODUCT_ICONS[kind]} tone="muted" />}
        trailing={
          <Badge
            tone={status === 'refunded' ? 'accent' : 'muted'}
            label={t(`tickets.status.${status}`)}
          />
        }
        {...texts}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.m } });
