import { useAppStore } from './useAppStore';

/** Returns the signed-in user, or null for a guest. It works offline. */
export function useUser() {
  return useAppStore('session', state => state.user);
}
