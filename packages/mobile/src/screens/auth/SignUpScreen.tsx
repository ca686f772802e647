import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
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
  TextField,
} from '../../components';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { StackScreenProps } from '../../navigation/params';
import { signUp } from '../../services/auth';
import {
  emailSchema,
  newPasswordSchema,
  personNameSchema,
} from '../../services/fieldSchemas';
import { TermsCheckbox } from './TermsCheckbox';

const signUpSchema = z.object({
  name: personNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  acceptsTerms: z.literal(true),
});

function useSignUpForm(email: string) {
  const { t } = useTranslation();
  const { api, session, stores } = useServices();
  const { showToast } = useToast();

  async function createAccount(fields: z.infer<typeof signUpSchema>) {
    const { theme, language } = stores.preferences.getState();
    await session.startSession(
      await signUp(api, { ...fields, theme, language })
    );
    showToast({
      tone: 'success',
      title: t('auth.signUp.welcome'),
      message: t('auth.confirmationSent', { email: fields.email }),
    });
  }

  return useForm({
    initialValues: { name: '', email, password: '', acceptsTerms: false },
    schema: signUpSchema,
    errorMessages: {
      name: t('auth.nameInvalid'),
      email: t('auth.emailInvalid'),
      password: t('auth.passwordInvalid'),
      acceptsTerms: t('auth.signUp.termsRequired'),
    },
    fieldByErrorCode: { email_taken: 'email' },
    onSubmit: createAccount,
  });
}

export function SignUpScreen({ route }: StackScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const form = useSignUpForm(route.params.email);
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

  return (
    <StackScreen>
      <LargeTitle
        title={t('auth.signUp.title')}
        subtitle={t('auth.signUp.subtitle')}
      />
      <OfflineBanner />
      <FieldGroup>
        <TextField
          label={t('auth.name')}
          autoComplete="name"
          autoCapitalize="words"
          nextFieldRef={emailRef}
          {...form.getInputProps('name')}
        />
        <EmailField
          ref={emailRef}
          label={t('auth.email')}
          nextFieldRef={passwordRef}
          {...form.getInputProps('email')}
        />
        <PasswordField
          ref={passwordRef}
          label={t('auth.password')}
          hint={t('auth.passwordHint')}
          autoComplete="new-password"
          {...form.getInputProps('password')}
        />
        <TermsCheckbox
          isChecked={form.values.acceptsTerms}
          error={form.getError('acceptsTerms')}
          onChange={isChecked => form.setValue('acceptsTerms', isChecked)}
        />
      </FieldGroup>
      <SubmitButton label={t('auth.signUp.submit')} form={form} />
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </StackScreen>
  );
}
