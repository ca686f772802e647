import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createId } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { openPaymentSheet } from '../../../../test/openPaymentSheet';
import {
  createOrder,
  getLookupRoute,
  serveCards,
  serveOrderLookup,
} from '../../../../test/paymentFixtures';
import { pressButton } from '../../../../test/userActions';
import type { Order } from '../../../services/generated';

const api = setUpMockApi();
const CHALLENGED_ORDER = createOrder({
  status: 'created',
  challengeUrl: 'https://bank.example/challenge',
});
const CANCEL_ROUTE = `POST /orders/${CHALLENGED_ORDER.id}/cancel` as const;

beforeEach(() => serveCards(api));

async function payWithResponse(order: Order) {
  api.setHandler('POST /orders', () => {
    serveOrderLookup(api, order);
    return { status: 201, body: order };
  });
  const app = await openPaymentSheet(api);
  await pressButton('Pay 8.00 RON');
  return app;
}

it('shows the VAT that the total includes', async () => {
  await openPaymentSheet(api);

  expect(await screen.findByText('1.39 RON')).toBeOnTheScreen();
});

it('sends the default card and the total that it showed', async () => {
  const { onPaid } = await payWithResponse(createOrder());

  await waitFor(() => expect(onPaid).toHaveBeenCalledTimes(1));
  expect(api.listRequests('POST /orders')[0].body).toEqual({
    productId: 'timed-60',
    quantity: 2,
    paymentMethodId: createId(100),
    expectedAmountMinor: 800,
  });
});

it('announces no problem during a normal payment', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();

  const { onPaid } = await payWithResponse(createOrder());

  await waitFor(() => expect(onPaid).toHaveBeenCalledTimes(1));
  expect(announce).not.toHaveBeenCalled();
});

it("shows the bank's reason for a decline", async () => {
  await payWithResponse(
    createOrder({ status: 'failed', failureReason: 'insufficient_funds' })
  );

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Insufficient funds.*You weren't charged/
  );
});

it('announces a refund when a failed order was charged', async () => {
  await payWithResponse(
    createOrder({
      status: 'failed',
      failureReason: 'expired',
      refundedMinor: 800,
    })
  );

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /We're returning the money/
  );
});

it('asks the rider to confirm a changed price', async () => {
  api.setProblem('POST /orders', 409, 'price_changed', { amountMinor: 900 });
  await openPaymentSheet(api);

  await pressButton('Pay 8.00 RON');

  expect(await screen.findByText('The price has changed')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Pay 9.00 RON' })
  ).toBeEnabled();
});

it('says that the rider has no ticket when the gateway is down', async () => {
  api.setProblem('POST /orders', 503, 'sales_unavailable');
  await openPaymentSheet(api);

  await pressButton('Pay 8.00 RON');

  expect(await screen.findByText(/you have no ticket/)).toBeOnTheScreen();
});

it('disables paying offline and says why', async () => {
  const app = await openPaymentSheet(api);
  await screen.findByLabelText('Visa 4242');

  await app.updatePhone({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Pay 8.00 RON' })).toBeDisabled();
  expect(screen.getByText(/Paying needs a connection/)).toBeOnTheScreen();
});

it('offers to cancel a payment that the bank delays', async () => {
  const app = await payWithResponse(createOrder({ status: 'created' }));
  await waitFor(() =>
    expect(api.listRequests(getLookupRoute(api))).not.toEqual([])
  );

  await app.advanceTime(6000);

  expect(
    await screen.findByRole('button', { name: 'Cancel payment' })
  ).toBeEnabled();
});

describe('challenge', () => {
  it('completes when the server reports the order paid', async () => {
    const { onPaid } = await payWithResponse(CHALLENGED_ORDER);
    await screen.findByTestId('web-view');

    serveOrderLookup(api, createOrder());

    await waitFor(() => expect(onPaid).toHaveBeenCalledTimes(1));
  });

  it('returns to the summary when it fails', async () => {
    await payWithResponse(CHALLENGED_ORDER);
    await screen.findByTestId('web-view');

    serveOrderLookup(
      api,
      createOrder({ status: 'failed', failureReason: 'authentication_failed' })
    );

    expect(
      await screen.findByRole('button', { name: 'Pay 8.00 RON' })
    ).toBeEnabled();
  });

  it('cancels the order when it is dismissed', async () => {
    api.setResponse(
      CANCEL_ROUTE,
      createOrder({ status: 'failed', failureReason: 'cancelled' })
    );
    await payWithResponse(CHALLENGED_ORDER);
    await screen.findByTestId('web-view');

    await pressButton('Close');

    await waitFor(() => expect(api.listRequests(CANCEL_ROUTE)).toHaveLength(1));
  });

  it('can load its page again after a failure', async () => {
    await payWithResponse(CHALLENGED_ORDER);
    await fireEventAsync(await screen.findByTestId('web-view'), 'error');

    await pressButton('Retry');

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });
});
