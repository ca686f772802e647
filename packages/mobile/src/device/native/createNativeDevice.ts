import type { Device } from '../Device';
import { systemClock } from '../DeviceClock';
import { appearance } from './appearance';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { keepAwake } from './keepAwake';
import { keystore } from './keystore';
import { launchScreen } from './launchScreen';
import { links } from './links';
import { locale } from './locale';
import { createLocationService } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeGradient } from './NativeGradient';
import { NativeMapView } from './NativeMapView';
import { NativeQrScanner } from './NativeQrScanner';
import { NativeWebView } from './NativeWebView';
import { createNotifications } from './notifications';
import { createStorage } from './storage';

export function createNativeDevice(): Device {
  return {
    appearance,
    camera,
    clock: systemClock,
    connectivity: createConnectivity(),
    keepAwake,
    keystore,
    launchScreen,
    links,
    locale,
    location: createLocationService(),
    notifications: createNotifications(),
    storage: createStorage(),
    DateTimePicker: NativeDateTimePicker,
    Gradient: NativeGradient,
    MapView: NativeMapView,
    QrScanner: NativeQrScanner,
    WebView: NativeWebView,
  };
}
