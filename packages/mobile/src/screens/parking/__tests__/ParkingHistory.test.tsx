import { screen } from '@testing-library/react-native';
import { createId, createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import {
  createParkingSession,
  serveParkingForm,
} from '../../../../test/parkingFixtures';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';
import type { ParkingSession } from '../../../services/generated';

const api = setUpMockApi();
beforeEach(() => serveParkingForm(api));

const ENDED_SESSION = createParkingSession({ status: 'ended' });

function renderHistory(...sessions: ParkingSession[]) {
  api.setHandler('GET /parking/sessions', ({ query }) => ({
    body: { items: query.segment === 'history' ? sessions : [] },
  }));
  return renderApp(api, {
    user: createUser(),
    tab: 'Parking',
    route: 'ParkingHistory',
  });
}

/** The mock API has no receipts, so the receipt screen ends in its error state. */
async function countReceiptRequests(orderId: string) {
  await screen.findByText("We couldn't find that");
  return api.listRequests(`GET /orders/${orderId}/receipt`).length;
}

it('has an empty state', async () => {
  await renderHistory();

  expect(await screen.findByText('No parking yet')).toBeOnTheScreen();
});

it('opens the only receipt of a session', async () => {
  await renderHistory(ENDED_SESSION);

  await pressButton(/09:28–10:13/);

  expect(await countReceiptRequests(ENDED_SESSION.orderIds[0])).toBe(1);
});

it('offers each receipt of an extended session', async () => {
  const extension = {
    orderId: createId(73),
    durationMinutes: 30,
    amountMinor: 400,
    refundedMinor: 0,
  };
  await renderHistory({
    ...ENDED_SESSION,
    payments: [...ENDED_SESSION.payments, extension],
  });

  await pressButton(/BV 12 ABC/);
  await pressButton(/Extension, 30 min/);

  expect(await countReceiptRequests(extension.orderId)).toBe(1);
});
