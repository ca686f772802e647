import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from './Button';

interface SubmitButtonProps {
  label: string;
  form: { isSubmitting: boolean; submitForm: () => void };
}

/** Submits a `useForm` form. Offline it is disabled; pair it with an OfflineBanner. */
export function SubmitButton({ label, form }: SubmitButtonProps) {
  const isOnline = useIsOnline();
  return (
    <Button
      label={label}
      isLoading={form.isSubmitting}
      isDisabled={!isOnline}
      onPress={form.submitForm}
    />
  );
}
