import type { Notifications, Reminder } from '../../../device/Notifications';
import type { ReminderStatus } from '../../../stores/parkingStore';

interface SyncRequest {
  /** One for each running session, including those whose time has passed. */
  reminders: Reminder[];
  wallTimeMs: number;
  /** Aborts when a newer request replaces this one. */
  signal: AbortSignal;
}

/** Makes the phone's reminders equal to `reminders`. Parking is their only source. */
export async function syncReminders(
  notifications: Notifications,
  { reminders, wallTimeMs, signal }: SyncRequest
): Promise<ReminderStatus> {
  const permission = await notifications.getPermission();
  // A due reminder stays: it is on display, or Android is about to deliver it.
  const dueIds = reminders
    .filter(reminder => reminder.fireAtMs <= wallTimeMs)
    .map(reminder => reminder.id);

  for (const id of await notifications.listReminderIds()) {
    if (signal.aborted || dueIds.includes(id)) continue;
    await notifications.cancelReminder(id);
  }
  if (permission !== 'granted') return 'denied';

  for (const reminder of reminders) {
    if (signal.aborted || dueIds.includes(reminder.id)) continue;
    await notifications.scheduleReminder(reminder);
  }
  return (await notifications.canScheduleExactAlarms())
    ? 'scheduled'
    : 'inexact';
}
