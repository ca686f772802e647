import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { useTranslation } from 'react-i18next';
import { Banner, ListCard, ListRow, Section } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { User } from '../../../services/generated';
import { resendConfirmation } from '../../../services/profile';

export function CredentialsSection({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsConfirmation =
    !user.isEmailConfirmed || user.pendingEmail !== null;

  return (
    <Section title={t('account.sections.credentials')}>
      {needsConfirmation && <ConfirmationBanner user={user} />}
      <ListCard>
        <ListRow
          icon={EnvelopeSimpleIcon}
          title={t('auth.email')}
          subtitle={user.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon={KeyIcon}
          title={t(`account.password.${user.hasPassword ? 'change' : 'set'}`)}
          onPress={() => navigation.navigate('Password')}
        />
      </ListCard>
    </Section>
  );
}

function ConfirmationBanner({ user }: { user: User }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast, showErrorToast } = useToast();
  const addressKind = user.pendingEmail ? 'pending' : 'current';
  const email = user.pendingEmail ?? user.email;

  const linkRequest = useMutation({
    mutationFn: () => resendConfirmation(api),
    onSuccess: () =>
      showToast({ tone: 'success', title: t('auth.linkResent') }),
    onError: showErrorToast,
  });

  return (
    <Banner
      tone="warning"
      title={t(`account.email.${addressKind}.title`)}
      message={t(`account.email.${addressKind}.message`, { email })}
      action={{
        label: t('auth.resendLink'),
        isDisabled: linkRequest.isPending,
        onPress: linkRequest.mutate,
      }}
    />
  );
}
