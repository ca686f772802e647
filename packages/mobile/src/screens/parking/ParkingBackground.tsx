import { useReminderSync } from './reminders/useReminderSync';
import { useSessionSync } from './useSessionSync';

/** Keeps the stored sessions and their reminders current, whichever tab is open. */
export function ParkingBackground() {
  useSessionSync();
  useReminderSync();
  return null;
}
