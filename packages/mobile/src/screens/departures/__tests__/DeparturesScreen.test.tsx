import { fireEvent, screen } from '@testing-library/react-native';
import {
  createBoard,
  createLine,
  createStop,
} from '../../../../test/departuresFixtures';
import type { PhoneState } from '../../../../test/device/phoneState';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';

const api = setUpMockApi();

const TERMINAL = createStop({
  id: 'relation/2',
  name: 'Livada Poștei',
  towards: null,
  isTerminal: true,
});

function renderTab(phone?: Partial<PhoneState>, nearbyStops = [createStop()]) {
  api.setHandler('GET /stops', ({ query }) => {
    const matches = query.query === 'livada' ? [TERMINAL] : [];
    return { body: { items: query.query ? matches : nearbyStops } };
  });
  return renderApp(api, { tab: 'Departures', phone });
}

function typeSearch(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search stops'), text);
}

describe('nearby stops', () => {
  it('show their direction, distance and lines', async () => {
    await renderTab();

    expect(
      await screen.findByRole('button', {
        name: 'Teatrul Dramatic, towards Patria, 780 m, lines 1, 6',
      })
    ).toBeOnTheScreen();
  });

  it("are requested for the rider's position, and not again for GPS drift", async () => {
    const app = await renderTab();
    await screen.findByText('780 m');

    await app.updatePhone({
      position: { lat: 45.6428, lon: 25.5887, accuracyMetres: 10 },
    });

    expect(screen.getByText('780 m')).toBeOnTheScreen();
    expect(api.listRequests('GET /stops')).toMatchObject([
      { query: { lat: '45.6427', lon: '25.5887' } },
    ]);
  });

  it('count the lines that do not fit', async () => {
    const lines = Array.from({ length: 18 }, (_, index) =>
      createLine({ name: String(index) })
    );

    await renderTab({}, [createStop({ lines })]);

    expect(await screen.findByText('+7')).toBeOnTheScreen();
  });

  it("open the stop's departures", async () => {
    api.setResponse('GET /departures', createBoard());
    await renderTab();

    fireEvent.press(await screen.findByText('Teatrul Dramatic'));

    await screen.findByText('4 min');
    expect(api.listRequests('GET /departures')[0]?.query).toEqual({
      stopId: 'node/1',
    });
  });

  it('say so when there are none', async () => {
    await renderTab({}, []);

    expect(await screen.findByText('No stops near you')).toBeOnTheScreen();
  });
});

describe('with location denied', () => {
  it('hides nearby stops', async () => {
    await renderTab({ locationPermission: 'blocked' });

    await screen.findByText('Location is off for Drumo');
    expect(screen.queryByText('Nearby')).toBeNull();
  });

  it('links to the system settings', async () => {
    const app = await renderTab({ locationPermission: 'blocked' });

    fireEvent.press(await screen.findByText('Open settings'));

    expect(app.device.links.openSettings).toHaveBeenCalledTimes(1);
  });

  it('still finds a stop by name', async () => {
    await renderTab({ locationPermission: 'blocked' });

    typeSearch('livada');

    expect(
      await screen.findByRole('button', {
        name: 'Livada Poștei, terminal, lines 1, 6',
      })
    ).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('replaces the nearby stops with the matches', async () => {
    await renderTab();
    await screen.findByText('Teatrul Dramatic');

    typeSearch(' livada ');

    await screen.findByText('Livada Poștei');
    expect(screen.queryByText('Teatrul Dramatic')).toBeNull();
  });

  it('can be cleared from its empty state', async () => {
    await renderTab();
    typeSearch('xyz');

    fireEvent.press(await screen.findByText('Clear search'));

    expect(await screen.findByText('Teatrul Dramatic')).toBeOnTheScreen();
  });
});

describe('without data', () => {
  it('explains being offline, and loads on reconnection', async () => {
    const app = await renderTab({ isOnline: false });
    await screen.findByText(/^Departures need a connection/);

    await app.updatePhone({ isOnline: true });

    expect(await screen.findByText('Teatrul Dramatic')).toBeOnTheScreen();
  });

  it("shows the server's reason", async () => {
    api.setProblem('GET /stops', 503, 'timetable_unavailable');

    await renderApp(api, { tab: 'Departures' });

    expect(
      await screen.findByText("The timetable isn't available yet")
    ).toBeOnTheScreen();
  });
});
