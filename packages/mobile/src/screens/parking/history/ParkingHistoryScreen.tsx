import { useInfiniteQuery } from '@tanstack/react-query';
import { CarProfileIcon } from 'phosphor-react-native/src/icons/CarProfile';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryFallback, StackScreen } from '../../../components';
import { PagedList } from '../../../components/lists/PagedList';
import { formatPlate } from '../../../helpers/plates';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import type { StackScreenProps } from '../../../navigation/params';
import type { ParkingSession } from '../../../services/generated';
import { listSessions } from '../../../services/parking';
import { ReceiptsRow } from '../ReceiptsRow';
import { SESSIONS_QUERY_KEY } from '../useSessionSync';
import { ZoneTile } from '../ZoneTile';

function usePastSessions() {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...SESSIONS_QUERY_KEY, 'history'],
    queryFn: ({ pageParam, signal }) =>
      listSessions(api, { segment: 'history', cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
}

function PastSessionRow({ session }: { session: ParkingSession }) {
  const { formatMoney, formatTime } = useFormatters();
  return (
    <ReceiptsRow
      payments={session.payments}
      leading={<ZoneTile code={session.zoneCode} />}
      title={formatPlate(session.plate)}
      subtitle={`${formatTime(session.startAt)}–${formatTime(session.endAt)}`}
      value={formatMoney(session.amountMinor)}
    />
  );
}

export function ParkingHistoryScreen({
  navigation,
}: StackScreenProps<'ParkingHistory'>) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const query = usePastSessions();

  const emptyState = (
    <EmptyState
      icon={CarProfileIcon}
      title={t('parking.history.emptyTitle')}
      message={t('parking.history.emptyMessage')}
      action={{
        label: t('parking.history.emptyAction'),
        onPress: () => navigation.goBack(),
      }}
    />
  );

  return (
    <StackScreen title={t('parking.history.title')} isScrollable={false}>
      <PagedList
        query={query}
        items={query.data?.pages.flatMap(page => page.items) ?? []}
        getSectionTitle={session => formatLongDate(session.startAt)}
        renderRow={session => <PastSessionRow session={session} />}
        emptyState={query.data ? emptyState : <QueryFallback query={query} />}
      />
    </StackScreen>
  );
}
