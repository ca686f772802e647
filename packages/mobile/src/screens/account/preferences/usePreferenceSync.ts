import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppStore } from '../../../hooks/useAppStore';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useSaveUser } from '../../../hooks/useSaveUser';
import { useServices } from '../../../hooks/useServices';
import { useUser } from '../../../hooks/useUser';
import { updateProfile } from '../../../services/profile';
import type { Preferences } from '../../../stores/preferencesStore';

/** A choice made on this phone wins until the account has it; then the account wins. */
export function usePreferenceSync(): void {
  const { api, stores } = useServices();
  const { preferences } = stores;
  const user = useUser();
  const saveUser = useSaveUser();
  const unsyncedChanges = useAppStore(
    'preferences',
    state => state.unsyncedChanges
  );
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canUpload = isSignedIn && isOnline && isForeground;

  const { mutate: uploadChanges } = useMutation({
    // Mutations of one scope run in order, so the last choice arrives last.
    scope: { id: 'preferences' },
    mutationFn: (changes: Partial<Preferences>) => updateProfile(api, changes),
    onSuccess: (updatedUser, changes) => {
      saveUser(updatedUser);
      if (preferences.getState().unsyncedChanges === changes) {
        preferences.setState({ unsyncedChanges: null });
      }
    },
  });

  useEffect(() => {
    if (canUpload && unsyncedChanges) uploadChanges(unsyncedChanges);
  }, [canUpload, unsyncedChanges, uploadChanges]);

  useEffect(() => {
    if (!user) return;
    const { theme, language } = user;
    preferences.setState(state => ({
      theme,
      language,
      ...state.unsyncedChanges,
    }));
  }, [preferences, user]);
}
