import { screen, within } from '@testing-library/react-native';
import { setUpMockApi } from '../../../../test/mockApi';
import {
  JOURNEY_CARD,
  planToStation,
  toggleMode,
} from '../../../../test/planActions';
import { createBikeLeg, createJourney } from '../../../../test/planFixtures';
import { pressButton } from '../../../../test/userActions';

const api = setUpMockApi();

beforeEach(() => {
  api.setResponse('GET /journeys', { items: [createJourney()] });
});

describe('results', () => {
  it('reads a journey as one sentence', async () => {
    await planToStation(api);

    expect(await screen.findByLabelText(JOURNEY_CARD)).toHaveAccessibleName(
      'From 09:48 to 10:06, 18 min, walk 6 min, line 4, 420 m walk, 4.00 RON, Leave in 7 min'
    );
  });

  it('counts down to the time to leave', async () => {
    const app = await planToStation(api);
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

    await planToStation(api);

    expect(await screen.findByText('12 Jan, 05:10 – 05:28')).toBeOnTheScreen();
  });

  it('counts the bikes at the start station', async () => {
    api.setResponse('GET /journeys', {
      items: [createJourney({ legs: [createBikeLeg()] })],
    });

    await planToStation(api);

    expect(
      await screen.findByText('7 bikes at Piața Sfatului')
    ).toBeOnTheScreen();
  });

  it("draws the first journey in its line's colour", async () => {
    await planToStation(api);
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
    await planToStation(api);

    await pressButton(JOURNEY_CARD);

    expect(await screen.findByText('to Terminal Gară')).toBeOnTheScreen();
  });

  it('returns to the form on Back', async () => {
    await planToStation(api);

    await pressButton('Back');

    expect(
      screen.getByLabelText('To: Search a place or stop')
    ).toBeOnTheScreen();
  });

  it('marks the journeys on screen as outdated when the phone goes offline', async () => {
    const app = await planToStation(api);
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

    await planToStation(api);

    expect(
      await screen.findByText('Try another time, or other ways to travel.')
    ).toBeOnTheScreen();
  });

  it('switches every mode on again', async () => {
    api.setResponse('GET /journeys', { items: [] });
    await planToStation(api);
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

    await planToStation(api);

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('retries after a failure', async () => {
    api.setProblem('GET /journeys', 503, 'planner_busy');
    await planToStation(api);
    await screen.findByText('Lots of people are planning right now');
    api.setResponse('GET /journeys', { items: [createJourney()] });

    await pressButton('Retry');

    expect(await screen.findByLabelText(JOURNEY_CARD)).toBeOnTheScreen();
  });
});
