import { CarProfileIcon } from 'phosphor-react-native/src/icons/CarProfile';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  QueryFallback,
  StackScreen,
} from '../../../components';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useVehicles } from '../../../hooks/useVehicles';
import type { StackScreenProps } from '../../../navigation/params';
import { GuestScreen } from '../GuestScreen';
import { VehicleCard } from './VehicleCard';

export function VehiclesScreen({ navigation }: StackScreenProps<'Vehicles'>) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const query = useVehicles();
  const vehicles = query.data;

  if (!isSignedIn) return <GuestScreen />;

  const addAction = {
    icon: PlusIcon,
    label: t('account.vehicles.add'),
    onPress: () => navigation.navigate('AddVehicle'),
  };

  return (
    <StackScreen
      title={t('account.vehicles.title')}
      footer={vehicles?.length ? <Button {...addAction} /> : undefined}
    >
      {!vehicles && <QueryFallback query={query} />}
      {vehicles?.length === 0 && (
        <EmptyState
          icon={CarProfileIcon}
          title={t('account.vehicles.emptyTitle')}
          message={t('account.vehicles.emptyMessage')}
          action={addAction}
        />
      )}
      {vehicles?.map(vehicle => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} />
      ))}
    </StackScreen>
  );
}
