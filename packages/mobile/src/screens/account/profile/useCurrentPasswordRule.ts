import { z } from 'zod';
import { MINUTE_MS } from '../../../helpers/time';
import { useAppStore } from '../../../hooks/useAppStore';
import { useClockValue } from '../../../hooks/useClockValue';
import { useUser } from '../../../hooks/useUser';
import { currentPasswordSchema } from '../../../services/fieldSchemas';

/** For this long after a link sign-in, the server asks for no current password. */
const LINK_PRIVILEGE_MS = 30 * MINUTE_MS;

const omittedFieldSchema = z.string().transform(() => undefined);

/** Says whether a change of credentials needs the current password. */
export function useCurrentPasswordRule() {
  const hasPassword = useUser()?.hasPassword ?? false;
  const linkSignInAtMs = useAppStore('session', state => state.linkSignInAtMs);
  const isRecentLinkSession = useClockValue(
    nowMs =>
      linkSignInAtMs !== null && nowMs - linkSignInAtMs < LINK_PRIVILEGE_MS
  );
  const isRequired = hasPassword && !isRecentLinkSession;

  return {
    isRequired,
    schema: isRequired ? currentPasswordSchema : omittedFieldSchema,
  };
}
