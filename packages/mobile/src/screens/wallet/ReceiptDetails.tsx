import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  IconTile,
  ListCard,
  ListRow,
  Section,
  Text,
} from '../../components';
import { OrderSummary } from '../../components/payment/OrderSummary';
import { formatCardName } from '../../helpers/cards';
import { formatQuantity } from '../../helpers/orderLines';
import { useFormatters } from '../../hooks/useFormatters';
import type { Receipt, Refund } from '../../services/generated';
import { spacing } from '../../theme';
import { ORDER_ICONS } from './orderIcons';
import { getRefundStatus } from './refundStatus';

export function ReceiptDetails({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  const { card, seller, refunds } = receipt;
  const lines = receipt.lines.map(
    ({ description, quantity, unitPriceMinor }) => ({
      label: formatQuantity(quantity, getLocalizedText(description)),
      amountMinor: quantity * unitPriceMinor,
    })
  );

  return (
    <>
      <ReceiptHeader receipt={receipt} />
      <OrderSummary
        lines={lines}
        vat={receipt}
        totalMinor={receipt.totalMinor}
      />
      {refunds.length > 0 && <RefundList refunds={refunds} />}
      <Section title={t('wallet.receipt.details')}>
        <ListCard>
          <DetailRow
            label={t('wallet.receipt.number')}
            value={receipt.number}
          />
          {card && (
            <DetailRow
              label={t('wallet.receipt.card')}
              value={formatCardName(card)}
            />
          )}
          <DetailRow
            label={t('wallet.receipt.seller')}
            value={seller.name}
            note={`${t('wallet.receipt.taxId', { taxId: seller.taxId })}\n${seller.address}`}
          />
        </ListCard>
      </Section>
    </>
  );
}

function ReceiptHeader({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { formatLongDate, formatMoney, formatTime, getLocalizedText } =
    useFormatters();
  const { totalMinor, issuedAt, details } = receipt;
  const refundedMinor = receipt.refunds.reduce(
    (sum, refund) => sum + refund.amountMinor,
    0
  );
  const status = getRefundStatus(totalMinor, refundedMinor);

  return (
    <View accessible style={styles.header}>
      <IconTile icon={ORDER_ICONS[receipt.type]} tone="accent" />
      <Text variant="display" isTabular>
        {formatMoney(totalMinor)}
      </Text>
      <Text variant="label" color="textSecondary" align="center">
        {formatLongDate(issuedAt)}, {formatTime(issuedAt)}
        {details && `\n${getLocalizedText(details)}`}
      </Text>
      <Badge
        tone={status === 'paid' ? 'success' : 'accent'}
        label={t(`wallet.receipt.status.${status}`)}
      />
    </View>
  );
}

function RefundList({ refunds }: { refunds: Refund[] }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();

  return (
    <Section title={t('wallet.receipt.refunds')}>
      <ListCard>
        {refunds.map(({ id, amountMinor, status, createdAt }) => (
          <ListRow
            key={id}
            leading={
              <IconTile
                icon={ArrowUUpLeftIcon}
                tone={status === 'succeeded' ? 'success' : 'warning'}
              />
            }
            title={formatMoney(amountMinor)}
            subtitle={t(`wallet.receipt.refundStatus.${status}`)}
            value={formatDate(createdAt)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function DetailRow({
  label,
  value,
  note,
}: {
  label: string;
  value: string;
  note?: string;
}) {
  return (
    <View accessible style={styles.detail}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text selectable weight="medium">
        {value}
      </Text>
      {note !== undefined && (
        <Text selectable variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.s, paddingVertical: spacing.s },
  detail: { gap: spacing.xxs, paddingVertical: spacing.m },
});
