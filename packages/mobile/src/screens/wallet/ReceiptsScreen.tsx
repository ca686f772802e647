import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  GuestState,
  IconTile,
  QueryFallback,
  StackScreen,
  Text,
  Touchable,
} from '../../components';
import { CardHeading } from '../../components/lists/CardHeading';
import { PagedList } from '../../components/lists/PagedList';
import { formatQuantity } from '../../helpers/orderLines';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { useServices } from '../../hooks/useServices';
import type { Order } from '../../services/generated';
import { listOrdersWithReceipt } from '../../services/orders';
import { spacing } from '../../theme';
import { ORDER_ICONS } from './orderIcons';
import { getRefundStatus } from './refundStatus';

export function ReceiptsScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <StackScreen title={t('wallet.receipts.title')} isScrollable={!isSignedIn}>
      {isSignedIn ? <ReceiptList /> : <GuestState />}
    </StackScreen>
  );
}

function ReceiptList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const { formatDate } = useFormatters();
  const query = useInfiniteQuery({
    queryKey: ['receipts'],
    queryFn: ({ pageParam: cursor }) => listOrdersWithReceipt(api, cursor),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });

  const emptyState = query.data ? (
    <EmptyState
      icon={ReceiptIcon}
      title={t('wallet.receipts.emptyTitle')}
      message={t('wallet.receipts.emptyMessage')}
      action={{
        label: t('tickets.purchase.title'),
        variant: 'soft',
        onPress: () => navigation.navigate('TicketPurchase'),
      }}
    />
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <PagedList
      query={query}
      items={query.data?.pages.flatMap(page => page.items) ?? []}
      getSectionTitle={order => formatDate(order.createdAt, 'LLLL yyyy')}
      renderRow={order => <ReceiptRow order={order} />}
      emptyState={emptyState}
    />
  );
}

function ReceiptRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatMoney, getLocalizedText } = useFormatters();
  const status = getRefundStatus(order.amountMinor, order.refundedMinor);
  const time = formatDateTime(order.paidAt ?? order.createdAt);
  const title =
    order.type === 'parking' || order.type === 'bike'
      ? t(`wallet.receipts.types.${order.type}`)
      : order.lines
          .map(line =>
            formatQuantity(line.quantity, getLocalizedText(line.description))
          )
          .join(', ');

  return (
    <Touchable
      onPress={() => navigation.navigate('Receipt', { orderId: order.id })}
      style={styles.row}
    >
      <CardHeading
        leading={<IconTile icon={ORDER_ICONS[order.type]} />}
        title={title}
        subtitle={
          status === 'paid'
            ? time
            : `${time} · ${t(`wallet.receipt.status.${status}`)}`
        }
        value={
          <Text
            weight="semibold"
            isTabular
            color={status === 'refunded' ? 'textSecondary' : 'textPrimary'}
            style={status === 'refunded' && styles.refunded}
          >
            {formatMoney(order.amountMinor)}
          </Text>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.m },
  refunded: { textDecorationLine: 'line-through' },
});
