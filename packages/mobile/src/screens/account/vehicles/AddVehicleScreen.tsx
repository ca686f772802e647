import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { z } from 'zod';
import {
  DiscardGuard,
  FieldGroup,
  NumberPlate,
  OfflineBanner,
  StackScreen,
  SubmitButton,
  TextField,
} from '../../../components';
import { normalizePlate } from '../../../helpers/plates';
import { useForm } from '../../../hooks/useForm';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useServices } from '../../../hooks/useServices';
import { VEHICLES_QUERY_KEY } from '../../../hooks/useVehicles';
import {
  plateSchema,
  vehicleLabelSchema,
} from '../../../services/fieldSchemas';
import type { Vehicle } from '../../../services/generated';
import { addVehicle } from '../../../services/vehicles';
import { createStylesHook, radius, spacing } from '../../../theme';
import { GuestScreen } from '../GuestScreen';

const EXAMPLE_PLATE = 'BV00AAA';

const vehicleSchema = z.object({
  plate: plateSchema,
  label: vehicleLabelSchema,
});

function useVehicleForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, queryClient } = useServices();

  return useForm({
    initialValues: { plate: '', label: '' },
    schema: vehicleSchema,
    errorMessages: {
      plate: t('account.vehicles.plateInvalid'),
      label: t('account.vehicles.labelInvalid'),
    },
    fieldByErrorCode: { vehicle_duplicate: 'plate' },
    onSubmit: async fields => {
      const vehicle = await addVehicle(api, fields);
      queryClient.setQueryData<Vehicle[]>(
        VEHICLES_QUERY_KEY,
        (vehicles = []) => [...vehicles, vehicle]
      );
      navigation.goBack();
    },
  });
}

export function AddVehicleScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const form = useVehicleForm();
  const labelRef = useRef<TextInput>(null);

  if (!isSignedIn) return <GuestScreen />;

  return (
    <StackScreen
      title={t('account.vehicles.add')}
      footer={<SubmitButton label={t('common.save')} form={form} />}
    >
      <OfflineBanner />
      <PlatePreview plate={normalizePlate(form.values.plate)} />
      <FieldGroup>
        <TextField
          autoFocus
          label={t('account.vehicles.plate')}
          hint={t('account.vehicles.plateHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          nextFieldRef={labelRef}
          {...form.getInputProps('plate')}
        />
        <TextField
          ref={labelRef}
          label={t('account.vehicles.label')}
          onSubmitEditing={form.submitForm}
          {...form.getInputProps('label')}
        />
      </FieldGroup>
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </StackScreen>
  );
}

function PlatePreview({ plate }: { plate: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.preview}>
      <View style={[styles.plate, plate === '' && styles.example]}>
        <NumberPlate isLarge plate={plate || EXAMPLE_PLATE} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: {
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  plate: { alignItems: 'center' },
  example: { opacity: 0.25 },
}));
