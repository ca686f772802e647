import type { PermissionStatus, Unsubscribe } from './types';

export interface Reminder {
  /** Scheduling an existing `id` replaces that reminder. */
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds on the phone's own clock. */
  fireAtMs: number;
  /** The deep link that a tap opens. */
  url: string;
  /** The Android channel's name in the system settings. */
  channelName: string;
}

export interface Notifications {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** False when Android may deliver a reminder late. Always true on iOS. */
  canScheduleExactAlarms: () => Promise<boolean>;
  openExactAlarmSettings: () => Promise<void>;
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  listReminderIds: () => Promise<string[]>;
  /** Removes the reminder, whether it is scheduled or already displayed. */
  cancelReminder: (id: string) => Promise<void>;
  cancelAllReminders: () => Promise<void>;
  /** Returns the `url` of the reminder whose tap launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports the `url` of each reminder tapped while the app is running. */
  subscribeToTaps: (onTap: (url: string) => void) => Unsubscribe;
}
