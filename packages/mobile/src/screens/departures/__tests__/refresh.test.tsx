import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  createBoard,
  createDeparture,
} from '../../../../test/departuresFixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { setAppState } from '../../../../test/setAppState';

const api = setUpMockApi();
const DEPARTURE_QUERIES = { queryKey: ['departures'] };

// Only the polling interval is faked; requests to the mock API need real timers.
beforeEach(() => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'Date',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setTimeout',
      'clearTimeout',
    ],
  });
});

afterEach(() => jest.useRealTimers());

/** Shows a departure in 4 minutes, which the server then moves to 9. */
async function renderDepartures(options: Parameters<typeof renderApp>[1]) {
  api.setResponse('GET /departures', createBoard());
  const app = await renderApp(api, options);
  await screen.findByText('4 min');
  await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));
  api.setResponse(
    'GET /departures',
    createBoard({ items: [createDeparture(9)] })
  );
  return app;
}

function renderStop() {
  return renderDepartures({
    route: 'StopDetail',
    params: { stopId: 'node/1' },
  });
}

function renderFavourite() {
  const guestFavourites = [{ stopId: 'node/1', name: 'Teatrul Dramatic' }];
  return renderDepartures({
    tab: 'Departures',
    seedStores: stores => stores.departures.setState({ guestFavourites }),
  });
}

function advanceInterval() {
  act(() => jest.advanceTimersByTime(30_000));
}

describe.each([
  ['the stop screen', renderStop],
  ['a favourite', renderFavourite],
])('%s', (_name, renderScreen) => {
  it('refreshes after 30 s', async () => {
    await renderScreen();

    advanceInterval();

    expect(await screen.findByText('9 min')).toBeOnTheScreen();
  });

  it('refreshes on pull', async () => {
    await renderScreen();

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('9 min')).toBeOnTheScreen();
  });
});

it('does not refresh in the background', async () => {
  const app = await renderStop();

  setAppState('background');
  advanceInterval();

  expect(app.queryClient.isFetching(DEPARTURE_QUERIES)).toBe(0);
});

it('refreshes on return to the foreground', async () => {
  await renderStop();
  setAppState('background');

  setAppState('active');

  expect(await screen.findByText('9 min')).toBeOnTheScreen();
});

it('does not refresh while another tab is open', async () => {
  const app = await renderFavourite();
  fireEvent.press(screen.getByText('Tickets'));
  await screen.findByRole('heading', { name: 'Tickets' });

  advanceInterval();

  expect(app.queryClient.isFetching(DEPARTURE_QUERIES)).toBe(0);
});
