import { useMutation } from '@tanstack/react-query';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, StackScreen } from '../../components';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { useSaveUser } from '../../hooks/useSaveUser';
import { useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/params';
import { confirmEmail } from '../../services/profile';
import { LinkProgress } from './LinkProgress';

type ConfirmEmailProps = StackScreenProps<'ConfirmEmail'>;

export function ConfirmEmailScreen(props: ConfirmEmailProps) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();

  function openSignIn() {
    props.navigation.navigate('SignIn', { reason: 'confirmEmail' });
  }

  return (
    <StackScreen isModal>
      {isSignedIn ? (
        <EmailConfirmation {...props} />
      ) : (
        <EmptyState
          icon={EnvelopeSimpleIcon}
          title={t('auth.confirmEmail.guestTitle')}
          message={t('auth.confirmEmail.guestMessage')}
          action={{ label: t('common.signIn'), onPress: openSignIn }}
        />
      )}
    </StackScreen>
  );
}

function EmailConfirmation({ navigation, route }: ConfirmEmailProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const saveUser = useSaveUser();
  const token = route.params?.token ?? '';
  const {
    mutate: submitToken,
    data: user,
    error,
  } = useMutation({
    mutationFn: (linkToken: string) => confirmEmail(api, linkToken),
    onSuccess: saveUser,
  });

  useEffect(() => submitToken(token), [submitToken, token]);

  if (user) {
    return (
      <EmptyState
        icon={CheckCircleIcon}
        tone="success"
        title={t('auth.confirmEmail.doneTitle')}
        message={t('auth.confirmEmail.doneMessage', { email: user.email })}
        action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <LinkProgress
      pendingTitle={t('auth.confirmEmail.pending')}
      invalidMessage={t('auth.confirmEmail.invalid')}
      invalidAction={{
        label: t('auth.confirmEmail.openProfile'),
        onPress: () => navigation.popTo('Profile'),
      }}
      error={error}
      onRetry={() => submitToken(token)}
    />
  );
}
