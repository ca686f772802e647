import { useNavigation } from '@react-navigation/native';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  Skeleton,
  SkeletonGroup,
  TextButton,
} from '../../../components';
import { useActiveTickets } from '../../../hooks/useActiveTickets';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useSubscriptions } from '../../../hooks/useSubscriptions';
import { radius } from '../../../theme';
import { usePastTickets } from '../history/usePastTickets';

export function NoActiveTickets() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const { query } = useActiveTickets();
  const { endedSubscriptions, query: subscriptionsQuery } = useSubscriptions();
  const { pastTickets } = usePastTickets();
  const hasHistory = pastTickets.length + endedSubscriptions.length > 0;

  if (query.isLoading || subscriptionsQuery.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={184} borderRadius={radius.activeCard} />
        <Skeleton height={76} borderRadius={radius.card} />
      </SkeletonGroup>
    );
  }

  if (isOnline && isSignedIn && query.isError) {
    return (
      <ErrorState
        error={query.error}
        onRetry={() =>
          void Promise.all([query.refetch(), subscriptionsQuery.refetch()])
        }
      />
    );
  }

  return (
    <>
      <OfflineBanner message={t('tickets.purchase.offline')} />
      <EmptyState
        icon={TicketIcon}
        title={t(
          hasHistory ? 'tickets.empty.noneActive' : 'tickets.empty.title'
        )}
        message={t('tickets.empty.message')}
        action={{
          label: t('tickets.buy'),
          isDisabled: !isOnline,
          onPress: () => navigation.navigate('TicketPurchase'),
        }}
      >
        {!isSignedIn && (
          <TextButton
            variant="label"
            align="center"
            label={t('tickets.empty.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </EmptyState>
    </>
  );
}
