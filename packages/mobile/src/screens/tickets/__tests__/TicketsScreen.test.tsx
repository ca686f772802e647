import { fireEventAsync, screen } from '@testing-library/react-native';
import { createId, createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { createTicket, serveTickets } from '../../../../test/ticketFixtures';
import { pressButton } from '../../../../test/userActions';

const api = setUpMockApi();

function renderTab() {
  return renderApp(api, { user: createUser(), tab: 'Tickets' });
}

it('offers a guest the Buy button in the empty state', async () => {
  serveTickets(api);

  await renderApp(api, { tab: 'Tickets' });

  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
});

it('shows the tickets of one order as one card', async () => {
  serveTickets(api, {
    active: [createTicket(), createTicket({ id: createId(121) })],
  });

  await renderTab();

  expect(
    await screen.findByLabelText(
      '2 × 60-minute ticket. Valid until 10:41. Show QR code'
    )
  ).toBeOnTheScreen();
});

it('shows no QR code for a pending ticket', async () => {
  serveTickets(api, { active: [createTicket({ status: 'pending' })] });

  await renderTab();

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByTestId('qr-code')).toBeNull();
});

it('warns in the last five minutes', async () => {
  serveTickets(api, { active: [createTicket()] });
  const app = await renderTab();
  await screen.findByText('60:00');

  await app.advanceTime(55 * 60_000);

  expect(screen.getByText('Ends soon')).toBeOnTheScreen();
});

it('loads the tickets on Retry after a failure', async () => {
  serveTickets(api);
  api.setProblem('GET /tickets', 500, 'internal_error');
  await renderTab();
  await screen.findByText('Something went wrong on our side');

  serveTickets(api, { active: [createTicket()] });
  await pressButton('Retry');

  expect(await screen.findByTestId('qr-code')).toBeOnTheScreen();
});

it('opens the purchase of an earlier product from Buy again', async () => {
  serveTickets(api, { history: [createTicket({ status: 'expired' })] });
  await renderTab();

  await pressButton('Buy again: 60-minute ticket, 4.00 RON');

  expect(await screen.findByText('Buy ticket · 4.00 RON')).toBeOnTheScreen();
});

it('loads the next page at the end of History', async () => {
  serveTickets(api);
  const olderTicket = createTicket({
    id: createId(121),
    orderId: createId(112),
    status: 'refunded',
    purchasedAt: '2026-12-20T10:00:00.000Z',
  });
  api.setHandler('GET /tickets', ({ query }) => {
    if (query.segment === 'active') return { body: { items: [] } };
    if (query.cursor === 'page-2') return { body: { items: [olderTicket] } };
    return {
      body: {
        items: [createTicket({ status: 'expired' })],
        nextCursor: 'page-2',
      },
    };
  });
  await renderTab();
  await fireEventAsync.press(screen.getByText('History'));
  await screen.findByText('January 2027');

  await fireEventAsync(screen.getByTestId('paged-list'), 'endReached');

  expect(await screen.findByText('December 2026')).toBeOnTheScreen();
});
