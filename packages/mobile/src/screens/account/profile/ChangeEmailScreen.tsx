import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  DiscardGuard,
  EmailField,
  FieldGroup,
  LargeTitle,
  OfflineBanner,
  PasswordField,
  StackScreen,
  SubmitButton,
} from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useSaveUser } from '../../../hooks/useSaveUser';
import { useServices } from '../../../hooks/useServices';
import { useUser } from '../../../hooks/useUser';
import type { StackScreenProps } from '../../../navigation/params';
import { emailSchema } from '../../../services/fieldSchemas';
import { requestEmailChange } from '../../../services/profile';
import { GuestScreen } from '../GuestScreen';
import { useCurrentPasswordRule } from './useCurrentPasswordRule';

export function ChangeEmailScreen({
  navigation,
}: StackScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation();
  const { api } = useServices();
  const user = useUser();
  const saveUser = useSaveUser();
  const passwordRule = useCurrentPasswordRule();

  const form = useForm({
    initialValues: { email: '', currentPassword: '' },
    schema: z.object({
      email: emailSchema,
      currentPassword: passwordRule.schema,
    }),
    errorMessages: {
      email: t('auth.emailInvalid'),
      currentPassword: t('auth.passwordMissing'),
    },
    fieldByErrorCode: { wrong_password: 'currentPassword' },
    onSubmit: async request => {
      saveUser(await requestEmailChange(api, request));
      navigation.goBack();
    },
  });

  if (!user) return <GuestScreen />;

  const { email, pendingEmail } = user;
  return (
    <StackScreen
      footer={<SubmitButton label={t('common.continue')} form={form} />}
    >
      <LargeTitle
        title={t('account.email.change')}
        subtitle={t('account.email.explanation', { email })}
      />
      <OfflineBanner />
      <FieldGroup>
        <EmailField
          autoFocus
          label={t('account.email.newAddress')}
          hint={
            pendingEmail
              ? t('account.email.cancelHint', { pendingEmail })
              : undefined
          }
          {...form.getInputProps('email')}
        />
        {passwordRule.isRequired && (
          <PasswordField
            label={t('account.password.current')}
            onSubmitEditing={form.submitForm}
            {...form.getInputProps('currentPassword')}
          />
        )}
      </FieldGroup>
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </StackScreen>
  );
}
