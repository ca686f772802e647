import { LockKeyOpenIcon } from 'phosphor-react-native/src/icons/LockKeyOpen';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button, OfflineBanner, Sheet, TextField } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { zBikeId } from '../../../services/generated/zod.gen';
import { fontFamilies } from '../../../theme';
import { ChargeCaptions } from './ChargeCaptions';
import { useUnlockMutation, type UnlockTerms } from './useUnlockMutation';

const formSchema = z.object({ bikeId: z.string().trim().pipe(zBikeId) });

interface BikeNumberSheetProps extends UnlockTerms {
  isOpen: boolean;
  onClose: () => void;
}

export function BikeNumberSheet({
  isOpen,
  onClose,
  ...terms
}: BikeNumberSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('bikes.unlock.enterNumber')}
      onClose={onClose}
    >
      <BikeNumberForm {...terms} />
    </Sheet>
  );
}

function BikeNumberForm(terms: UnlockTerms) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useUnlockMutation(terms);
  const form = useForm({
    initialValues: { bikeId: '' },
    schema: formSchema,
    errorMessages: { bikeId: t('bikes.unlock.numberInvalid') },
    fieldByErrorCode: { bike_in_use: 'bikeId' },
    onSubmit: ({ bikeId }) => mutation.mutateAsync(bikeId),
  });

  return (
    <>
      <TextField
        {...form.getInputProps('bikeId')}
        label={t('bikes.unlock.numberLabel')}
        hint={t('bikes.unlock.numberHint')}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        onSubmitEditing={form.submitForm}
        style={styles.input}
      />
      <ChargeCaptions tariff={terms.tariff} />
      <OfflineBanner message={t('bikes.unlock.offline')} />
      <Button
        icon={LockKeyOpenIcon}
        label={t('bikes.unlock.action')}
        isLoading={form.isSubmitting}
        isDisabled={!isOnline}
        onPress={form.submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.semibold, fontSize: 24, letterSpacing: 2 },
});
