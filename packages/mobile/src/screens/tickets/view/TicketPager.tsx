// The valid tickets of one order, side by side.
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Countdown } from '../../../components';
import type { Valid } from '../../../helpers/entitlements';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Ticket } from '../../../services/generated';
import { spacing } from '../../../theme';
import { PageControl } from './PageControl';
import { TicketScreenFrame } from './TicketScreenFrame';
import { ValidTicket } from './ValidTicket';

interface TicketPagerProps {
  tickets: Valid<Ticket>[];
  initialTicket: Valid<Ticket>;
}

export function TicketPager({ tickets, initialTicket }: TicketPagerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<Valid<Ticket>>>(null);
  const initialIndex = tickets.indexOf(initialTicket);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const pageCount = tickets.length;

  function updatePageIndex(offsetX: number) {
    setPageIndex(clamp(Math.round(offsetX / width), 0, pageCount - 1));
  }

  const title =
    pageCount > 1
      ? t('tickets.view.position', {
          position: pageIndex + 1,
          total: pageCount,
        })
      : t('tickets.view.ticket');

  return (
    <TicketScreenFrame
      title={title}
      orderId={initialTicket.orderId}
      isScrollable={false}
    >
      <FlatList
        ref={listRef}
        testID="ticket-pager"
        horizontal
        pagingEnabled
        scrollEnabled={pageCount > 1}
        showsHorizontalScrollIndicator={false}
        data={tickets}
        renderItem={({ item }) => <TicketPage ticket={item} />}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: index * width,
        })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        onScroll={({ nativeEvent }) =>
          updatePageIndex(nativeEvent.contentOffset.x)
        }
      />
      {pageCount > 1 && (
        <PageControl
          pageIndex={pageIndex}
          pageCount={pageCount}
          onChange={index => listRef.current?.scrollToIndex({ index })}
        />
      )}
    </TicketScreenFrame>
  );
}

function TicketPage({ ticket }: { ticket: Valid<Ticket> }) {
  const { formatDateTime } = useFormatters();
  const { width } = useWindowDimensions();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.l);

  return (
    <ScrollView
      style={{ width }}
      contentContainerStyle={[styles.page, { paddingBottom }]}
    >
      <ValidTicket
        item={ticket}
        timeLeft={<Countdown endsAt={ticket.validUntil} />}
        period={{
          from: formatDateTime(ticket.validFrom),
          until: formatDateTime(ticket.validUntil),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: spacing.m,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});
