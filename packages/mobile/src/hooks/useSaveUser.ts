import type { User } from '../services/generated';
import { useServices } from './useServices';

export const PROFILE_QUERY_KEY = ['profile'];

/** Returns a function that stores the user from a mutation's response. */
export function useSaveUser() {
  const { queryClient, session } = useServices();

  return function saveUser(user: User) {
    // A profile request still in flight would bring back the earlier values.
    void queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
    session.updateUser(user);
  };
}
