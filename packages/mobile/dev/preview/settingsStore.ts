// The workbench and its phone frame share the settings through localStorage.
import { create } from 'zustand';
import { OFFLINE_COOKIE } from './apiProxy.mts';
import {
  DEFAULT_SETTINGS,
  SETTINGS_STORAGE_KEY,
  type PreviewSettings,
} from './settings';

export const useSettings = create<PreviewSettings>(() => DEFAULT_SETTINGS);

function loadSettings() {
  const storedSettings = JSON.parse(
    localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'
  ) as Partial<PreviewSettings>;
  const settings = { ...DEFAULT_SETTINGS, ...storedSettings };
  document.cookie = `${OFFLINE_COOKIE}=${settings.isOffline}; path=/`;
  useSettings.setState(settings);
}

export function updateSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(
    SETTINGS_STORAGE_KEY,
    JSON.stringify({ ...useSettings.getState(), ...changes })
  );
  loadSettings();
}

loadSettings();
window.addEventListener('storage', event => {
  if (event.key === SETTINGS_STORAGE_KEY) loadSettings();
});
