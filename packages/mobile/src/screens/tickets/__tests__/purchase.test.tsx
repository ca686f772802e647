import { screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import {
  createOrder,
  serveOrderLookup,
} from '../../../../test/paymentFixtures';
import { renderApp } from '../../../../test/renderApp';
import {
  createSubscription,
  createTicket,
  serveTickets,
} from '../../../../test/ticketFixtures';
import { pressButton } from '../../../../test/userActions';

const api = setUpMockApi();

beforeEach(() => serveTickets(api));

function renderPurchase(params?: object) {
  return renderApp(api, {
    user: createUser(),
    tab: 'Tickets',
    route: 'TicketPurchase',
    params,
  });
}

async function killAppInMidPayment() {
  api.setHandler('POST /orders', () => 'disconnect');
  const { device } = await renderPurchase();
  await pressButton('Buy ticket · 4.00 RON');
  await pressButton('Pay 4.00 RON');
  await waitFor(() => expect(api.listRequests('POST /orders')).toHaveLength(1));
  await screen.unmountAsync();
  return device;
}

it('multiplies the price by the quantity', async () => {
  await renderPurchase();

  await pressButton('Increase');

  expect(screen.getByText('Buy 2 tickets · 8.00 RON')).toBeOnTheScreen();
});

it.each([null, 'withdrawn'])(
  'selects nothing for productId %s',
  async productId => {
    await renderPurchase({ productId });

    expect(
      await screen.findByRole('button', { name: 'Choose a ticket' })
    ).toBeDisabled();
  }
);

it('sells at most ten tickets at once', async () => {
  await renderPurchase({ quantity: 10 });

  expect(
    await screen.findByRole('button', { name: 'Increase' })
  ).toBeDisabled();
});

it('sells one pass whatever quantity was chosen before', async () => {
  await renderPurchase({ productId: 'pass-30', quantity: 3 });

  expect(await screen.findByText('Buy pass · 80.00 RON')).toBeOnTheScreen();
});

it('does not sell a pass that the rider holds', async () => {
  serveTickets(api, { subscriptions: [createSubscription()] });

  await renderPurchase({ productId: 'pass-30' });

  expect(await screen.findByText(/You have this pass/)).toBeOnTheScreen();
});

it('warns before selling a ticket that the rider holds', async () => {
  serveTickets(api, { active: [createTicket()] });
  await renderPurchase();

  await pressButton('Buy ticket · 4.00 RON');

  expect(
    await screen.findByText(/You already have this ticket/)
  ).toBeOnTheScreen();
});

it('opens the ticket once it is paid', async () => {
  api.setHandler('POST /orders', () => {
    serveTickets(api, { active: [createTicket()] });
    return { status: 201, body: createOrder() };
  });
  await renderPurchase();

  await pressButton('Buy ticket · 4.00 RON');
  await pressButton('Pay 4.00 RON');

  expect(await screen.findByLabelText('QR code 7K4M-92QD')).toBeOnTheScreen();
});

it('confirms the payment when its ticket cannot be fetched', async () => {
  api.setHandler('POST /orders', () => {
    api.setHandler('GET /tickets', () => 'disconnect');
    return { status: 201, body: createOrder() };
  });
  await renderPurchase();

  await pressButton('Buy ticket · 4.00 RON');
  await pressButton('Pay 4.00 RON');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Payment confirmed.*No need to pay again/
  );
});

it('opens the ticket of an interrupted payment at the next start', async () => {
  const device = await killAppInMidPayment();
  serveOrderLookup(api, createOrder());
  serveTickets(api, { active: [createTicket()] });

  await renderApp(api, { device, tab: 'Tickets' });

  expect(await screen.findByLabelText('QR code 7K4M-92QD')).toBeOnTheScreen();
  expect(api.listRequests('POST /orders')).toHaveLength(1);
});

it('resumes an abandoned challenge at the next start', async () => {
  const device = await killAppInMidPayment();
  serveOrderLookup(
    api,
    createOrder({
      status: 'created',
      challengeUrl: 'https://bank.example/challenge',
    })
  );

  await renderApp(api, { device, tab: 'Tickets' });

  expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
});
