import type { KeyValueStorage } from '../device/KeyValueStorage';
import type { ParkingSession } from '../services/generated';
import { createPersistedStore } from './createPersistedStore';

export type ReminderStatus = 'scheduled' | 'inexact' | 'denied' | 'failed';

interface ParkingState {
  /** Pending, active and recently ended sessions, for use offline. */
  sessions: ParkingSession[];
  lastVehicleId: string | null;
  hasRequestedNotifications: boolean;
  /** The result of the last attempt to schedule the reminders. */
  reminderStatus: ReminderStatus;
}

export function createParkingStore(storage: KeyValueStorage) {
  return createPersistedStore<ParkingState>(storage, {
    key: 'parking',
    version: 1,
    initialState: {
      sessions: [],
      lastVehicleId: null,
      hasRequestedNotifications: false,
      reminderStatus: 'denied',
    },
  });
}
