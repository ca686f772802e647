// The browser's stand-in for each capability of a phone.
import type { Device } from '../../../src/device/Device';
import { systemClock } from '../../../src/device/DeviceClock';
import { useSettings } from '../settingsStore';
import { DeferredMapView } from './DeferredMapView';
import { previewCamera, PreviewQrScanner } from './previewCamera';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewGradient } from './PreviewGradient';
import { previewLinks } from './previewLinks';
import { previewLocation } from './previewLocation';
import { previewNotifications } from './previewNotifications';
import { previewKeystore, previewStorage } from './previewStorage';
import { PreviewWebView } from './PreviewWebView';

export const previewDevice: Device = {
  appearance: {
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme =
        scheme === 'system' ? '' : scheme;
    },
  },
  camera: previewCamera,
  clock: systemClock,
  connectivity: {
    isOnline: () => !useSettings.getState().isOffline,
    subscribe: onChange =>
      useSettings.subscribe(({ isOffline }, previousSettings) => {
        if (isOffline !== previousSettings.isOffline) onChange(!isOffline);
      }),
  },
  keepAwake: {
    setEnabled(isEnabled) {
      document.body.dataset.keepAwake = String(isEnabled);
    },
  },
  keystore: previewKeystore,
  launchScreen: { hide: () => Promise.resolve() },
  links: previewLinks,
  locale: {
    getLanguageCodes: () =>
      navigator.languages.map(tag => new Intl.Locale(tag).language),
  },
  location: previewLocation,
  notifications: previewNotifications,
  storage: previewStorage,
  DateTimePicker: PreviewDateTimePicker,
  Gradient: PreviewGradient,
  MapView: DeferredMapView,
  QrScanner: PreviewQrScanner,
  WebView: PreviewWebView,
};
