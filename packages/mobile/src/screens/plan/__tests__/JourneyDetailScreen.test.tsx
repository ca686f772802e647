import { screen, waitFor } from '@testing-library/react-native';
import { createStation, serveStations } from '../../../../test/bikeFixtures';
import { createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import {
  createBikeLeg,
  createBusLeg,
  createJourney,
  createPlace,
  createWalkLeg,
  RIDER_POSITION,
  STATION_POSITION,
  toInstant,
} from '../../../../test/planFixtures';
import { renderApp } from '../../../../test/renderApp';
import {
  createSubscription,
  createTicket,
  serveTickets,
} from '../../../../test/ticketFixtures';
import { pressButton } from '../../../../test/userActions';

const api = setUpMockApi();

const BUY_BUTTON = 'Buy ticket · 4.00 RON';

beforeEach(() => serveTickets(api));

async function openJourney(overrides = {}, { isGuest = false } = {}) {
  const journey = createJourney(overrides);
  if (!api.hasHandler('GET /journeys'))
    api.setResponse('GET /journeys', { items: [journey] });
  const app = await renderApp(api, {
    user: isGuest ? undefined : createUser(),
    route: 'JourneyDetail',
    params: {
      journey,
      request: {
        from: RIDER_POSITION,
        to: STATION_POSITION,
        time: { kind: 'now' },
        modes: ['bus'],
      },
      origin: { name: 'My location', description: null },
      destination: createPlace(),
    },
  });
  await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));
  return app;
}

function suggestTicket(earliestCityTime: string) {
  return {
    suggestedTicket: {
      productId: 'timed-60',
      priceMinor: 400,
      earliestPurchase: toInstant(earliestCityTime),
    },
  };
}

describe('timeline', () => {
  it('fits the map to both ends of the route', async () => {
    await openJourney();

    expect(
      screen.getByLabelText('Map of the route').props.camera.fitPoints
    ).toEqual(expect.arrayContaining([RIDER_POSITION, STATION_POSITION]));
  });

  it('expands a walk into its steps', async () => {
    await openJourney();

    await pressButton('Walk 6 min · 420 m');

    const steps = screen
      .getAllByText(/^(Head|Turn) /)
      .map(step => step.props.children);
    expect(steps).toEqual([
      'Head north on Strada Mureșenilor',
      'Turn left onto the path',
    ]);
  });

  it('expands a bus leg into its stops', async () => {
    await openJourney();

    await pressButton('2 stops · 12 min');

    expect(screen.getByText('Patria')).toBeOnTheScreen();
  });

  it('says that a walk beyond the street data is an estimate', async () => {
    await openJourney({
      legs: [createWalkLeg({ isEstimated: true, steps: [] })],
    });

    expect(screen.getByText(/^Straight-line estimate/)).toBeOnTheScreen();
  });

  it('shows the wait between two buses', async () => {
    const secondLeg = createBusLeg({
      start: toInstant('10:10'),
      end: toInstant('10:20'),
    });

    await openJourney({ legs: [createBusLeg(), secondLeg] });

    expect(screen.getByText('Arrive 10:06 · wait 4 min')).toBeOnTheScreen();
  });

  it('shows a delay that arose after the search', async () => {
    api.setResponse('GET /journeys', {
      items: [createJourney({ legs: [createBusLeg({ delaySec: 180 })] })],
    });

    await openJourney();

    expect(await screen.findByText('3 min late')).toBeOnTheScreen();
  });

  it('warns when the planner no longer offers the journey', async () => {
    api.setResponse('GET /journeys', {
      items: [createJourney({ id: 'next-bus' })],
    });

    await openJourney();

    expect(
      await screen.findByRole('button', { name: 'See other journeys' })
    ).toBeOnTheScreen();
  });

  it('opens Bikes on the start station', async () => {
    serveStations(api, [
      createStation(),
      createStation({ stationId: 'sfatului', name: 'Piața Sfatului' }),
    ]);
    await openJourney({ legs: [createBikeLeg()] });

    await pressButton('Find bike');

    expect(
      await screen.findByRole('heading', { name: 'Piața Sfatului' })
    ).toBeOnTheScreen();
  });
});

describe('ticket', () => {
  it('sends a guest to Sign-in', async () => {
    await openJourney({}, { isGuest: true });

    await pressButton(BUY_BUTTON);

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  it('opens the purchase with the suggested product chosen', async () => {
    await openJourney();

    await pressButton(BUY_BUTTON);

    expect(
      await screen.findByRole('radio', { name: /60-minute ticket/ })
    ).toBeChecked();
  });

  it('says when to buy a ticket that would run out if bought now', async () => {
    await openJourney(suggestTicket('09:46'));

    expect(screen.getByText('Buy your ticket after 09:46')).toBeOnTheScreen();
  });

  it('does not preselect a ticket that would run out', async () => {
    await openJourney(suggestTicket('09:46'));

    await pressButton('Buy ticket');

    expect(
      await screen.findByRole('radio', { name: /60-minute ticket/ })
    ).not.toBeChecked();
  });

  it('offers the ticket once the time to buy has come', async () => {
    const app = await openJourney(suggestTicket('09:46'));

    await app.advanceTime(5 * 60_000);

    expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeOnTheScreen();
  });

  it('says when no ticket fits', async () => {
    await openJourney({ suggestedTicket: null });

    expect(
      screen.getByText('No single ticket covers this whole journey.')
    ).toBeOnTheScreen();
  });

  it('shows the ticket that already covers the journey', async () => {
    serveTickets(api, { active: [createTicket()] });

    await openJourney();

    expect(
      await screen.findByText('Your ticket covers this journey')
    ).toBeOnTheScreen();
  });

  it('shows the pass that already covers the journey', async () => {
    serveTickets(api, { subscriptions: [createSubscription()] });

    await openJourney();

    expect(
      await screen.findByText('Your pass covers this journey')
    ).toBeOnTheScreen();
  });

  it('does not count a ticket that expires before the last stop', async () => {
    serveTickets(api, {
      active: [createTicket({ validUntil: toInstant('10:05') })],
    });

    await openJourney();

    expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeOnTheScreen();
  });

  it('does not count a pass that lacks a fare zone on the way', async () => {
    serveTickets(api, { subscriptions: [createSubscription()] });

    await openJourney({ fareZones: ['urban', 'airport'] });

    expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeOnTheScreen();
  });

  it('cannot be bought offline', async () => {
    const app = await openJourney();

    await app.updatePhone({ isOnline: false });

    expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeDisabled();
  });
});
