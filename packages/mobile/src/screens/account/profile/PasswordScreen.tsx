import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import {
  FieldGroup,
  LargeTitle,
  OfflineBanner,
  PasswordField,
  StackScreen,
  SubmitButton,
  TextButton,
} from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useSaveUser } from '../../../hooks/useSaveUser';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useUser } from '../../../hooks/useUser';
import type { StackScreenProps } from '../../../navigation/params';
import { newPasswordSchema } from '../../../services/fieldSchemas';
import { changePassword } from '../../../services/profile';
import { GuestScreen } from '../GuestScreen';
import { useCurrentPasswordRule } from './useCurrentPasswordRule';

function usePasswordForm(onSaved: () => void) {
  const { t } = useTranslation();
  const { api } = useServices();
  const saveUser = useSaveUser();
  const { showToast } = useToast();
  const passwordRule = useCurrentPasswordRule();

  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: z.object({
      currentPassword: passwordRule.schema,
      newPassword: newPasswordSchema,
    }),
    errorMessages: {
      currentPassword: t('auth.passwordMissing'),
      newPassword: t('auth.passwordInvalid'),
    },
    fieldByErrorCode: { wrong_password: 'currentPassword' },
    onSubmit: async request => {
      saveUser(await changePassword(api, request));
      showToast({ tone: 'success', title: t('account.password.saved') });
      onSaved();
    },
  });

  return { ...form, needsCurrentPassword: passwordRule.isRequired };
}

export function PasswordScreen({
  navigation,
  route,
}: StackScreenProps<'Password'>) {
  const { t } = useTranslation();
  const user = useUser();
  const closeScreen = () => navigation.goBack();
  const form = usePasswordForm(closeScreen);
  const newPasswordRef = useRef<TextInput>(null);
  const offer = route.params?.offer;

  if (!user) return <GuestScreen />;

  const action = user.hasPassword ? 'change' : 'set';
  const footer = (
    <>
      <SubmitButton label={t('account.password.save')} form={form} />
      {offer && (
        <TextButton
          align="center"
          label={t('account.password.skip')}
          onPress={closeScreen}
        />
      )}
    </>
  );

  return (
    <StackScreen isModal={offer !== undefined} footer={footer}>
      <LargeTitle
        title={t(`account.password.${offer ? 'offer' : action}`)}
        subtitle={t(`account.password.explanation.${offer ?? action}`)}
      />
      <OfflineBanner />
      <FieldGroup>
        {form.needsCurrentPassword && (
          <PasswordField
            label={t('account.password.current')}
            hint={t('account.password.forgottenHint')}
            nextFieldRef={newPasswordRef}
            {...form.getInputProps('currentPassword')}
          />
        )}
        <PasswordField
          ref={newPasswordRef}
          label={t('account.password.new')}
          hint={t('auth.passwordHint')}
          autoComplete="new-password"
          onSubmitEditing={form.submitForm}
          {...form.getInputProps('newPassword')}
        />
      </FieldGroup>
    </StackScreen>
  );
}
