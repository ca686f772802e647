import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createEndedRide,
  createFailedRide,
  createUnlockingRide,
  serveRide,
  serveStations,
} from '../../../../test/bikeFixtures';
import { createAuthSession, createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { serveCards } from '../../../../test/paymentFixtures';
import { renderApp } from '../../../../test/renderApp';

const api = setUpMockApi();

beforeEach(() => {
  serveStations(api);
  serveRide(api, null);
  serveCards(api);
  api.setHandler('POST /bikes/rides', () => {
    serveRide(api, createUnlockingRide());
    return { status: 201, body: createUnlockingRide() };
  });
});

function openStation(options?: Parameters<typeof renderApp>[1]) {
  return renderApp(api, {
    user: createUser(),
    tab: 'Bikes',
    params: { stationId: 'theatre' },
    ...options,
  });
}

async function openScanner() {
  fireEvent.press(await screen.findByText('Unlock'));
  return screen.findByTestId('qr-scanner');
}

async function submitBikeNumber(text: string) {
  fireEvent.press(await screen.findByText('Enter bike number'));
  const input = await screen.findByLabelText('Bike number');
  fireEvent.changeText(input, text);
  fireEvent(input, 'submitEditing');
}

describe('unlocking by number', () => {
  it('sends the bike, the station and the tariff on screen', async () => {
    await openStation();

    await submitBikeNumber(' 1042 ');
    await screen.findByText('Unlocking your bike…');

    expect(api.listRequests('POST /bikes/rides')[0]?.body).toEqual({
      bikeId: '1042',
      stationId: 'theatre',
      expectedTariff: { unlockFeeMinor: 200, ratePerMinuteMinor: 20 },
    });
  });

  it('does not ask for the camera', async () => {
    const app = await openStation();

    await submitBikeNumber('1042');
    await screen.findByText('Unlocking your bike…');

    expect(app.device.camera.requestPermission).not.toHaveBeenCalled();
  });

  it('rejects text that is not a number', async () => {
    await openStation();

    await submitBikeNumber('10a');

    expect(
      await screen.findByText('Enter the digits printed on the bike.')
    ).toBeOnTheScreen();
  });

  it('finds the ride when the response is lost', async () => {
    api.setHandler('POST /bikes/rides', () => {
      serveRide(api, createUnlockingRide());
      return 'disconnect';
    });
    await openStation();

    await submitBikeNumber('1042');

    expect(await screen.findByText('Unlocking your bike…')).toBeOnTheScreen();
  });
});

describe('the scanner', () => {
  it('unlocks once for a code that stays in view', async () => {
    await openStation();
    const scanner = await openScanner();

    fireEvent(scanner, 'scan', 'drumo://bikes/1042');
    fireEvent(scanner, 'scan', 'drumo://bikes/1042');
    await screen.findByText('Unlocking your bike…');

    expect(api.listRequests('POST /bikes/rides')).toHaveLength(1);
  });

  it('explains a foreign code', async () => {
    await openStation();

    fireEvent(await openScanner(), 'scan', 'WIFI:S:Cafe;;');

    expect(screen.getByText("That isn't a bike's QR code")).toBeOnTheScreen();
  });

  it("shows the server's refusal", async () => {
    api.setProblem('POST /bikes/rides', 409, 'bike_tariff_changed');
    await openStation();

    fireEvent(await openScanner(), 'scan', '1042');

    expect(await screen.findByText('The price has changed')).toBeOnTheScreen();
  });

  it('switches the torch on', async () => {
    await openStation();
    const scanner = await openScanner();

    fireEvent.press(screen.getByLabelText('Turn the torch on'));

    expect(scanner.props.isTorchOn).toBe(true);
  });

  it('falls back to number entry when the camera is denied', async () => {
    await openStation({ phone: { cameraPermission: 'blocked' } });
    fireEvent.press(await screen.findByText('Unlock'));
    await screen.findByText('The camera is off for Drumo');

    await submitBikeNumber('1042');

    expect(await screen.findByText('Unlocking your bike…')).toBeOnTheScreen();
  });
});

describe('Unlock', () => {
  it('resumes at the same station after a guest signs in', async () => {
    const app = await openStation({ user: undefined });
    fireEvent.press(await screen.findByText('Unlock'));
    await screen.findByText('Sign in to Drumo');

    await act(() => app.session.startSession(createAuthSession()));
    fireEvent(await screen.findByTestId('qr-scanner'), 'scan', '1042');
    await screen.findByText('Unlocking your bike…');

    expect(api.listRequests('POST /bikes/rides')[0]?.body).toMatchObject({
      stationId: 'theatre',
    });
  });

  it('asks a rider without a card to add one', async () => {
    serveCards(api, []);
    await openStation();

    fireEvent.press(await screen.findByText('Unlock'));

    expect(await screen.findByText('Add a card')).toBeOnTheScreen();
  });

  it('gives way to what the rider owes', async () => {
    serveRide(api, createEndedRide({ paymentStatus: 'unpaid' }));

    await openStation();
    await screen.findByText('Teatrul Dramatic');
    await screen.findByText('You owe 4.60 RON for a ride');

    expect(screen.queryByText('Unlock')).toBeNull();
  });
});

describe('an unlock that times out', () => {
  it.each([
    [null, 'No charge'],
    ['unlocked' as const, 'Push bike 1042 back into its dock'],
  ])(
    'with lateUnlockState %s says "%s"',
    async (lateUnlockState, expectedText) => {
      serveRide(api, createUnlockingRide());
      await openStation();
      await screen.findByText('Unlocking your bike…');

      serveRide(api, createFailedRide({ lateUnlockState }));

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
  );
});
