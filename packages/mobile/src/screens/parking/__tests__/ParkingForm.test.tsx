import { fireEventAsync, screen } from '@testing-library/react-native';
import { createId, createUser, createVehicle } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { createZone, serveParkingForm } from '../../../../test/parkingFixtures';
import { renderApp } from '../../../../test/renderApp';
import { fillFields, pressButton } from '../../../../test/userActions';
import type { ParkingZoneDetection } from '../../../services/generated';

const api = setUpMockApi();
beforeEach(() => serveParkingForm(api));

function renderForm(options?: Parameters<typeof renderApp>[1]) {
  return renderApp(api, { user: createUser(), tab: 'Parking', ...options });
}

function setDetection(detection: Partial<ParkingZoneDetection>) {
  api.setResponse('GET /parking/zone-detection', {
    zone: createZone(),
    warning: null,
    ...detection,
  });
}

it('shows the price and end time of the chosen duration', async () => {
  await renderForm();

  await fireEventAsync.press(await screen.findByText('45 min'));

  expect(screen.getByText('Continue · 6.00 RON')).toBeOnTheScreen();
  expect(screen.getByText('until 10:26')).toBeOnTheScreen();
});

it('draws the detected zone', async () => {
  await renderForm();

  const map = await screen.findByTestId('map');

  expect(map.props.polygons[0].outline[0]).toEqual({ lat: 45.64, lon: 25.58 });
});

it('stops the steps at the end of paid hours', async () => {
  setDetection({
    zone: createZone({
      nextChangeAt: '2027-01-11T08:00:00.000Z',
      durationLimit: { minutes: 30, reason: 'paid_hours' },
    }),
  });

  await renderForm();

  expect(await screen.findByText('Continue · 4.00 RON')).toBeOnTheScreen();
  expect(screen.getByLabelText('Increase')).toBeDisabled();
  expect(screen.getByText('Parking is free from 10:00.')).toBeOnTheScreen();
});

it('blocks payment outside paid hours, and says when it resumes', async () => {
  setDetection({
    zone: createZone({
      isFreeNow: true,
      nextChangeAt: '2027-01-12T06:00:00.000Z',
      durationLimit: { minutes: 0, reason: 'paid_hours' },
    }),
  });

  await renderForm();

  expect(
    await screen.findByText(
      'Paid parking resumes on Tuesday, 12 January at 08:00.'
    )
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Nothing to pay now')).toBeDisabled();
});

it.each(['near_boundary', 'poor_accuracy'] as const)(
  'asks the rider to check the sign on %s',
  async warning => {
    setDetection({ warning });

    await renderForm();

    expect(await screen.findByText('Check the sign')).toBeOnTheScreen();
  }
);

it('needs a typed code outside every zone', async () => {
  setDetection({ zone: null });

  await renderForm();

  expect(
    await screen.findByText(/don't seem to be in a paid zone/)
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Choose a zone')).toBeEnabled();
});

it('takes a typed code when location is denied', async () => {
  const zone = createZone({
    code: 'B1',
    name: 'Centrul Nou',
    ratePer15MinMinor: 150,
  });
  api.setHandler('GET /parking/zones', ({ query }) => ({
    body: { items: query.query === 'b1' ? [zone] : [] },
  }));
  api.setResponse('GET /parking/zones/B1', zone);
  await renderForm({ phone: { locationPermission: 'blocked' } });

  await pressButton(/Enter the zone code/);
  await fillFields({ 'Zone code or name': 'b1' });
  await pressButton(/Centrul Nou/);

  expect(await screen.findByText('Continue · 6.00 RON')).toBeOnTheScreen();
});

it('retries a failed detection', async () => {
  api.setProblem('GET /parking/zone-detection', 500, 'internal_error');
  await renderForm();
  await screen.findByText('Something went wrong on our side');
  setDetection({});

  await pressButton('Retry');

  expect(await screen.findByText('Centrul istoric')).toBeOnTheScreen();
});

it('asks a rider without vehicles to add a plate first', async () => {
  api.setResponse('GET /vehicles', { items: [] });

  await renderForm();

  expect(await screen.findByText('Add a plate first')).toBeOnTheScreen();
});

it('selects the vehicle that was parked last', async () => {
  api.setResponse('GET /vehicles', {
    items: [
      createVehicle(),
      createVehicle({ id: createId(3), plate: 'B101XYZ' }),
    ],
  });

  await renderForm({
    seedStores: ({ parking }) =>
      parking.setState({ lastVehicleId: createVehicle().id }),
  });

  expect(await screen.findByText('BV 12 ABC')).toBeOnTheScreen();
});

it('sends a guest to Sign-in', async () => {
  await renderForm({ user: undefined });

  await pressButton('Sign in to pay 8.00 RON');

  expect(await screen.findByText('Sign in to Drumo')).toBeOnTheScreen();
});

it('disables payment offline', async () => {
  const app = await renderForm();
  await screen.findByText('Continue · 8.00 RON');

  await app.updatePhone({ isOnline: false });

  expect(screen.getByLabelText('Continue · 8.00 RON')).toBeDisabled();
});
