import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { revokeSession } from '../../services/auth';

/** Signing out always succeeds on the phone, even when the server cannot be told. */
export function useSignOut() {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const { showToast } = useToast();

  return async function signOut() {
    const tokens = await session.getTokens().catch(() => null);
    await session.endSession();
    showToast({ tone: 'success', title: t('account.signOut.done') });
    if (tokens) revokeSession(api, tokens.refreshToken).catch(() => undefined);
  };
}
