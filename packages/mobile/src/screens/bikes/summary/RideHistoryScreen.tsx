import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconTile,
  ListRow,
  QueryFallback,
  StackScreen,
} from '../../../components';
import { PagedList } from '../../../components/lists/PagedList';
import { PAYMENT_QUERY_META } from '../../../hooks/paymentQueries';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { listBikeRides } from '../../../services/bikes';
import type { BikeRide } from '../../../services/generated';
import { isRideOpen } from '../ride/rideRules';
import { BIKE_RIDES_QUERY_KEY } from '../ride/useCurrentRides';
import { joinDetails } from '../stations/describeStation';
import { describeFailure } from '../unlock/describeFailure';

export function RideHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const { formatDate } = useFormatters();
  const query = useInfiniteQuery({
    queryKey: [...BIKE_RIDES_QUERY_KEY, 'history'],
    queryFn: ({ pageParam }) => listBikeRides(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    meta: PAYMENT_QUERY_META,
  });
  const rides = query.data?.pages.flatMap(page => page.items) ?? [];

  const noRidesState = (
    <EmptyState
      icon={BicycleIcon}
      title={t('bikes.history.emptyTitle')}
      message={t('bikes.history.emptyMessage')}
      action={{
        label: t('bikes.history.emptyAction'),
        onPress: () => navigation.goBack(),
      }}
    />
  );

  return (
    <StackScreen title={t('bikes.history.title')} isScrollable={false}>
      <PagedList
        query={query}
        items={rides.filter(ride => !isRideOpen(ride))}
        getSectionTitle={ride => formatDate(ride.requestedAt, 'LLLL yyyy')}
        renderRow={ride =>
          ride.status === 'ended' ? (
            <EndedRideRow ride={ride} />
          ) : (
            <FailedRideRow ride={ride} />
          )
        }
        emptyState={query.data ? noRidesState : <QueryFallback query={query} />}
      />
    </StackScreen>
  );
}

function EndedRideRow({ ride }: { ride: BikeRide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatMoney } = useFormatters();
  const isUnpaid = ride.paymentStatus === 'unpaid';

  return (
    <ListRow
      leading={
        <IconTile icon={BicycleIcon} tone={isUnpaid ? 'warning' : 'success'} />
      }
      title={[ride.startStationName, ride.endStationName]
        .filter(Boolean)
        .join(' – ')}
      subtitle={joinDetails([
        formatDateTime(ride.requestedAt),
        formatMoney(ride.costMinor ?? 0),
        isUnpaid && t('bikes.paymentStatus.unpaid'),
      ])}
      onPress={() => navigation.navigate('RideSummary', { rideId: ride.id })}
    />
  );
}

function FailedRideRow({ ride }: { ride: BikeRide }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <ListRow
      leading={<IconTile icon={BicycleIcon} tone="muted" />}
      title={describeFailure(t, ride).outcome}
      subtitle={joinDetails([
        formatDateTime(ride.requestedAt),
        t('bikes.failure.noCharge'),
      ])}
    />
  );
}
