import { fireEventAsync, screen } from '@testing-library/react-native';
import { createUser, NOW } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import {
  createSubscription,
  createTicket,
  serveTickets,
} from '../../../../test/ticketFixtures';
import { pressButton } from '../../../../test/userActions';
import { DAY_MS, MINUTE_MS } from '../../../helpers/time';

const api = setUpMockApi();

function renderOffline(storedState: object = { tickets: [createTicket()] }) {
  return renderApp(api, {
    user: createUser(),
    tab: 'Tickets',
    phone: { isOnline: false },
    seedStores: stores => stores.tickets.setState(storedState),
  });
}

it('shows a fetched ticket in the first render of an offline start', async () => {
  serveTickets(api, { active: [createTicket()] });
  const app = await renderApp(api, { user: createUser(), tab: 'Tickets' });
  await screen.findByTestId('qr-code');
  await app.updatePhone({ isOnline: false });
  await screen.unmountAsync();

  await renderApp(api, { device: app.device, tab: 'Tickets' });

  expect(screen.getByTestId('qr-code')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('60:00');
});

it('moves a ticket to History when it expires offline', async () => {
  const app = await renderOffline();
  await fireEventAsync.press(screen.getByText('History'));

  await app.advanceTime(61 * MINUTE_MS);

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

it("does not revive a ticket when the phone's clock is set back", async () => {
  const app = await renderOffline();
  await app.advanceTime(61 * MINUTE_MS);

  await app.updatePhone({ wallTimeMs: Date.parse(NOW) });

  expect(screen.getByText('No active tickets')).toBeOnTheScreen();
});

it('restores a ticket that a wrong clock had expired', async () => {
  serveTickets(api, { active: [createTicket()] });
  const app = await renderOffline();
  await app.updatePhone({ wallTimeMs: Date.parse(NOW) + DAY_MS });
  await screen.findByText('No active tickets');

  await app.updatePhone({ isOnline: true });

  expect(await screen.findByTestId('qr-code')).toBeOnTheScreen();
});

it('removes the QR code of a stored ticket that was refunded', async () => {
  serveTickets(api, { history: [createTicket({ status: 'refunded' })] });
  const app = await renderOffline();

  await app.updatePhone({ isOnline: true });

  expect(await screen.findByText('No active tickets')).toBeOnTheScreen();
  expect(screen.queryByTestId('qr-code')).toBeNull();
});

it('keeps a ticket on screen while the server fails', async () => {
  api.setProblem('GET /tickets', 500, 'internal_error');
  const app = await renderOffline();

  await app.updatePhone({ isOnline: true });

  expect(await screen.findByText(/We can't reach Drumo/)).toBeOnTheScreen();
  expect(screen.getByTestId('qr-code')).toBeOnTheScreen();
});

it('keeps a stored ticket showable without a session', async () => {
  await renderApp(api, {
    tab: 'Tickets',
    seedStores: stores =>
      stores.tickets.setState({ tickets: [createTicket()] }),
  });

  await pressButton(/Show QR code/);

  expect(await screen.findByLabelText('QR code 7K4M-92QD')).toBeOnTheScreen();
});

it('shows a pass through its grace period when the renewal date passes offline', async () => {
  const app = await renderOffline({ subscriptions: [createSubscription()] });
  await pressButton(/Show QR code/);

  await app.advanceTime(4 * DAY_MS);

  expect(screen.getByLabelText('QR code 3HX8-51TB')).toBeOnTheScreen();
  expect(screen.getByText('2 days')).toBeOnTheScreen();
});
