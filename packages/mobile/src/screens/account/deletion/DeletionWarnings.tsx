import { useNavigation } from '@react-navigation/native';
import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DeletionStatus } from '../../../services/generated';

/** What the rider gives up or leaves unpaid. Neither blocks the request. */
export function DeletionWarnings({ status }: { status: DeletionStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { forfeitedDayCount, unpaidRide } = status;

  return (
    <>
      {forfeitedDayCount > 0 && (
        <Banner
          tone="warning"
          title={t('deletion.forfeit.title', { count: forfeitedDayCount })}
          message={t('deletion.forfeit.message')}
        />
      )}
      {unpaidRide && (
        <Banner
          icon={BicycleIcon}
          title={t('deletion.unpaidRide.title', {
            amount: formatMoney(unpaidRide.amountMinor),
          })}
          message={t('deletion.unpaidRide.message')}
          action={{
            label: t('deletion.unpaidRide.action'),
            onPress: () =>
              navigation.navigate('RideSummary', { rideId: unpaidRide.id }),
          }}
        />
      )}
    </>
  );
}
