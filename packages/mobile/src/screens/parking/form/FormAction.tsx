import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { SelectedCardRow } from '../../../components/payment/SelectedCardRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import type { ParkingFormState } from './useParkingForm';

/** The form's one button, which always names the next step. */
export function FormAction({ form }: { form: ParkingFormState }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const isShortScreen = useIsShortScreen();
  const price = useFormatters().formatMoney(form.quote.amountMinor);
  const { zone, vehicle, submitForm } = form;

  if (!zone) {
    return (
      <Button
        label={t('parking.zone.choose')}
        isDisabled={!isOnline}
        onPress={() => form.setIsSearchingZone(true)}
      />
    );
  }
  if (zone.isFreeNow) {
    return (
      <Button
        isDisabled
        label={t('parking.free.action')}
        onPress={submitForm}
      />
    );
  }
  if (!isSignedIn) {
    return (
      <Button
        label={t('parking.form.signIn', { price })}
        isDisabled={!isOnline}
        onPress={form.openSignIn}
      />
    );
  }
  if (!vehicle) {
    return (
      <Button
        label={t('parking.vehicle.add')}
        isDisabled={!isOnline}
        onPress={form.addVehicle}
      />
    );
  }
  return (
    <>
      {!isShortScreen && <SelectedCardRow payment={form.payment} />}
      <Button
        label={t('parking.form.continue', { price })}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </>
  );
}
