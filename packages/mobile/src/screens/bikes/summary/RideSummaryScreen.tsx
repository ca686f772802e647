import { useNavigation } from '@react-navigation/native';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  GuestState,
  OfflineBanner,
  QueryFallback,
  StackScreen,
} from '../../../components';
import { OrderSummary } from '../../../components/payment/OrderSummary';
import { PaymentSheet } from '../../../components/payment/PaymentSheet';
import { usePayment } from '../../../components/payment/usePayment';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { StackScreenProps } from '../../../navigation/params';
import { payBikeRide } from '../../../services/bikes';
import type { BikeRide } from '../../../services/generated';
import { RideHeadline } from './RideHeadline';
import { RideRoute } from './RideRoute';
import { useCostLines } from './useCostLines';
import { useRide } from './useRide';

export function RideSummaryScreen({ route }: StackScreenProps<'RideSummary'>) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const query = useRide(route.params.rideId);
  if (query.data) return <RideSummary ride={query.data} />;

  return (
    <StackScreen title={t('bikes.summary.title')}>
      {isSignedIn ? <QueryFallback query={query} /> : <GuestState />}
    </StackScreen>
  );
}

function RideSummary({ ride }: { ride: BikeRide }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { formatMoney } = useFormatters();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const lines = useCostLines(ride);
  const payment = usePayment({
    key: `ride:${ride.id}`,
    type: 'bike',
    lines,
    submitOrder: fields => payBikeRide(api, ride.id, fields),
    onPaid: () =>
      showToast({ tone: 'success', title: t('bikes.summary.paid') }),
  });

  const costMinor = ride.costMinor ?? 0;
  const isUnpaid = ride.paymentStatus === 'unpaid';
  const footer = isUnpaid ? (
    <Button
      label={t('bikes.summary.pay', { amount: formatMoney(costMinor) })}
      isDisabled={!isOnline}
      onPress={payment.openSheet}
    />
  ) : (
    <SummaryActions ride={ride} />
  );

  return (
    <StackScreen title={t('bikes.summary.title')} footer={footer}>
      <OfflineBanner message={t('bikes.summary.offline')} />
      {isUnpaid && (
        <Banner tone="warning" message={t('bikes.unpaid.message')} />
      )}
      <RideHeadline ride={ride} />
      <RideRoute ride={ride} />
      <OrderSummary lines={lines} totalMinor={costMinor} />
      <PaymentSheet payment={payment} />
    </StackScreen>
  );
}

function SummaryActions({
  ride: { orderId, paymentStatus },
}: {
  ride: BikeRide;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCharging = paymentStatus === 'pending';

  return (
    <>
      {orderId !== null && (
        <Button
          variant="secondary"
          icon={ReceiptIcon}
          label={t(
            isCharging ? 'bikes.summary.charging' : 'bikes.summary.receipt'
          )}
          isLoading={isCharging}
          onPress={() => navigation.navigate('Receipt', { orderId })}
        />
      )}
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
}
