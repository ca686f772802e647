import { fireEvent, screen } from '@testing-library/react-native';
import {
  createStation,
  MARKET_STATION,
  serveStations,
} from '../../../../test/bikeFixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';

const api = setUpMockApi();

beforeEach(() => serveStations(api));

async function openStation() {
  const app = await renderApp(api, {
    tab: 'Bikes',
    params: { stationId: 'theatre' },
  });
  await screen.findByText('Teatrul Dramatic');
  return app;
}

describe('the station list', () => {
  it('shows a guest the nearest station first', async () => {
    await renderApp(api, { tab: 'Bikes' });

    const [firstRow] = await screen.findAllByLabelText(/free docks · /);

    expect(firstRow).toHaveAccessibleName(
      'Teatrul Dramatic, 7 bikes, 8 free docks · 30 m'
    );
  });

  it('is alphabetical when location is denied', async () => {
    await renderApp(api, {
      tab: 'Bikes',
      phone: { locationPermission: 'blocked' },
    });

    const [firstName] = await screen.findAllByText(/Teatrul|Piața/);

    expect(firstName).toHaveTextContent('Piața Star');
  });

  it('says so when the city has no stations', async () => {
    serveStations(api, []);

    await renderApp(api, { tab: 'Bikes' });

    expect(await screen.findByText('No bike stations yet')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    api.setProblem('GET /bikes/stations', 503, 'bike_stations_unavailable');
    await renderApp(api, { tab: 'Bikes' });
    const retryButton = await screen.findByText('Retry');
    serveStations(api);

    fireEvent.press(retryButton);

    expect(await screen.findByText('Piața Star')).toBeOnTheScreen();
  });
});

describe('a station', () => {
  it('opens from its pin with the tariff', async () => {
    await renderApp(api, { tab: 'Bikes' });

    fireEvent.press(
      await screen.findByLabelText('Piața Star, 12 bikes, 3 free docks')
    );

    expect(
      await screen.findByText(
        '2.00 RON to unlock + 0.20 RON per started minute'
      )
    ).toBeOnTheScreen();
  });

  it('is centred on the map when a link names it', async () => {
    await openStation();

    expect(screen.getByTestId('map').props.camera.center).toEqual({
      lat: 45.643,
      lon: 25.5887,
    });
  });

  it.each([
    [300_000, 0],
    [301_000, 1],
  ])(
    'whose data is %d ms old has %d outdated marks',
    async (ageMs, markCount) => {
      const app = await openStation();

      await app.advanceTime(ageMs);

      expect(screen.queryAllByText('may be outdated')).toHaveLength(markCount);
    }
  );

  it('has no Unlock button when it is not renting', async () => {
    serveStations(api, [createStation({ isRenting: false })]);

    await openStation();

    expect(screen.queryByText('Unlock')).toBeNull();
  });

  it('points to the nearest bikes when it has none', async () => {
    serveStations(api, [createStation({ bikesAvailable: 0 }), MARKET_STATION]);

    await openStation();

    expect(
      screen.getByText('Nearest bikes: Piața Star · 560 m')
    ).toBeOnTheScreen();
  });

  it('cannot be unlocked offline', async () => {
    const app = await openStation();

    await app.updatePhone({ isOnline: false });

    expect(screen.getByLabelText('Unlock')).toBeDisabled();
  });
});
