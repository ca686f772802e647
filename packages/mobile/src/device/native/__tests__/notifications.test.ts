import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { createNotifications } from '../notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getDisplayedNotifications: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
}));

const library = notifee as unknown as Record<keyof typeof notifee, jest.Mock>;
const SESSION_URL = 'drumo://parking?sessionId=1';
const NOTIFICATION = { data: { url: SESSION_URL } };
const REMINDER = {
  id: 'parking:1',
  title: 'Parking ends in 10 minutes',
  body: 'BV 12 ABC',
  fireAtMs: 1_800_000_000_000,
  url: SESSION_URL,
  channelName: 'Reminders',
};

function setSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  library.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });
}

function getLastTrigger() {
  return library.createTriggerNotification.mock.lastCall[1];
}

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
])('reports status %i as %s', async (authorizationStatus, expected) => {
  setSettings({ authorizationStatus });

  expect(await createNotifications().getPermission()).toBe(expected);
});

it('reports a disabled Android channel as blocked', async () => {
  setSettings({});
  library.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await createNotifications().getPermission()).toBe('blocked');
});

it('schedules an exact alarm that fires while the phone is idle', async () => {
  setSettings({});

  await createNotifications().scheduleReminder(REMINDER);

  expect(getLastTrigger()).toMatchObject({
    timestamp: 1_800_000_000_000,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

it('schedules an inexact reminder without the alarm permission', async () => {
  setSettings({ alarm: AndroidNotificationSetting.DISABLED });

  await createNotifications().scheduleReminder(REMINDER);

  expect(getLastTrigger().alarmManager).toBeUndefined();
});

it('lists scheduled and displayed reminders', async () => {
  library.getTriggerNotificationIds.mockResolvedValue(['parking:1']);
  library.getDisplayedNotifications.mockResolvedValue([{ id: 'parking:2' }]);

  expect(await createNotifications().listReminderIds()).toEqual([
    'parking:1',
    'parking:2',
  ]);
});

it('returns the URL of the reminder that launched the app', async () => {
  library.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });

  expect(await createNotifications().getInitialUrl()).toBe(SESSION_URL);
});

it('returns no URL after an ordinary launch', async () => {
  library.getInitialNotification.mockResolvedValue(null);

  expect(await createNotifications().getInitialUrl()).toBeNull();
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  '%s',
  method => {
    function collectTaps(type: EventType) {
      const urls: string[] = [];
      createNotifications().subscribeToTaps(url => urls.push(url));
      const [handleEvent] = library[method].mock.lastCall;
      handleEvent({ type, detail: { notification: NOTIFICATION } });
      return urls;
    }

    it('reports a tap', () => {
      expect(collectTaps(EventType.PRESS)).toEqual([SESSION_URL]);
    });

    it('ignores a delivery', () => {
      expect(collectTaps(EventType.DELIVERED)).toEqual([]);
    });
  }
);
