import { useCurrentTime } from '../useCurrentTime';
import { tapReminder, useReminders } from './previewNotifications';

/** Shows a due reminder as the system's notification banner. */
export function ReminderBanner() {
  const timeMs = useCurrentTime();
  const { reminders } = useReminders();
  const reminder = reminders.find(({ fireAtMs }) => fireAtMs <= timeMs);
  if (!reminder) return null;

  return (
    <button className="reminder-banner" onClick={() => tapReminder(reminder)}>
      <strong>{reminder.title}</strong>
      {reminder.body}
    </button>
  );
}
