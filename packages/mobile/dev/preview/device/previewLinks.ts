import type { Links } from '../../../src/device/Links';
import { updateSettings } from '../settingsStore';

const initialUrl = new URLSearchParams(location.search).get('link');

/**
 * `?link=` launches the app with a `drumo://` URL. Posting such a URL to the
 * window opens it in the running app.
 */
export const previewLinks: Links = {
  getInitialUrl() {
    // A reload is a plain launch, which must not use a sign-in link again.
    history.replaceState(null, '', '/');
    return Promise.resolve(initialUrl);
  },
  subscribe(onUrl) {
    function handleMessage({ origin, data }: MessageEvent<unknown>) {
      const isAppLink = typeof data === 'string' && data.startsWith('drumo://');
      if (isAppLink && origin === location.origin) onUrl(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  },
  openUrl(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
  openSettings() {
    if (confirm('System settings: allow location, camera and notifications?')) {
      updateSettings({
        location: 'allowed',
        camera: 'allowed',
        notifications: 'allowed',
      });
      // The app checks its permissions when it returns to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    }
    return Promise.resolve();
  },
};
