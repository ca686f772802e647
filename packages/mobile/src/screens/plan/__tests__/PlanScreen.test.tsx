import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { setUpMockApi } from '../../../../test/mockApi';
import {
  createBikeLeg,
  createJourney,
  createPlace,
  RIDER_POSITION,
} from '../../../../test/planFixtures';
import { renderApp } from '../../../../test/renderApp';

const api = setUpMockApi();

const JOURNEY_CARD = /^From \d/;

beforeEach(() => {
  api.setResponse('GET /journeys', { items: [createJourney()] });
});

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Starts with the railway station among the recent places, and chooses it. */
async function planToStation(phone = {}) {
  const recentPlaces = [
    createPlace(),
    createPlace({ name: 'Coresi', lat: 45.67 }),
  ];
  const app = await renderApp(api, {
    phone,
    seedStores: stores => stores.plan.setState({ recentPlaces }),
  });
  fireEvent.press(await screen.findByText('Gara Brașov'));
  return app;
}

async function expectLastQuery(expectedQuery: object) {
  await waitFor(() =>
    expect(api.listRequests('GET /journeys').at(-1)?.query).toMatchObject(
      expectedQuery
    )
  );
}

function toggleMode(name: string) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

describe('start', () => {
  it('centres the map on the rider', async () => {
    await renderApp(api);

    expect(screen.getByTestId('map').props.camera.center).toMatchObject(
      RIDER_POSITION
    );
  });

  it('centres on the new position when the rider asks', async () => {
    const app = await renderApp(api);
    await app.updatePhone({
      position: { lat: 45.7, lon: 25.6, accuracyMetres: 5 },
    });

    await pressButton('Centre on my location');

    expect(screen.getByTestId('map').props.camera.center.lat).toBe(45.7);
  });

  it('explains that planning needs a connection', async () => {
    await renderApp(api, { phone: { isOnline: false } });

    expect(
      await screen.findByText(
        "You're offline. Planning a journey needs a connection."
      )
    ).toBeOnTheScreen();
  });
});

describe('request', () => {
  it('leaves now from the current location, by every mode', async () => {
    await planToStation();
    await screen.findByLabelText(JOURNEY_CARD);

    expect(
      api.listRequests('GET /journeys').map(request => request.query)
    ).toEqual([
      {
        fromLat: '45.6427',
        fromLon: '25.5887',
        toLat: '45.6612',
        toLon: '25.6135',
        modes: 'bus,bike,walk',
      },
    ]);
  });

  it('swaps From and To', async () => {
    await planToStation();

    await pressButton('Swap From and To');

    await expectLastQuery({ fromLat: '45.6612', toLat: '45.6427' });
  });

  it('leaves out a mode that is switched off', async () => {
    await planToStation();

    toggleMode('Bike');

    await expectLastQuery({ modes: 'bus,walk' });
  });

  it('keeps the last mode switched on', async () => {
    await renderApp(api);

    ['Bus', 'Bike', 'Walk'].forEach(toggleMode);

    expect(screen.getByRole('checkbox', { name: 'Walk' })).toBeChecked();
  });

  it('departs at the next quarter hour after one step forward', async () => {
    await planToStation();

    await pressButton('Time: Now');
    await pressButton('Increase');
    await pressButton('Done');

    await expectLastQuery({
      time: '2027-01-11T07:45:00.000Z',
      arriveBy: 'false',
    });
  });

  it('arrives by the picked time tomorrow', async () => {
    await planToStation();

    await pressButton('Time: Now');
    fireEvent.press(await screen.findByRole('radio', { name: 'Arrive by' }));
    await pressButton(/change the time/);
    fireEvent(
      screen.getByTestId('date-time-picker'),
      'change',
      new Date('2027-01-11T16:30:00Z')
    );
    fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));
    await pressButton('Done');

    await expectLastQuery({
      time: '2027-01-12T16:30:00.000Z',
      arriveBy: 'true',
    });
  });

  it.each([
    ['ignores a drift of 30 m', 45.643, '45.6427'],
    ['follows a move of 250 m', 45.645, '45.645'],
  ])('%s', async (_behaviour, lat, expectedFromLat) => {
    const app = await planToStation();
    await app.updatePhone({
      position: { lat, lon: 25.5887, accuracyMetres: 5 },
    });

    toggleMode('Bike');

    await expectLastQuery({ modes: 'bus,walk', fromLat: expectedFromLat });
  });
});

describe('results', () => {
  it('reads a journey as one sentence', async () => {
    await planToStation();

    expect(await screen.findByLabelText(JOURNEY_CARD)).toHaveAccessibleName(
      'From 09:48 to 10:06, 18 min, walk 6 min, line 4, 420 m walk, 4.00 RON, Leave in 7 min'
    );
  });

  it('counts down to the time to leave', async () => {
    const app = await planToStation();
    const card = await screen.findByLabelText(JOURNEY_CARD);

    await app.advanceTime(7 * 60_000);

    expect(within(card).getByText('Leave now')).toBeOnTheScreen();
  });

  it('dates a journey that does not leave today', async () => {
    const journey = createJourney({
      departure: '2027-01-12T03:10:00Z',
      arrival: '2027-01-12T03:28:00Z',
    });
    api.setResponse('GET /journeys', { items: [journey] });

    await planToStation();

    expect(await screen.findByText('12 Jan, 05:10 – 05:28')).toBeOnTheScreen();
  });

  it('counts the bikes at the start station', async () => {
    api.setResponse('GET /journeys', {
      items: [createJourney({ legs: [createBikeLeg()] })],
    });

    await planToStation();

    expect(
      await screen.findByText('7 bikes at Piața Sfatului')
    ).toBeOnTheScreen();
  });

  it("draws the first journey in its line's colour", async () => {
    await planToStation();
    await screen.findByLabelText(JOURNEY_CARD);

    expect(screen.getByTestId('map').props.polylines.at(-1)).toMatchObject({
      color: '#7DA0C4',
      points: [
        { lat: 45.6456, lon: 25.5889 },
        { lat: 45.6605, lon: 25.6125 },
      ],
    });
  });

  it('opens a journey when it is tapped', async () => {
    await planToStation();

    await pressButton(JOURNEY_CARD);

    expect(await screen.findByText('to Terminal Gară')).toBeOnTheScreen();
  });

  it('returns to the form on Back', async () => {
    await planToStation();

    await pressButton('Back');

    expect(
      screen.getByLabelText('To: Search a place or stop')
    ).toBeOnTheScreen();
  });

  it('marks the journeys on screen as outdated when the phone goes offline', async () => {
    const app = await planToStation();
    await screen.findByLabelText(JOURNEY_CARD);

    await app.updatePhone({ isOnline: false });

    expect(
      screen.getByText("You're offline. Times are no longer updated.")
    ).toBeOnTheScreen();
  });
});

describe('without results', () => {
  it('suggests another time or other modes', async () => {
    api.setResponse('GET /journeys', { items: [] });

    await planToStation();

    expect(
      await screen.findByText('Try another time, or other ways to travel.')
    ).toBeOnTheScreen();
  });

  it('switches every mode on again', async () => {
    api.setResponse('GET /journeys', { items: [] });
    await planToStation();
    toggleMode('Bus');

    await pressButton('Use bus, bike and walk');

    expect(screen.getByRole('checkbox', { name: 'Bus' })).toBeChecked();
  });

  it.each([
    ['origin_outside_area', 'Change the starting point'],
    ['destination_outside_area', 'Change the destination'],
    ['same_origin_and_destination', 'Change the destination'],
    ['date_outside_timetable', 'Change the time'],
  ] as const)('answers %s with "%s"', async (code, name) => {
    api.setProblem('GET /journeys', 422, code);

    await planToStation();

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('retries after a failure', async () => {
    api.setProblem('GET /journeys', 503, 'planner_busy');
    await planToStation();
    await screen.findByText('Lots of people are planning right now');
    api.setResponse('GET /journeys', { items: [createJourney()] });

    await pressButton('Retry');

    expect(await screen.findByLabelText(JOURNEY_CARD)).toBeOnTheScreen();
  });
});

describe('with location denied', () => {
  const phone = { locationPermission: 'blocked' } as const;

  it('asks for a starting point', async () => {
    await planToStation(phone);

    expect(
      screen.getByLabelText('From: Choose a starting point')
    ).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    const app = await renderApp(api, { phone });

    await pressButton('Open settings');

    expect(app.device.links.openSettings).toHaveBeenCalledTimes(1);
  });

  it('plans once the rider has chosen a starting point', async () => {
    await planToStation(phone);

    fireEvent.press(screen.getByText('Coresi'));

    await expectLastQuery({ fromLat: '45.67', toLat: '45.6612' });
  });
});

describe('long-press', () => {
  async function dropPin() {
    await renderApp(api);
    fireEvent(screen.getByTestId('map'), 'longPress', {
      lat: 45.65,
      lon: 25.6,
    });
  }

  it('names the point', async () => {
    api.setResponse('GET /geocoding/reverse', {
      place: createPlace({ name: 'Strada Lungă 12' }),
    });

    await dropPin();

    expect(
      await screen.findByRole('heading', { name: 'Strada Lungă 12' })
    ).toBeOnTheScreen();
  });

  it('plans to the pressed point, not to the place that names it', async () => {
    api.setResponse('GET /geocoding/reverse', { place: createPlace() });
    await dropPin();
    await screen.findByText('Gara Brașov');

    await pressButton('Go here');

    await expectLastQuery({ toLat: '45.65', toLon: '25.6' });
  });

  it('can start from a point whose name could not be loaded', async () => {
    api.setProblem('GET /geocoding/reverse', 500, 'internal_error');
    await dropPin();

    await pressButton('Start here');

    expect(screen.getByLabelText('From: Dropped pin')).toBeOnTheScreen();
  });
});
