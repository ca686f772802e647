import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useTranslation } from 'react-i18next';
import { EmptyState, GuestState, QueryFallback } from '../../../components';
import { PagedList } from '../../../components/lists/PagedList';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useSubscriptions } from '../../../hooks/useSubscriptions';
import { groupTicketsByOrder } from '../ticketGroups';
import { PastSubscriptionRow, PastTicketRow } from './HistoryRows';
import { usePastTickets } from './usePastTickets';

export function HistorySegment() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isSignedIn = useIsSignedIn();
  const { pastTickets, query } = usePastTickets();
  const { endedSubscriptions } = useSubscriptions();
  const orders = groupTicketsByOrder(pastTickets).map(group => ({
    ...group,
    id: group.firstTicket.id,
  }));

  function renderEmptyState() {
    if (!isSignedIn) {
      return (
        <GuestState
          icon={ClockCounterClockwiseIcon}
          title={t('tickets.history.guestTitle')}
          message={t('tickets.history.message')}
        />
      );
    }
    if (!query.data) return <QueryFallback query={query} />;
    return (
      <EmptyState
        icon={ClockCounterClockwiseIcon}
        title={t('tickets.history.emptyTitle')}
        message={t('tickets.history.message')}
      />
    );
  }

  return (
    <PagedList
      query={query}
      items={[...endedSubscriptions, ...orders]}
      getSectionTitle={item =>
        'firstTicket' in item
          ? formatDate(item.firstTicket.purchasedAt, 'LLLL yyyy')
          : t('tickets.sections.subscriptions')
      }
      renderRow={item =>
        'firstTicket' in item ? (
          <PastTicketRow {...item} />
        ) : (
          <PastSubscriptionRow subscription={item} />
        )
      }
      emptyState={renderEmptyState()}
    />
  );
}
