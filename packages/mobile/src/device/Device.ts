// Everything that only a phone has. An entry point passes one to <App>.
import type { ComponentType } from 'react';
import type { Camera, QrScannerProps } from './Camera';
import type { Connectivity } from './Connectivity';
import type { DateTimePickerProps } from './DateTimePicker';
import type { DeviceClock } from './DeviceClock';
import type { GradientProps } from './Gradient';
import type { KeepAwake } from './KeepAwake';
import type { Keystore } from './Keystore';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LaunchScreen } from './LaunchScreen';
import type { Links } from './Links';
import type { Locale } from './Locale';
import type { LocationService } from './LocationService';
import type { MapViewProps } from './MapView';
import type { Notifications } from './Notifications';
import type { SystemAppearance } from './SystemAppearance';
import type { WebViewProps } from './WebView';

export interface Device {
  appearance: SystemAppearance;
  camera: Camera;
  clock: DeviceClock;
  connectivity: Connectivity;
  keepAwake: KeepAwake;
  keystore: Keystore;
  launchScreen: LaunchScreen;
  links: Links;
  locale: Locale;
  location: LocationService;
  notifications: Notifications;
  storage: KeyValueStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Gradient: ComponentType<GradientProps>;
  MapView: ComponentType<MapViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
  WebView: ComponentType<WebViewProps>;
}
