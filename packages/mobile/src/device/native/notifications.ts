import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import type { Notifications, Reminder } from '../Notifications';
import type { PermissionStatus } from '../types';

const CHANNEL_ID = 'reminders';

async function readPermission({
  authorizationStatus,
}: NotificationSettings): Promise<PermissionStatus> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  // Android also reports DENIED before it has asked.
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'blocked' : 'granted';
}

async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: reminder.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Without `alarmManager` Android uses WorkManager: no permission, but inexact.
  const alarmManager = (await canScheduleExactAlarms())
    ? { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE }
    : undefined;
  await notifee.createTriggerNotification(
    {
      id: reminder.id,
      title: reminder.title,
      body: reminder.body,
      data: { url: reminder.url },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: reminder.fireAtMs, alarmManager }
  );
}

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

export function createNotifications(): Notifications {
  const tapListeners = new Set<(url: string) => void>();

  function handleEvent({ type, detail }: Event) {
    const url = getUrl(detail.notification);
    if (type === EventType.PRESS && url) {
      tapListeners.forEach(onTap => onTap(url));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  // On Android, a tap that brings the running app forward is a background event.
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    getPermission: () => notifee.getNotificationSettings().then(readPermission),
    requestPermission: () => notifee.requestPermission().then(readPermission),
    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    scheduleReminder,
    async listReminderIds() {
      const scheduledIds = await notifee.getTriggerNotificationIds();
      const displayed = await notifee.getDisplayedNotifications();
      return [...scheduledIds, ...displayed.flatMap(({ id }) => id ?? [])];
    },
    cancelReminder: id => notifee.cancelNotification(id),
    cancelAllReminders: () => notifee.cancelAllNotifications(),
    async getInitialUrl() {
      return getUrl((await notifee.getInitialNotification())?.notification);
    },
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
  };
}
