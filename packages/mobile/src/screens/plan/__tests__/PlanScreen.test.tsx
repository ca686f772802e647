import { fireEvent, screen } from '@testing-library/react-native';
import { setUpMockApi } from '../../../../test/mockApi';
import {
  expectLastQuery,
  JOURNEY_CARD,
  planToStation,
  toggleMode,
} from '../../../../test/planActions';
import {
  createJourney,
  createPlace,
  RIDER_POSITION,
} from '../../../../test/planFixtures';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';

const api = setUpMockApi();

beforeEach(() => {
  api.setResponse('GET /journeys', { items: [createJourney()] });
});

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
    await planToStation(api);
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
    await planToStation(api);

    await pressButton('Swap From and To');

    await expectLastQuery(api, { fromLat: '45.6612', toLat: '45.6427' });
  });

  it('leaves out a mode that is switched off', async () => {
    await planToStation(api);

    toggleMode('Bike');

    await expectLastQuery(api, { modes: 'bus,walk' });
  });

  it('keeps the last mode switched on', async () => {
    await renderApp(api);

    ['Bus', 'Bike', 'Walk'].forEach(toggleMode);

    expect(screen.getByRole('checkbox', { name: 'Walk' })).toBeChecked();
  });

  it('departs at the next quarter hour after one step forward', async () => {
    await planToStation(api);

    await pressButton('Time: Now');
    await pressButton('Increase');
    await pressButton('Done');

    await expectLastQuery(api, {
      time: '2027-01-11T07:45:00.000Z',
      arriveBy: 'false',
    });
  });

  it('arrives by the picked time tomorrow', async () => {
    await planToStation(api);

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

    await expectLastQuery(api, {
      time: '2027-01-12T16:30:00.000Z',
      arriveBy: 'true',
    });
  });

  it.each([
    ['ignores a drift of 30 m', 45.643, '45.6427'],
    ['follows a move of 250 m', 45.645, '45.645'],
  ])('%s', async (_behaviour, lat, expectedFromLat) => {
    const app = await planToStation(api);
    await app.updatePhone({
      position: { lat, lon: 25.5887, accuracyMetres: 5 },
    });

    toggleMode('Bike');

    await expectLastQuery(api, { modes: 'bus,walk', fromLat: expectedFromLat });
  });
});

describe('with location denied', () => {
  const phone = { locationPermission: 'blocked' } as const;

  it('asks for a starting point', async () => {
    await planToStation(api, phone);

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
    await planToStation(api, phone);

    fireEvent.press(screen.getByText('Coresi'));

    await expectLastQuery(api, { fromLat: '45.67', toLat: '45.6612' });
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

    await expectLastQuery(api, { toLat: '45.65', toLon: '25.6' });
  });

  it('can start from a point whose name could not be loaded', async () => {
    api.setProblem('GET /geocoding/reverse', 500, 'internal_error');
    await dropPin();

    await pressButton('Start here');

    expect(screen.getByLabelText('From: Dropped pin')).toBeOnTheScreen();
  });
});
