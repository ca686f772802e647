import type { LocationService } from '../../src/device/LocationService';
import type { Reminder } from '../../src/device/Notifications';
import type { PhoneState, PhoneStore } from './phoneState';

type PermissionName = Extract<keyof PhoneState, `${string}Permission`>;

function createUrlEmitter() {
  const listeners = new Set<(url: string) => void>();
  return {
    emitUrl: (url: string) => listeners.forEach(listener => listener(url)),
    subscribe: (listener: (url: string) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createTestPermission(phone: PhoneStore, name: PermissionName) {
  const getPermission = () => Promise.resolve(phone.getState()[name]);
  const requestPermission = jest.fn(() => {
    if (phone.getState()[name] === 'undetermined') {
      phone.setState({ [name]: 'granted' });
    }
    return getPermission();
  });
  return { getPermission, requestPermission };
}

export function createTestLocation(phone: PhoneStore): LocationService {
  const permission = createTestPermission(phone, 'locationPermission');
  return {
    requestPermission: permission.requestPermission,
    hasPermission: async () => (await permission.getPermission()) === 'granted',
    watchPosition(onPosition, onFailure) {
      const reportPosition = ({ position }: PhoneState) =>
        position ? onPosition(position) : onFailure('no_fix');
      reportPosition(phone.getState());
      return phone.subscribe(reportPosition);
    },
  };
}

export function createTestLinks(phone: PhoneStore) {
  return {
    ...createUrlEmitter(),
    getInitialUrl: () => Promise.resolve(phone.getState().initialLinkUrl),
    openUrl: jest.fn(() => Promise.resolve()),
    openSettings: jest.fn(() => Promise.resolve()),
  };
}

export function createTestNotifications(phone: PhoneStore) {
  const reminders = new Map<string, Reminder>();
  const taps = createUrlEmitter();
  return {
    ...createTestPermission(phone, 'notificationPermission'),
    reminders,
    emitTap: taps.emitUrl,
    subscribeToTaps: taps.subscribe,
    getInitialUrl: () => Promise.resolve(phone.getState().initialReminderUrl),
    canScheduleExactAlarms: () =>
      Promise.resolve(phone.getState().canScheduleExactAlarms),
    openExactAlarmSettings: jest.fn(() => Promise.resolve()),
    scheduleReminder: (reminder: Reminder) =>
      Promise.resolve(void reminders.set(reminder.id, reminder)),
    listReminderIds: () => Promise.resolve([...reminders.keys()]),
    cancelReminder: (id: string) => Promise.resolve(void reminders.delete(id)),
    cancelAllReminders: () => Promise.resolve(reminders.clear()),
  };
}
