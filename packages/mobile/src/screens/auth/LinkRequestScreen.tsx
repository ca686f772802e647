import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  EmailField,
  FieldGroup,
  LargeTitle,
  OfflineBanner,
  StackScreen,
  SubmitButton,
} from '../../components';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/params';
import { requestSignInLink } from '../../services/auth';
import { emailSchema } from '../../services/fieldSchemas';

const linkRequestSchema = z.object({ email: emailSchema });

export function LinkRequestScreen({
  navigation,
  route,
}: StackScreenProps<'LinkRequest'>) {
  const { t } = useTranslation();
  const { api, stores } = useServices();
  const { email: initialEmail = '', isPasswordForgotten = false } =
    route.params ?? {};
  const purpose = isPasswordForgotten ? 'forgotten' : 'signIn';

  const form = useForm({
    initialValues: { email: initialEmail },
    schema: linkRequestSchema,
    errorMessages: { email: t('auth.emailInvalid') },
    onSubmit: async ({ email }) => {
      await requestSignInLink(api, email);
      stores.session.setState({ isPasswordForgotten });
      navigation.navigate('LinkSent', { email });
    },
  });

  return (
    <StackScreen>
      <LargeTitle
        title={t(`auth.linkRequest.${purpose}.title`)}
        subtitle={t(`auth.linkRequest.${purpose}.subtitle`)}
      />
      <OfflineBanner />
      <FieldGroup>
        <EmailField
          label={t('auth.email')}
          autoFocus={initialEmail === ''}
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
          {...form.getInputProps('email')}
        />
      </FieldGroup>
      <SubmitButton label={t('auth.linkRequest.submit')} form={form} />
    </StackScreen>
  );
}
