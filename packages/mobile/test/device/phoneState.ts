import { createStore } from 'zustand/vanilla';
import type { Position } from '../../src/device/LocationService';
import type { PermissionStatus } from '../../src/device/types';
import { NOW } from '../fixtures';

/** The conditions of the test phone. A test sets them at launch or later. */
export interface PhoneState {
  isOnline: boolean;
  /** The clocks stand still until a test changes them. */
  wallTimeMs: number;
  monotonicTimeMs: number;
  /** Null means that there is no fix. */
  position: Position | null;
  /** A request grants an `undetermined` permission and leaves the others as they are. */
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  canScheduleExactAlarms: boolean;
  isKeystoreLocked: boolean;
  languageCodes: string[];
  initialLinkUrl: string | null;
  initialReminderUrl: string | null;
}

export function createPhoneState(overrides?: Partial<PhoneState>) {
  return createStore<PhoneState>(() => ({
    isOnline: true,
    wallTimeMs: Date.parse(NOW),
    monotonicTimeMs: 0,
    position: { lat: 45.6427, lon: 25.5887, accuracyMetres: 10 },
    locationPermission: 'granted',
    cameraPermission: 'undetermined',
    notificationPermission: 'undetermined',
    canScheduleExactAlarms: true,
    isKeystoreLocked: false,
    languageCodes: ['en'],
    initialLinkUrl: null,
    initialReminderUrl: null,
    ...overrides,
  }));
}

export type PhoneStore = ReturnType<typeof createPhoneState>;
