import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Section } from '../../../components';
import { refreshPaymentQueries } from '../../../hooks/paymentQueries';
import { useActiveTickets } from '../../../hooks/useActiveTickets';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useServices } from '../../../hooks/useServices';
import { useSubscriptions } from '../../../hooks/useSubscriptions';
import { spacing } from '../../../theme';
import { SubscriptionCard } from '../subscriptions/SubscriptionCard';
import { groupTicketsByOrder } from '../ticketGroups';
import { ActiveTicketCard } from './ActiveTicketCard';
import { BuyAgain } from './BuyAgain';
import { NoActiveTickets } from './NoActiveTickets';
import { PendingTicketCard } from './PendingTicketCard';
import { SyncBanner } from './SyncBanner';

export function ActiveSegment({ isEmpty }: { isEmpty: boolean }) {
  const { queryClient } = useServices();
  const refreshControl = useRefreshControl(() =>
    refreshPaymentQueries(queryClient)
  );

  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {isEmpty ? <NoActiveTickets /> : <ActiveItems />}
      <BuyAgain />
    </ScrollView>
  );
}

function ActiveItems() {
  const { t } = useTranslation();
  const { tickets, pendingTickets, query } = useActiveTickets();
  const { subscriptions } = useSubscriptions();

  return (
    <>
      <SyncBanner query={query} />
      {groupTicketsByOrder(pendingTickets).map(group => (
        <PendingTicketCard key={group.firstTicket.id} {...group} />
      ))}
      {groupTicketsByOrder(tickets).map(group => (
        <ActiveTicketCard key={group.firstTicket.id} {...group} />
      ))}
      {subscriptions.length > 0 && (
        <Section title={t('tickets.sections.subscriptions')}>
          {subscriptions.map(subscription => (
            <SubscriptionCard
              key={subscription.id}
              subscription={subscription}
            />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.m,
    paddingTop: spacing.s,
    paddingBottom: spacing.l,
    paddingHorizontal: spacing.screen,
  },
});
