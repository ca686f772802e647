import { useMutation } from '@tanstack/react-query';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useTranslation } from 'react-i18next';
import { EmptyState, StackScreen, TextButton } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { StackScreenProps } from '../../navigation/params';
import { requestSignInLink } from '../../services/auth';

export function LinkSentScreen({
  navigation,
  route,
}: StackScreenProps<'LinkSent'>) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast, showErrorToast } = useToast();
  const { email } = route.params;

  const linkRequest = useMutation({
    mutationFn: () => requestSignInLink(api, email),
    onSuccess: () =>
      showToast({ tone: 'success', title: t('auth.linkResent') }),
    onError: showErrorToast,
  });

  return (
    <StackScreen>
      <EmptyState
        icon={EnvelopeSimpleIcon}
        title={t('auth.linkSent.title')}
        message={t('auth.linkSent.message', { email })}
        action={{
          label: t('auth.resendLink'),
          variant: 'soft',
          isLoading: linkRequest.isPending,
          onPress: linkRequest.mutate,
        }}
      >
        <TextButton
          align="center"
          label={t('auth.linkSent.changeAddress')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </StackScreen>
  );
}
