import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components';
import { SelectedCardRow } from '../../../components/payment/SelectedCardRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import type { ParkingFormState } from './useParkingForm';

/** In points at the default text size. The payment sheet always shows the card. */
const MIN_SCREEN_HEIGHT_FOR_CARD = 700;

/** The form's one button, which always names the next step. */
export function FormAction({ form }: { form: ParkingFormState }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const { height, fontScale } = useWindowDimensions();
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
      {height / fontScale >= MIN_SCREEN_HEIGHT_FOR_CARD && (
        <SelectedCardRow payment={form.payment} />
      )}
      <Button
        label={t('parking.form.continue', { price })}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </>
  );
}
