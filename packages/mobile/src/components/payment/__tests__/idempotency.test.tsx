import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpMockApi } from '../../../../test/mockApi';
import { openPaymentSheet } from '../../../../test/openPaymentSheet';
import {
  createOrder,
  listIdempotencyKeys,
  serveCards,
  serveOrderLookup,
} from '../../../../test/paymentFixtures';
import { pressButton } from '../../../../test/userActions';
import { ApiError } from '../../../services/api';
import { isFinalRefusal } from '../attemptRules';

const api = setUpMockApi();

beforeEach(() => serveCards(api));

async function payWithoutResponse() {
  api.setHandler('POST /orders', () => 'disconnect');
  const app = await openPaymentSheet(api);
  await pressButton('Pay 8.00 RON');
  await screen.findByText("We haven't heard back yet");
  return app;
}

async function countKeysOfTwoRequests() {
  await waitFor(() => expect(listIdempotencyKeys(api)).toHaveLength(2));
  return new Set(listIdempotencyKeys(api)).size;
}

it('uses one key for a double tap', async () => {
  api.setResponse('POST /orders', createOrder(), 201);
  await openPaymentSheet(api);
  const button = await screen.findByRole('button', {
    name: 'Pay 8.00 RON',
    disabled: false,
  });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await countKeysOfTwoRequests()).toBe(1);
});

it('repeats the key when the rider retries after no response', async () => {
  await payWithoutResponse();

  await pressButton('Try again');

  expect(await countKeysOfTwoRequests()).toBe(1);
});

it('repeats the key after the sheet was closed and opened again', async () => {
  await payWithoutResponse();

  await pressButton('Close');
  await pressButton('Check out');
  await pressButton('Try again');

  expect(await countKeysOfTwoRequests()).toBe(1);
});

it('uses a new key after a decline', async () => {
  api.setResponse(
    'POST /orders',
    createOrder({ status: 'failed', failureReason: 'card_declined' }),
    201
  );
  await openPaymentSheet(api);
  await pressButton('Pay 8.00 RON');
  await screen.findByRole('alert');

  await pressButton('Pay 8.00 RON');

  expect(await countKeysOfTwoRequests()).toBe(2);
});

it('finds the order of a lost response without sending it again', async () => {
  const { onPaid } = await payWithoutResponse();

  serveOrderLookup(api, createOrder());

  await waitFor(() => expect(onPaid).toHaveBeenCalledTimes(1));
  expect(listIdempotencyKeys(api)).toHaveLength(1);
});

it('never sends an undelivered payment when the connection returns', async () => {
  const app = await payWithoutResponse();

  await app.updatePhone({ isOnline: false });
  await app.advanceTime(61_000);
  await app.updatePhone({ isOnline: true });

  expect(
    await screen.findByText("Your payment didn't reach us")
  ).toBeOnTheScreen();
  expect(listIdempotencyKeys(api)).toHaveLength(1);
});

it.each([
  { code: 'timeout', status: null, isRetry: false, expected: false },
  { code: 'internal_error', status: 500, isRetry: false, expected: false },
  { code: 'invalid_response', status: 201, isRetry: false, expected: false },
  { code: 'rate_limited', status: 429, isRetry: true, expected: false },
  { code: 'rate_limited', status: 429, isRetry: false, expected: true },
  { code: 'sales_unavailable', status: 503, isRetry: true, expected: true },
] as const)(
  'isFinalRefusal is $expected for $code when isRetry is $isRetry',
  ({ code, status, isRetry, expected }) => {
    expect(isFinalRefusal(new ApiError(code, code, status), isRetry)).toBe(
      expected
    );
  }
);
