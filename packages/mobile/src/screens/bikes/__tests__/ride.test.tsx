import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createEndedRide,
  createRunningRide,
  createStation,
  MARKET_STATION,
  serveRide,
  serveStations,
} from '../../../../test/bikeFixtures';
import type { PhoneState } from '../../../../test/device/phoneState';
import { createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';

const api = setUpMockApi();
const END_ROUTE = `POST /bikes/rides/${createRunningRide().id}/end` as const;

beforeEach(() => {
  serveStations(api);
  serveRide(api, createRunningRide());
  api.setHandler(END_ROUTE, () => {
    serveRide(api, createEndedRide());
    return { body: createEndedRide() };
  });
});

async function openRide(phone?: Partial<PhoneState>) {
  const app = await renderApp(api, { user: createUser(), tab: 'Bikes', phone });
  await screen.findByText('12:34');
  return app;
}

async function openEndSheet(phone?: Partial<PhoneState>) {
  await openRide(phone);
  fireEvent.press(screen.getByText('End ride'));
}

describe('a running ride', () => {
  it('costs more when a minute starts', async () => {
    const app = await openRide();

    await app.advanceTime(27_000);

    expect(screen.getByText('4.80 RON')).toBeOnTheScreen();
  });

  it('names the nearest station that has a free dock', async () => {
    serveStations(api, [createStation({ docksAvailable: 0 }), MARKET_STATION]);

    await openRide();

    expect(
      await screen.findByText('Nearest dock: Piața Star · 590 m · 3 free')
    ).toBeOnTheScreen();
  });

  it('shows after a restart without a connection', async () => {
    const { device, updatePhone } = await openRide();
    await updatePhone({ isOnline: false });
    await screen.unmountAsync();

    await renderApp(api, { device, tab: 'Bikes' });

    expect(screen.getByText('4.60 RON')).toBeOnTheScreen();
  });

  it('opens from the banner on another tab', async () => {
    await renderApp(api, { user: createUser(), tab: 'Tickets' });

    fireEvent.press(await screen.findByText('Bike 1042'));

    expect(await screen.findByText('End ride')).toBeOnTheScreen();
  });

  it('gives way to its summary when the bike is docked', async () => {
    const app = await openRide();
    serveRide(api, createEndedRide());

    await act(() => app.queryClient.invalidateQueries());

    expect(await screen.findByLabelText('Duration: 12:34')).toBeOnTheScreen();
  });
});

describe('End ride', () => {
  it('ends the ride at the station where the rider stands', async () => {
    await openEndSheet();

    fireEvent.press(await screen.findByText('End ride here'));
    await screen.findByText('Ride finished');

    expect(api.listRequests(END_ROUTE)[0]?.body).toEqual({
      stationId: 'theatre',
    });
  });

  it.each([
    [10, "You're not at a station"],
    [60, 'End ride here'],
  ])(
    '110 m from a station with %d m of GPS error says "%s"',
    async (accuracyMetres, expectedText) => {
      await openEndSheet({
        position: { lat: 45.642, lon: 25.5887, accuracyMetres },
      });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
  );

  it('does not offer a station that takes no returns', async () => {
    serveStations(api, [createStation({ isReturning: false })]);

    await openEndSheet();

    expect(
      await screen.findByText("You're not at a station")
    ).toBeOnTheScreen();
  });

  it('takes a station from a search when location is denied', async () => {
    await openEndSheet({ locationPermission: 'blocked' });

    fireEvent.changeText(
      await screen.findByPlaceholderText('Search stations'),
      'piata'
    );
    fireEvent.press(screen.getByRole('radio'));
    fireEvent.press(screen.getByText('End ride here'));
    await screen.findByText('Ride finished');

    expect(api.listRequests(END_ROUTE)[0]?.body).toEqual({
      stationId: 'market',
    });
  });

  it("explains the operator's refusal", async () => {
    api.setProblem(END_ROUTE, 409, 'ride_end_refused');
    await openEndSheet();

    fireEvent.press(await screen.findByText('End ride here'));

    expect(
      await screen.findByText("The dock hasn't confirmed the bike")
    ).toBeOnTheScreen();
  });
});
