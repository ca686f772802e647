import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type {
  Notifications,
  Reminder,
} from '../../../src/device/Notifications';
import type { PermissionStatus } from '../../../src/device/types';
import { updateSettings, useSettings } from '../settingsStore';

export const useReminders = create(
  persist<{ reminders: Reminder[] }>(() => ({ reminders: [] }), {
    name: 'preview.reminders',
  })
);

const tapListeners = new Set<(url: string) => void>();

function getPermission(): Promise<PermissionStatus> {
  const isBlocked = useSettings.getState().notifications === 'blocked';
  return Promise.resolve(isBlocked ? 'blocked' : 'granted');
}

function listOtherReminders(id: string) {
  return useReminders
    .getState()
    .reminders.filter(reminder => reminder.id !== id);
}

function saveReminders(reminders: Reminder[]) {
  useReminders.setState({ reminders });
  return Promise.resolve();
}

export function tapReminder({ id, url }: Reminder): void {
  void saveReminders(listOtherReminders(id));
  tapListeners.forEach(onTap => onTap(url));
}

export const previewNotifications: Notifications = {
  getPermission,
  requestPermission: getPermission,
  canScheduleExactAlarms: () =>
    Promise.resolve(useSettings.getState().notifications !== 'inexact'),
  openExactAlarmSettings: () =>
    Promise.resolve(updateSettings({ notifications: 'allowed' })),
  scheduleReminder: reminder =>
    saveReminders([...listOtherReminders(reminder.id), reminder]),
  listReminderIds: () =>
    Promise.resolve(useReminders.getState().reminders.map(({ id }) => id)),
  cancelReminder: id => saveReminders(listOtherReminders(id)),
  cancelAllReminders: () => saveReminders([]),
  getInitialUrl: () => Promise.resolve(null),
  subscribeToTaps(onTap) {
    tapListeners.add(onTap);
    return () => tapListeners.delete(onTap);
  },
};
