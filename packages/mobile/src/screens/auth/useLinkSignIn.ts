import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { verifySignInLink } from '../../services/auth';

/** Signs in with a link's token, then offers a new password or leaves the screen. */
export function useLinkSignIn() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, clock, session, stores } = useServices();
  const { showToast } = useToast();

  async function signInWithLink(token: string) {
    const { isPasswordForgotten } = stores.session.getState();
    const { credentialsReset, ...grant } = await verifySignInLink(api, token);
    await session.startSession(grant, clock.getNowMs());

    // The pending-deletion screen has replaced this one.
    if (grant.user.deletionRequestedAt) return;

    if (credentialsReset || isPasswordForgotten) {
      const offer = credentialsReset ? 'reset' : 'forgotten';
      navigation.dispatch(StackActions.replace('Password', { offer }));
      return;
    }
    showToast({
      tone: 'success',
      title: t('auth.linkSignIn.signedIn'),
      message: grant.user.email,
    });
    navigation.goBack();
  }

  return useMutation({ mutationFn: signInWithLink });
}
