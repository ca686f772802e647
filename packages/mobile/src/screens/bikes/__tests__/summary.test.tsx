import { fireEvent, screen } from '@testing-library/react-native';
import {
  createEndedRide,
  createFailedRide,
  serveRide,
} from '../../../../test/bikeFixtures';
import { createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { createOrder, serveCards } from '../../../../test/paymentFixtures';
import { renderApp } from '../../../../test/renderApp';
import type { BikeRide } from '../../../services/generated';

const api = setUpMockApi();

function openSummary(ride: BikeRide) {
  serveRide(api, ride);
  return renderApp(api, {
    user: createUser(),
    route: 'RideSummary',
    params: { rideId: ride.id },
  });
}

function openHistory(items: BikeRide[]) {
  api.setResponse('GET /bikes/rides', { items });
  return renderApp(api, { user: createUser(), route: 'RideHistory' });
}

describe('the ride summary', () => {
  it('itemises the started minutes', async () => {
    await openSummary(createEndedRide());

    expect(await screen.findByText('13 min × 0.20 RON')).toBeOnTheScreen();
  });

  it('offers the receipt once the charge succeeds', async () => {
    await openSummary(createEndedRide({ paymentStatus: 'pending' }));
    await screen.findByText('Charging your card…');

    serveRide(api, createEndedRide());

    expect(await screen.findByText('View receipt')).toBeOnTheScreen();
  });

  it('collects an unpaid ride through the payment sheet', async () => {
    const ride = createEndedRide({ paymentStatus: 'unpaid' });
    const route = `POST /bikes/rides/${ride.id}/pay` as const;
    serveCards(api);
    api.setResponse(route, createOrder({ type: 'bike', status: 'paid' }), 201);
    await openSummary(ride);

    fireEvent.press(await screen.findByText('Pay 4.60 RON'));
    await screen.findByText(/4242/);
    fireEvent.press(screen.getByText('Pay 4.60 RON'));
    await screen.findByText('Paid. You can ride again.');

    expect(api.listRequests(route)).toMatchObject([
      { body: { expectedAmountMinor: 460 } },
    ]);
  });
});

describe('the ride history', () => {
  it("opens an ended ride's summary", async () => {
    serveRide(api, createEndedRide());
    await openHistory([createEndedRide()]);

    fireEvent.press(await screen.findByText('Teatrul Dramatic – Piața Star'));

    expect(await screen.findByLabelText('Cost: 4.60 RON')).toBeOnTheScreen();
  });

  it('lists a failed unlock as free', async () => {
    await openHistory([createFailedRide()]);

    expect(
      await screen.findByText('11 Jan, 09:41 · No charge')
    ).toBeOnTheScreen();
  });
});
