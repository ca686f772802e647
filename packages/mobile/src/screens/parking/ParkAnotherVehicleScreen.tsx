import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components';
import { ParkingForm } from './form/ParkingForm';

export function ParkAnotherVehicleScreen() {
  const { t } = useTranslation();
  return (
    <ParkingForm
      Layout={StackScreen}
      title={t('parking.session.parkAnother')}
    />
  );
}
