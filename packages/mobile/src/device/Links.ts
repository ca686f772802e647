import type { Unsubscribe } from './types';

export interface Links {
  /** Returns the `drumo://` URL that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports each `drumo://` URL opened while the app is running. */
  subscribe: (onUrl: (url: string) => void) => Unsubscribe;
  /** Opens `url` outside the app. Rejects when no app handles it. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}
