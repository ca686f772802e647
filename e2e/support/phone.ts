// Controls the simulated phone of the browser preview.
import type { Page } from '@playwright/test';
import type { PreviewSettings } from '../../packages/mobile/dev/preview/settings';
import { createSessionEntries, SETTINGS_STORAGE_KEY } from './appModules';
import type { Rider } from './riders';

type Settings = Partial<PreviewSettings>;

interface LaunchOptions extends Settings {
  /** Omit to start as a guest. */
  rider?: Rider;
  /** The `drumo://` URL that launches the app. */
  link?: string;
}

export type Phone = ReturnType<typeof createPhone>;

export function createPhone(page: Page, initialSettings: Settings) {
  const settings = { ...initialSettings };

  /** Changes connectivity, location, camera or notifications while the app runs. */
  async function updateSettings(changes: Settings) {
    const value = JSON.stringify(Object.assign(settings, changes));
    await page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(key, value);
        dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: SETTINGS_STORAGE_KEY, value }
    );
  }

  /** Stops the app without warning. Its storage and keystore remain. */
  async function killApp() {
    await page.route(
      '/stopped',
      route => route.fulfill({ contentType: 'text/html', body: '' }),
      { times: 1 }
    );
    await page.goto('/stopped');
  }

  /** Cold-starts the app with the data that it stored. */
  async function restartApp(link?: string) {
    await page.goto(link ? `/?link=${encodeURIComponent(link)}` : '/');
  }

  /** Starts a fresh install. */
  async function launchApp({ rider, link, ...changes }: LaunchOptions = {}) {
    await killApp();
    await page.evaluate(
      entries => {
        localStorage.clear();
        Object.assign(localStorage, entries);
      },
      rider ? createSessionEntries(rider.session) : {}
    );
    await updateSettings(changes);
    await restartApp(link);
  }

  /** Opens a `drumo://` URL in the running app. */
  async function openLink(link: string) {
    await page.evaluate(url => postMessage(url), link);
  }

  return { launchApp, killApp, restartApp, openLink, updateSettings };
}
