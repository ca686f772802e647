import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/KeyValueStorage';
import type { Locale } from '../device/Locale';
import type { Language, User } from '../services/generated';
import { createPersistedStore } from './createPersistedStore';

export type Preferences = Pick<User, 'theme' | 'language'>;

interface PreferencesState extends Preferences {
  /** Choices made on this phone that the account does not have yet. */
  unsyncedChanges: Partial<Preferences> | null;
}

function getDefaultLanguage(locale: Locale): Language {
  const languageCodes = locale.getLanguageCodes();
  return languageCodes.find(code => code === 'ro' || code === 'en') ?? 'en';
}

export function createPreferencesStore(
  storage: KeyValueStorage,
  locale: Locale
) {
  return createPersistedStore<PreferencesState>(storage, {
    key: 'preferences',
    version: 1,
    initialState: {
      theme: 'system',
      language: getDefaultLanguage(locale),
      unsyncedChanges: null,
    },
  });
}

export function changePreferences(
  store: StoreApi<PreferencesState>,
  changes: Partial<Preferences>
): void {
  store.setState(({ unsyncedChanges }) => ({
    ...changes,
    unsyncedChanges: { ...unsyncedChanges, ...changes },
  }));
}
