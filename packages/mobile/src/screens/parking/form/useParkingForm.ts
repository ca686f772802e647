import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';
import { useForm } from '../../../hooks/useForm';
import { useLocation } from '../../../hooks/useLocation';
import { useServices } from '../../../hooks/useServices';
import { STEP_MINUTES } from '../pricing';
import { useSessionPayment } from './useSessionPayment';
import { useVehicleChoice } from './useVehicleChoice';
import { useZoneQuery } from './useZoneQuery';

/** Null leaves the choice to the app: the usual vehicle, the detected zone. */
const formSchema = z.object({
  vehicleId: z.string().nullable(),
  zoneCode: z.string().nullable(),
  durationMinutes: z.int().min(STEP_MINUTES).multipleOf(STEP_MINUTES),
});

const INITIAL_VALUES: z.infer<typeof formSchema> = {
  vehicleId: null,
  zoneCode: null,
  durationMinutes: 60,
};

export function useParkingForm() {
  const navigation = useNavigation();
  const { stores } = useServices();
  const location = useLocation();
  const [isSearchingZone, setIsSearchingZone] = useState(false);
  const { values, setValue, submitForm } = useForm({
    initialValues: INITIAL_VALUES,
    schema: formSchema,
    errorMessages: {},
    onSubmit: (): void => payment.openSheet(),
  });

  const vehicleChoice = useVehicleChoice(values.vehicleId);
  const zoneQuery = useZoneQuery(values.zoneCode, location.position);
  const zone = zoneQuery.data?.zone ?? undefined;
  const durationMinutes = Math.min(
    values.durationMinutes,
    zone?.durationLimit.minutes ?? 0
  );
  const { payment, quote } = useSessionPayment(
    vehicleChoice.vehicle,
    zone,
    durationMinutes
  );

  /** Clears both preferences, so that the new vehicle is selected on return. */
  function addVehicle() {
    setValue('vehicleId', null);
    stores.parking.setState({ lastVehicleId: null });
    navigation.navigate('AddVehicle');
  }

  return {
    ...vehicleChoice,
    location,
    zoneQuery,
    zone,
    durationMinutes,
    payment,
    quote,
    isSearchingZone,
    setIsSearchingZone,
    setValue,
    addVehicle,
    submitForm,
    openSignIn: () => navigation.navigate('SignIn', { reason: 'parking' }),
  };
}

export type ParkingFormState = ReturnType<typeof useParkingForm>;
