import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { z } from 'zod';
import {
  Button,
  EmailField,
  FieldGroup,
  LargeTitle,
  OfflineBanner,
  PasswordField,
  Row,
  StackScreen,
  SubmitButton,
  Text,
  TextButton,
} from '../../components';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/params';
import { signIn } from '../../services/auth';
import {
  currentPasswordSchema,
  emailSchema,
} from '../../services/fieldSchemas';
import { spacing } from '../../theme';
import { Logo } from './Logo';

const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

function useSignInForm() {
  const { t } = useTranslation();
  const { api, session } = useServices();

  return useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    errorMessages: {
      email: t('auth.emailInvalid'),
      password: t('auth.passwordMissing'),
    },
    fieldByErrorCode: { invalid_credentials: 'password' },
    onSubmit: async credentials =>
      session.startSession(await signIn(api, credentials)),
  });
}

export function SignInScreen({
  navigation,
  route,
}: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const form = useSignInForm();
  const passwordRef = useRef<TextInput>(null);
  const { email } = form.values;

  function openLinkRequest(isPasswordForgotten: boolean) {
    navigation.navigate('LinkRequest', { email, isPasswordForgotten });
  }

  return (
    <StackScreen isModal>
      <Logo />
      <LargeTitle
        title={t('auth.signIn.title')}
        subtitle={t(`auth.signIn.reason.${route.params?.reason ?? 'none'}`)}
      />
      <OfflineBanner />
      <FieldGroup>
        <EmailField
          label={t('auth.email')}
          autoComplete="username"
          nextFieldRef={passwordRef}
          {...form.getInputProps('email')}
        />
        <PasswordField
          ref={passwordRef}
          label={t('auth.password')}
          labelAction={
            <TextButton
              variant="caption"
              label={t('auth.signIn.forgotPassword')}
              onPress={() => openLinkRequest(true)}
              style={styles.labelAction}
            />
          }
          onSubmitEditing={form.submitForm}
          {...form.getInputProps('password')}
        />
      </FieldGroup>
      <SubmitButton label={t('common.signIn')} form={form} />
      <Button
        variant="secondary"
        icon={EnvelopeSimpleIcon}
        label={t('auth.signIn.useLink')}
        onPress={() => openLinkRequest(false)}
      />
      <Row gap="xs" style={styles.signUpRow}>
        <Text color="textSecondary">{t('auth.signIn.newHere')}</Text>
        <TextButton
          label={t('auth.signIn.createAccount')}
          onPress={() => navigation.navigate('SignUp', { email })}
        />
      </Row>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // Keeps the full touch target without making the label's row taller.
  labelAction: { marginVertical: -spacing.m },
  signUpRow: { flexWrap: 'wrap', justifyContent: 'center', marginTop: 'auto' },
});
