import { View } from 'react-native';
import type { Device } from '../../src/device/Device';
import { createPhoneState, type PhoneState } from './phoneState';
import {
  createTestLinks,
  createTestLocation,
  createTestNotifications,
  createTestPermission,
} from './testCapabilities';
import { TestMapView } from './TestMapView';
import { createTestKeystore, createTestStorage } from './testStorage';

/** A test reads the view's props, and calls its handlers with `fireEvent`. */
function createTestView(testID: string) {
  return function TestView(props: object) {
    return <View testID={testID} {...props} />;
  };
}

export function createTestDevice(overrides?: Partial<PhoneState>) {
  const phone = createPhoneState(overrides);
  const storedItems = new Map<string, string>();
  const secrets = new Map<string, string>();

  const device = {
    appearance: { setColorScheme: jest.fn() },
    camera: createTestPermission(phone, 'cameraPermission'),
    clock: {
      getWallTimeMs: () => phone.getState().wallTimeMs,
      getMonotonicTimeMs: () => phone.getState().monotonicTimeMs,
    },
    connectivity: {
      isOnline: () => phone.getState().isOnline,
      subscribe: onChange => phone.subscribe(state => onChange(state.isOnline)),
    },
    keepAwake: { setEnabled: jest.fn() },
    keystore: createTestKeystore(secrets, phone),
    launchScreen: { hide: jest.fn(() => Promise.resolve()) },
    links: createTestLinks(phone),
    locale: { getLanguageCodes: () => phone.getState().languageCodes },
    location: createTestLocation(phone),
    notifications: createTestNotifications(phone),
    storage: createTestStorage(storedItems),
    DateTimePicker: createTestView('date-time-picker'),
    Gradient: createTestView('gradient'),
    MapView: TestMapView,
    QrScanner: createTestView('qr-scanner'),
    WebView: createTestView('web-view'),
  } satisfies Device;

  return { ...device, phone, storedItems, secrets };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
