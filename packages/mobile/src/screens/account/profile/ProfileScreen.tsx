import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  DiscardGuard,
  FieldGroup,
  OfflineBanner,
  StackScreen,
  SubmitButton,
  TextField,
} from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useSaveUser } from '../../../hooks/useSaveUser';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useUser } from '../../../hooks/useUser';
import {
  optionalPhoneSchema,
  personNameSchema,
} from '../../../services/fieldSchemas';
import type { User } from '../../../services/generated';
import { updateProfile } from '../../../services/profile';
import { GuestScreen } from '../GuestScreen';
import { CredentialsSection } from './CredentialsSection';

const profileSchema = z.object({
  name: personNameSchema,
  phone: optionalPhoneSchema,
});

function useProfileForm(user: User) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const saveUser = useSaveUser();
  const { showToast } = useToast();

  return useForm({
    initialValues: { name: user.name, phone: user.phone ?? '' },
    schema: profileSchema,
    errorMessages: {
      name: t('auth.nameInvalid'),
      phone: t('account.profile.phoneInvalid'),
    },
    onSubmit: async changes => {
      saveUser(await updateProfile(api, changes));
      showToast({ tone: 'success', title: t('account.profile.saved') });
      navigation.goBack();
    },
  });
}

export function ProfileScreen() {
  const user = useUser();
  return user ? <ProfileForm user={user} /> : <GuestScreen />;
}

function ProfileForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const form = useProfileForm(user);

  return (
    <StackScreen
      title={t('account.profile.title')}
      footer={<SubmitButton label={t('common.save')} form={form} />}
    >
      <OfflineBanner />
      <FieldGroup>
        <TextField
          label={t('auth.name')}
          autoComplete="name"
          autoCapitalize="words"
          {...form.getInputProps('name')}
        />
        <TextField
          label={t('account.profile.phone')}
          inputMode="tel"
          autoComplete="tel"
          {...form.getInputProps('phone')}
        />
      </FieldGroup>
      <CredentialsSection user={user} />
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </StackScreen>
  );
}
