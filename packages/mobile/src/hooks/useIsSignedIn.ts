import { useAppStore } from './useAppStore';

/** False for a guest, and for an account whose deletion is pending. */
export function useIsSignedIn(): boolean {
  return useAppStore(
    'session',
    ({ user }) => user !== null && user.deletionRequestedAt === null
  );
}
