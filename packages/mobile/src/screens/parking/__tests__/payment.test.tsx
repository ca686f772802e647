import { fireEventAsync, screen } from '@testing-library/react-native';
import { createUser, createVehicle } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import {
  createParkingSession,
  createZone,
  serveParkingForm,
  serveParkingSessions,
} from '../../../../test/parkingFixtures';
import {
  createCard,
  createOrder,
  serveCards,
} from '../../../../test/paymentFixtures';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';

const api = setUpMockApi();
beforeEach(() => {
  serveParkingForm(api);
  serveCards(api);
});

const START_ROUTE = 'POST /parking/sessions';
const EXTEND_ROUTE =
  `POST /parking/sessions/${createParkingSession().id}/extend` as const;

function renderParking() {
  return renderApp(api, { user: createUser(), tab: 'Parking' });
}

function approvePayment(route: `POST /${string}`, endAt: string) {
  api.setHandler(route, ({ headers }) => {
    const session = createParkingSession({ endAt });
    const order = createOrder({ id: session.orderIds[0], type: 'parking' });
    api.setResponse(`GET /orders/by-key/${headers['idempotency-key']}`, order);
    serveParkingSessions(api, session);
    return { status: 201, body: { ...session, order } };
  });
}

it('starts the countdown once the payment is confirmed', async () => {
  approvePayment(START_ROUTE, '2027-01-11T08:41:00.000Z');
  await renderParking();

  await pressButton('Continue · 8.00 RON');
  await pressButton('Pay 8.00 RON');

  expect(await screen.findByRole('timer')).toHaveTextContent('60:00');
});

it('pays for the confirmed zone although the position changes meanwhile', async () => {
  approvePayment(START_ROUTE, '2027-01-11T08:41:00.000Z');
  const app = await renderParking();
  await pressButton('Continue · 8.00 RON');
  await screen.findByText('Zone A1');
  api.setResponse('GET /parking/zone-detection', {
    zone: createZone({ code: 'B1', name: 'Centrul Nou' }),
    warning: null,
  });
  await app.updatePhone({
    position: { lat: 45.7, lon: 25.6, accuracyMetres: 10 },
  });
  await screen.findByText('Centrul Nou', { includeHiddenElements: true });

  await pressButton('Pay 8.00 RON');
  await screen.findByRole('timer');

  expect(api.listRequests(START_ROUTE)[0].body).toEqual({
    vehicleId: createVehicle().id,
    zoneCode: 'A1',
    durationMinutes: 60,
    paymentMethodId: createCard().id,
    expectedAmountMinor: 800,
  });
});

it('says that the vehicle already has a session', async () => {
  api.setProblem(START_ROUTE, 409, 'parking_session_exists');
  await renderParking();

  await pressButton('Continue · 8.00 RON');
  await pressButton('Pay 8.00 RON');

  expect(
    await screen.findByText('This vehicle already has a session')
  ).toBeOnTheScreen();
});

it('extends the countdown by the chosen time', async () => {
  serveParkingSessions(api, createParkingSession());
  approvePayment(EXTEND_ROUTE, '2027-01-11T08:43:00.000Z');
  await renderParking();

  await pressButton('Extend');
  await fireEventAsync.press(await screen.findByText('30 min'));
  await pressButton('Continue · 4.00 RON');
  await pressButton('Pay 4.00 RON');

  expect(await screen.findByText('1:02:00')).toBeOnTheScreen();
  expect(api.listRequests(EXTEND_ROUTE)[0].body).toMatchObject({
    durationMinutes: 30,
  });
});

it('warns that a vehicle is not covered while its payment is open', async () => {
  serveParkingSessions(
    api,
    createParkingSession({
      status: 'pending',
      pendingOrderId: createOrder().id,
    })
  );

  await renderParking();
  await screen.findByText('Centrul istoric');

  expect(
    await screen.findByText("BV 12 ABC isn't covered until it's confirmed.")
  ).toBeOnTheScreen();
});
