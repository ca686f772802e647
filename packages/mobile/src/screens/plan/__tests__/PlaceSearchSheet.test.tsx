import { fireEvent, screen, within } from '@testing-library/react-native';
import { setUpMockApi } from '../../../../test/mockApi';
import { createPlace } from '../../../../test/planFixtures';
import { renderApp } from '../../../../test/renderApp';

const api = setUpMockApi();

beforeEach(() => {
  api.setResponse('GET /geocoding/search', { items: [createPlace()] });
  api.setResponse('GET /journeys', { items: [] });
});

async function openSearch(savedPlaces = {}) {
  const app = await renderApp(api, {
    seedStores: stores => stores.plan.setState(savedPlaces),
  });
  fireEvent.press(screen.getByLabelText(/^To: /));
  return app;
}

async function typeQuery(text: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

async function pickStation(sheetTitle: string) {
  await typeQuery('gara');
  await screen.findByText('© OpenStreetMap contributors');
  fireEvent.press(
    within(screen.getByLabelText(sheetTitle)).getByText('Gara Brașov')
  );
}

it("searches around the rider's position", async () => {
  await openSearch();

  await typeQuery(' gara ');
  await screen.findByText('Gara Brașov');

  expect(
    api.listRequests('GET /geocoding/search').map(request => request.query)
  ).toEqual([{ query: 'gara', lat: '45.6427', lon: '25.5887' }]);
});

it('lists a place with its address and distance', async () => {
  await openSearch();

  await typeQuery('gara');

  expect(
    await screen.findByRole('button', { name: 'Gara Brașov' })
  ).toHaveTextContent('Gara BrașovBulevardul Gării 1A2.8 km');
});

it('fills the field with the chosen place', async () => {
  await openSearch();

  await pickStation('To');

  expect(screen.getByLabelText('To: Gara Brașov')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  api.setResponse('GET /geocoding/search', { items: [] });
  await openSearch();

  await typeQuery('xyzzy');

  expect(await screen.findByText('No places found')).toBeOnTheScreen();
});

it('keeps the typed text when the search fails', async () => {
  api.setProblem('GET /geocoding/search', 500, 'internal_error');
  await openSearch();

  await typeQuery('gara');
  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('gara');
});

it('explains that search needs a connection', async () => {
  const app = await openSearch();
  await app.updatePhone({ isOnline: false });

  await typeQuery('gara');

  expect(
    screen.getByText('Planning a journey needs a connection.')
  ).toBeOnTheScreen();
});

describe('recent places', () => {
  it('survive a restart', async () => {
    const { device } = await openSearch();
    await pickStation('To');
    await screen.unmountAsync();

    await renderApp(api, { device });

    expect(screen.getByText('Gara Brașov')).toBeOnTheScreen();
  });

  it('move a place that is chosen again to the top', async () => {
    const app = await openSearch({
      recentPlaces: [createPlace({ name: 'Coresi' }), createPlace()],
    });

    await pickStation('To');

    const { recentPlaces } = app.stores.plan.getState();
    expect(recentPlaces.map(place => place.name)).toEqual([
      'Gara Brașov',
      'Coresi',
    ]);
  });

  it('can be cleared', async () => {
    await renderApp(api, {
      seedStores: stores =>
        stores.plan.setState({ recentPlaces: [createPlace()] }),
    });

    fireEvent.press(screen.getByLabelText('Clear recent searches'));

    expect(screen.queryByText('Gara Brașov')).not.toBeOnTheScreen();
  });
});

describe('Home and Work', () => {
  it('saves an address from the empty shortcut', async () => {
    const app = await renderApp(api);

    fireEvent.press(screen.getByText('Work'));
    await pickStation('Work');

    expect(app.stores.plan.getState().work?.name).toBe('Gara Brașov');
  });

  it('plans to a saved address in one tap', async () => {
    await renderApp(api, {
      seedStores: stores => stores.plan.setState({ home: createPlace() }),
    });

    fireEvent.press(screen.getByText('Home'));

    expect(screen.getByLabelText('To: Gara Brașov')).toBeOnTheScreen();
  });

  it('removes a saved address', async () => {
    const app = await openSearch({ home: createPlace() });

    fireEvent.press(await screen.findByLabelText('Change home address'));
    fireEvent.press(await screen.findByText('Remove this address'));

    expect(app.stores.plan.getState().home).toBeNull();
  });
});
