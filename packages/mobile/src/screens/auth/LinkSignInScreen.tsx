import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, StackScreen } from '../../components';
import { useUser } from '../../hooks/useUser';
import type { StackScreenProps } from '../../navigation/params';
import { LinkProgress } from './LinkProgress';
import { useLinkSignIn } from './useLinkSignIn';

export function LinkSignInScreen({
  navigation,
  route,
}: StackScreenProps<'LinkSignIn'>) {
  const { t } = useTranslation();
  const user = useUser();
  const { mutate: signInWithLink, error } = useLinkSignIn();
  const token = route.params?.token ?? '';
  // Someone else's link must not replace a signed-in rider's account unasked.
  const [isApproved, setIsApproved] = useState(user === null);

  useEffect(() => {
    if (isApproved) signInWithLink(token);
  }, [isApproved, signInWithLink, token]);

  if (user && !isApproved) {
    return (
      <StackScreen isModal>
        <EmptyState
          icon={UserIcon}
          title={t('auth.linkSignIn.alreadySignedIn')}
          message={t('auth.linkSignIn.switchWarning', { email: user.email })}
          action={{
            label: t('auth.linkSignIn.useLink'),
            onPress: () => setIsApproved(true),
          }}
        />
      </StackScreen>
    );
  }

  const closeAction = {
    label: t('common.done'),
    onPress: () => navigation.goBack(),
  };
  const newLinkAction = {
    label: t('auth.getNewLink'),
    onPress: () => navigation.popTo('LinkRequest', undefined, { merge: true }),
  };

  return (
    <StackScreen isModal>
      <LinkProgress
        pendingTitle={t('auth.linkSignIn.pending')}
        invalidMessage={t('errors.invalid_link.message')}
        invalidAction={user ? closeAction : newLinkAction}
        error={error}
        onRetry={() => signInWithLink(token)}
      />
    </StackScreen>
  );
}
