import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCurrentRides } from '../ride/useCurrentRides';

/** Renders nothing unless the rider owes for a ride. */
export function UnpaidRideBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const ride = useCurrentRides().data?.unpaidRide;
  if (!ride) return null;

  return (
    <Banner
      tone="warning"
      title={t('bikes.unpaid.title', {
        amount: formatMoney(ride.costMinor ?? 0),
      })}
      message={t('bikes.unpaid.message')}
      action={{
        label: t('bikes.unpaid.action'),
        onPress: () => navigation.navigate('RideSummary', { rideId: ride.id }),
      }}
    />
  );
}
