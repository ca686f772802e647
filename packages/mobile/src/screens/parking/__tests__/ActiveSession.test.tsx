import { screen } from '@testing-library/react-native';
import { createId, createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import {
  createParkingSession,
  serveParkingForm,
  serveParkingSessions,
} from '../../../../test/parkingFixtures';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';
import { MINUTE_MS } from '../../../helpers/time';
import type { ParkingSession } from '../../../services/generated';

const api = setUpMockApi();
beforeEach(() => serveParkingForm(api));

const PER_MINUTE_SESSION = createParkingSession({
  billingMode: 'per_minute',
  ratePer15MinMinor: 150,
  amountMinor: 450,
});
const STOP_ROUTE =
  `POST /parking/sessions/${PER_MINUTE_SESSION.id}/stop` as const;

async function renderSessions(...sessions: ParkingSession[]) {
  serveParkingSessions(api, ...sessions);
  const app = await renderApp(api, { user: createUser(), tab: 'Parking' });
  await screen.findByRole('timer');
  return app;
}

it('counts down from the device after an offline restart', async () => {
  const app = await renderSessions(createParkingSession());
  await app.updatePhone({ isOnline: false });
  await app.advanceTime(2 * MINUTE_MS);
  await screen.unmountAsync();

  await renderApp(api, { device: app.device, tab: 'Parking' });

  expect(screen.getByRole('timer')).toHaveTextContent('30:00');
});

it.each(['Extend', 'Stop'])('disables %s offline', async label => {
  const app = await renderSessions(PER_MINUTE_SESSION);

  await app.updatePhone({ isOnline: false });

  expect(screen.getByLabelText(label)).toBeDisabled();
});

it('says that the session ended when its time runs out', async () => {
  const app = await renderSessions(createParkingSession());

  await app.advanceTime(32 * MINUTE_MS);
  await screen.findByText('Centrul istoric');

  expect(
    screen.getByText('Parking for BV 12 ABC ended at 10:13.')
  ).toBeOnTheScreen();
});

it('offers no Stop in a prepaid zone', async () => {
  await renderSessions(createParkingSession());

  expect(screen.queryByLabelText('Stop')).toBeNull();
});

it('shows the refund before it stops', async () => {
  await renderSessions(PER_MINUTE_SESSION);

  await pressButton('Stop');

  expect(await screen.findByText('3.20 RON')).toBeOnTheScreen();
  expect(api.listRequests(STOP_ROUTE)).toEqual([]);
});

it("announces the server's refund after a stop", async () => {
  await renderSessions(PER_MINUTE_SESSION);
  api.setResponse(STOP_ROUTE, {
    ...PER_MINUTE_SESSION,
    status: 'ended',
    amountMinor: 140,
  });
  serveParkingSessions(api);

  await pressButton('Stop');
  await pressButton('Stop parking');

  expect(
    await screen.findByText('3.10 RON is on its way back to your card.')
  ).toBeOnTheScreen();
});

it('keeps the session when a stop fails', async () => {
  const app = await renderSessions(PER_MINUTE_SESSION);
  api.setHandler(STOP_ROUTE, () => 'disconnect');

  await pressButton('Stop');
  await pressButton('Stop parking');
  await screen.findByText("Can't reach Drumo");

  expect(app.stores.parking.getState().sessions).toEqual([PER_MINUTE_SESSION]);
});

it.each([
  ['zone_maximum', 'Maximum time reached'],
  ['paid_hours', 'No need to extend'],
] as const)('explains that %s prevents an extension', async (reason, title) => {
  await renderSessions(
    createParkingSession({ extensionLimit: { minutes: 0, reason } })
  );

  await pressButton('Extend');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it('opens the session whose reminder launched the app', async () => {
  const secondSession = createParkingSession({
    id: createId(72),
    plate: 'B101XYZ',
    endAt: '2027-01-11T07:50:00.000Z',
  });
  serveParkingSessions(api, createParkingSession(), secondSession);

  await renderApp(api, {
    user: createUser(),
    tab: 'Tickets',
    phone: {
      initialReminderUrl: `drumo://parking?sessionId=${secondSession.id}`,
    },
  });

  expect(await screen.findByRole('timer')).toHaveTextContent('09:00');
});
