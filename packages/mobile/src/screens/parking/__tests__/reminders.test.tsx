import { act, screen, waitFor } from '@testing-library/react-native';
import type { PhoneState } from '../../../../test/device/phoneState';
import { createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import {
  createParkingSession,
  serveParkingForm,
  serveParkingSessions,
} from '../../../../test/parkingFixtures';
import { renderApp } from '../../../../test/renderApp';
import { setAppState } from '../../../../test/setAppState';
import { pressButton } from '../../../../test/userActions';
import type { ParkingSession } from '../../../services/generated';

const api = setUpMockApi();
beforeEach(() => serveParkingForm(api));

type App = Awaited<ReturnType<typeof renderApp>>;

async function renderSession(phone?: Partial<PhoneState>) {
  serveParkingSessions(api, createParkingSession());
  return renderApp(api, { user: createUser(), tab: 'Parking', phone });
}

async function renderScheduledReminder(phone?: Partial<PhoneState>) {
  const app = await renderSession(phone);
  await screen.findByText('Reminder at 10:03');
  return app;
}

function listReminderTimes({ device }: App) {
  return [...device.notifications.reminders.values()].map(({ fireAtMs }) =>
    new Date(fireAtMs).toISOString()
  );
}

function replaceSessions(app: App, ...sessions: ParkingSession[]) {
  serveParkingSessions(api, ...sessions);
  return act(() => app.queryClient.invalidateQueries());
}

it('schedules a reminder 10 minutes before the end that opens the session', async () => {
  const app = await renderScheduledReminder();

  expect([...app.device.notifications.reminders.values()]).toMatchObject([
    {
      fireAtMs: Date.parse('2027-01-11T08:03:00Z'),
      body: 'BV 12 ABC is paid in zone A1 until 10:13.',
      url: `drumo://parking?sessionId=${createParkingSession().id}`,
    },
  ]);
});

it('compensates for a phone clock that is an hour slow', async () => {
  const app = await renderScheduledReminder({
    wallTimeMs: Date.parse('2027-01-11T06:41:00Z'),
  });

  expect(listReminderTimes(app)).toEqual(['2027-01-11T07:03:00.000Z']);
});

it('moves the reminder on an extension', async () => {
  const app = await renderScheduledReminder();

  await replaceSessions(
    app,
    createParkingSession({ endAt: '2027-01-11T08:43:00.000Z' })
  );

  await waitFor(() =>
    expect(listReminderTimes(app)).toEqual(['2027-01-11T08:33:00.000Z'])
  );
});

it('moves the reminder for an extension that is confirmed in the background', async () => {
  const app = await renderScheduledReminder();
  setAppState('background');

  await replaceSessions(
    app,
    createParkingSession({ endAt: '2027-01-11T08:43:00.000Z' })
  );

  await waitFor(() =>
    expect(listReminderTimes(app)).toEqual(['2027-01-11T08:33:00.000Z'])
  );
});

it('moves the reminder although the refetch after an extension fails', async () => {
  const app = await renderScheduledReminder();
  api.setHandler('GET /parking/sessions', () => 'disconnect');
  await act(() => app.queryClient.invalidateQueries());

  serveParkingSessions(
    api,
    createParkingSession({ endAt: '2027-01-11T08:43:00.000Z' })
  );

  await waitFor(() =>
    expect(listReminderTimes(app)).toEqual(['2027-01-11T08:33:00.000Z'])
  );
});

it('removes the reminder of a stopped session', async () => {
  const app = await renderScheduledReminder();

  await replaceSessions(app);

  await waitFor(() => expect(listReminderTimes(app)).toEqual([]));
});

it('removes the reminder on sign-out', async () => {
  const app = await renderScheduledReminder();

  await act(() => app.session.endSession());

  expect(listReminderTimes(app)).toEqual([]);
});

it('restores a lost reminder at an offline launch', async () => {
  const app = await renderScheduledReminder();
  await app.updatePhone({ isOnline: false });
  await screen.unmountAsync();
  app.device.notifications.reminders.clear();

  await renderApp(api, { device: app.device, tab: 'Tickets' });

  await waitFor(() =>
    expect(listReminderTimes(app)).toEqual(['2027-01-11T08:03:00.000Z'])
  );
});

it('does not ask for the permission before the first session', async () => {
  const app = await renderApp(api, { user: createUser(), tab: 'Parking' });
  await screen.findByText('Centrul istoric');

  expect(app.device.phone.getState().notificationPermission).toBe(
    'undetermined'
  );
});

it('links to the settings when notifications are blocked', async () => {
  const app = await renderSession({ notificationPermission: 'blocked' });

  await pressButton(/No reminder/);

  expect(app.device.links.openSettings).toHaveBeenCalledTimes(1);
});

it('schedules the reminder on return from the settings', async () => {
  const app = await renderSession({ notificationPermission: 'blocked' });
  await screen.findByText(/No reminder/);
  await app.updatePhone({ notificationPermission: 'granted' });

  setAppState('active');

  expect(await screen.findByText('Reminder at 10:03')).toBeOnTheScreen();
});

it('links to the exact-alarm setting when the reminder may be late', async () => {
  const app = await renderSession({ canScheduleExactAlarms: false });

  await pressButton(/Reminder may be late/);

  expect(app.device.notifications.openExactAlarmSettings).toHaveBeenCalledTimes(
    1
  );
});

it('says so when the phone cannot schedule the reminder', async () => {
  const app = await renderScheduledReminder();
  app.device.notifications.scheduleReminder = () =>
    Promise.reject(new Error('Scheduling failed'));

  await replaceSessions(app, createParkingSession());

  expect(await screen.findByText(/Set an alarm for 10:03/)).toBeOnTheScreen();
});
