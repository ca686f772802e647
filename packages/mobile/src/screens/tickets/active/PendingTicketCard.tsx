import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, IconTile, Text } from '../../../components';
import { CardHeading } from '../../../components/lists/CardHeading';
import { formatQuantity } from '../../../helpers/orderLines';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOrderCancellation } from '../../../hooks/useOrderCancellation';
import { spacing } from '../../../theme';
import type { TicketGroup } from '../ticketGroups';

export function PendingTicketCard({
  firstTicket: ticket,
  quantity,
}: TicketGroup) {
  const { t } = useTranslation();
  const { formatMoney, getLocalizedText } = useFormatters();
  const isOnline = useIsOnline();
  const cancellation = useOrderCancellation();

  return (
    <Card style={styles.card}>
      <CardHeading
        leading={<IconTile icon={HourglassMediumIcon} tone="warning" />}
        title={formatQuantity(quantity, getLocalizedText(ticket.productName))}
        subtitle={formatMoney(quantity * ticket.priceMinor)}
        trailing={<Badge tone="warning" label={t('tickets.status.pending')} />}
      />
      <Text variant="label" color="textSecondary">
        {t('tickets.pendingMessage')}
      </Text>
      <Button
        isCompact
        variant="secondary"
        label={t('wallet.payment.cancel')}
        isLoading={cancellation.isPending}
        isDisabled={!isOnline}
        onPress={() => cancellation.mutate(ticket.orderId)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.m } });
