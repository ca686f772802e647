import { screen } from '@testing-library/react-native';
import { createId, createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { createOrder } from '../../../../test/paymentFixtures';
import { renderApp } from '../../../../test/renderApp';
import {
  createSubscription,
  serveTickets,
} from '../../../../test/ticketFixtures';
import { pressButton } from '../../../../test/userActions';
import type { Subscription } from '../../../services/generated';

const api = setUpMockApi();
const ROUTE = `POST /subscriptions/${createSubscription().id}` as const;
const PAST_DUE = {
  status: 'past_due',
  periodEnd: '2027-01-10',
  graceEnd: '2027-01-13',
} as const;

function serveSubscription(overrides?: Partial<Subscription>) {
  const subscription = createSubscription(overrides);
  serveTickets(api, { subscriptions: [subscription] });
  return subscription;
}

function renderSubscription(overrides?: Partial<Subscription>) {
  serveSubscription(overrides);
  return renderApp(api, { user: createUser(), tab: 'Tickets' });
}

it('says when, for how much and with which card a pass renews', async () => {
  await renderSubscription();

  expect(
    await screen.findByText('Renews on 13 Jan · 80.00 RON · Visa 4242')
  ).toBeOnTheScreen();
});

it('gives the end of the grace period when a renewal failed', async () => {
  await renderSubscription(PAST_DUE);

  expect(
    await screen.findByText(/Renewal failed. Your pass works until 13 Jan/)
  ).toBeOnTheScreen();
});

it('asks for a card when the next renewal has none', async () => {
  await renderSubscription({ renewalCard: null });

  expect(
    await screen.findByRole('button', { name: 'Add a card' })
  ).toBeOnTheScreen();
});

it('renews the period that the rider saw', async () => {
  api.setHandler(`${ROUTE}/renew`, () => {
    serveSubscription({ periodEnd: '2027-02-12' });
    return { status: 201, body: createOrder({ type: 'subscription' }) };
  });
  await renderSubscription();

  await pressButton('Renew');
  await pressButton('Pay 80.00 RON');

  expect(await screen.findByText('Pass renewed')).toBeOnTheScreen();
  expect(api.listRequests(`${ROUTE}/renew`)[0].body).toEqual({
    paymentMethodId: createId(100),
    expectedAmountMinor: 8000,
    expectedPeriodEnd: '2027-01-13',
  });
});

it('keeps the pass until its period ends after cancelling the renewal', async () => {
  api.setHandler(`${ROUTE}/cancel-renewal`, () => ({
    body: serveSubscription({ autoRenew: false }),
  }));
  await renderSubscription();

  await pressButton('Cancel renewal');
  await screen.findByText('Cancel renewal?');
  await pressButton('Cancel renewal');

  expect(
    await screen.findByText("Works until 13 Jan and won't renew.")
  ).toBeOnTheScreen();
});

it('undoes a cancellation', async () => {
  api.setHandler(`${ROUTE}/resume-renewal`, () => ({
    body: serveSubscription(),
  }));
  await renderSubscription({ autoRenew: false });

  await pressButton('Resume renewal');

  expect(await screen.findByText(/^Renews on 13 Jan/)).toBeOnTheScreen();
});

it('warns that cancelling in the grace period ends the pass at once', async () => {
  await renderSubscription(PAST_DUE);

  await pressButton('Cancel renewal');

  expect(await screen.findByText(/stops working right away/)).toBeOnTheScreen();
});
