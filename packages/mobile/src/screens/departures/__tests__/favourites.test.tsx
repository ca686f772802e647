import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBoard } from '../../../../test/departuresFixtures';
import {
  createAuthSession,
  createId,
  createUser,
} from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import type { Stores } from '../../../stores/createStores';

const api = setUpMockApi();
const user = createUser();
const STOP_ROUTE = {
  route: 'StopDetail',
  params: { stopId: 'node/1' },
} as const;
const FAVOURITE = { stopId: 'node/1', name: 'Teatrul Dramatic' };

/** Serves an account's favourites, and returns their ids as they change. */
function serveFavourites(...initialStopIds: string[]) {
  const stopIds = new Set(initialStopIds);
  const createItem = (stopId: string) => ({
    ...FAVOURITE,
    id: createId(3),
    stopId,
  });
  api.setHandler('GET /favourite-stops', () => ({
    body: { items: [...stopIds].map(createItem) },
  }));
  api.setHandler('POST /favourite-stops', ({ body }) => {
    const { stopId } = body as { stopId: string };
    stopIds.add(stopId);
    return { status: 201, body: createItem(stopId) };
  });
  api.setHandler('DELETE /favourite-stops', ({ query }) => {
    stopIds.delete(query.stopId ?? '');
    return { status: 204 };
  });
  return stopIds;
}

function seedGuestFavourite(stores: Stores) {
  stores.departures.setState({ guestFavourites: [FAVOURITE] });
}

beforeEach(() => {
  api.setResponse('GET /departures', createBoard());
  api.setResponse('GET /stops', { items: [] });
});

describe("a guest's favourite", () => {
  it('shows with its next departures after a restart', async () => {
    const { device } = await renderApp(api, STOP_ROUTE);
    fireEvent.press(await screen.findByLabelText('Add to favourites'));

    await screen.unmountAsync();
    await renderApp(api, { device, tab: 'Departures' });

    expect(
      await screen.findByLabelText('Bus 6 to Saturn, in 4 minutes, scheduled')
    ).toBeOnTheScreen();
  });

  it("joins the account's favourites at sign-in", async () => {
    const stopIds = serveFavourites('node/2');
    const app = await renderApp(api, {
      tab: 'Departures',
      seedStores: seedGuestFavourite,
    });

    await act(() => app.session.startSession(createAuthSession()));

    await waitFor(() =>
      expect(app.stores.departures.getState().guestFavourites).toEqual([])
    );
    expect([...stopIds]).toEqual(['node/2', 'node/1']);
  });

  it('is merged on reconnection after the first attempt failed', async () => {
    api.setProblem('POST /favourite-stops', 500, 'internal_error');
    const app = await renderApp(api, {
      user,
      tab: 'Departures',
      seedStores: seedGuestFavourite,
    });
    await waitFor(() =>
      expect(api.listRequests('POST /favourite-stops')).toHaveLength(1)
    );
    const stopIds = serveFavourites();

    await app.updatePhone({ isOnline: false });
    await app.updatePhone({ isOnline: true });

    await waitFor(() => expect([...stopIds]).toEqual(['node/1']));
  });
});

describe("a rider's favourite", () => {
  it('is saved to the account', async () => {
    const stopIds = serveFavourites();
    await renderApp(api, { user, ...STOP_ROUTE });

    fireEvent.press(await screen.findByLabelText('Add to favourites'));

    await waitFor(() => expect([...stopIds]).toEqual(['node/1']));
  });

  it('is taken back with the reason when the server refuses it', async () => {
    serveFavourites();
    api.setProblem('POST /favourite-stops', 409, 'favourite_limit_reached');
    await renderApp(api, { user, ...STOP_ROUTE });

    fireEvent.press(await screen.findByLabelText('Add to favourites'));

    await screen.findByText('Your favourites are full');
    expect(await screen.findByLabelText('Add to favourites')).toBeOnTheScreen();
  });

  it('can be removed after its stop has left the timetable', async () => {
    const stopIds = serveFavourites('node/1');
    api.setProblem('GET /departures', 404, 'stop_not_found');
    await renderApp(api, { user, tab: 'Departures' });
    fireEvent.press(
      await screen.findByText('This stop is no longer in the timetable')
    );

    fireEvent.press(await screen.findByLabelText('Remove from favourites'));

    await waitFor(() => expect(stopIds.size).toBe(0));
  });

  it('is reported when it cannot be loaded', async () => {
    api.setProblem('GET /favourite-stops', 500, 'internal_error');

    await renderApp(api, { user, tab: 'Departures' });

    expect(
      await screen.findByText("We couldn't load your favourite stops.")
    ).toBeOnTheScreen();
  });
});
