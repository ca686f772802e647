import { useQuery } from '@tanstack/react-query';
import { PROFILE_QUERY_KEY } from '../../hooks/useSaveUser';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useUser';
import { getProfile } from '../../services/profile';
import { usePreferenceSync } from './preferences/usePreferenceSync';

/** Keeps the stored profile, theme and language in step with the account. */
export function AccountSync() {
  const { api, session } = useServices();
  usePreferenceSync();

  useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const user = await getProfile(api, signal);
      session.updateUser(user);
      return user;
    },
    enabled: useUser() !== null,
  });

  return null;
}
