import { fireEvent, screen } from '@testing-library/react-native';
import {
  createBoard,
  createDeparture,
  getInstantAfterMinutes,
} from '../../../../test/departuresFixtures';
import { NOW } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../../helpers/time';
import type { Departure, DepartureBoard } from '../../../services/generated';

const api = setUpMockApi();
const STOP_ROUTE = {
  route: 'StopDetail',
  params: { stopId: 'node/1' },
} as const;

const LATE_DEPARTURE = createDeparture(8, {
  realtime: true,
  scheduledTime: getInstantAfterMinutes(6),
});

async function renderBoard(board: Partial<DepartureBoard> = {}, phone = {}) {
  api.setResponse('GET /departures', createBoard(board));
  const app = await renderApp(api, { ...STOP_ROUTE, phone });
  await screen.findByRole('heading', { name: 'Teatrul Dramatic' });
  return app;
}

describe('a departure', () => {
  it.each<[string, Departure]>([
    ['Now, scheduled', createDeparture(0.5)],
    ['in 1 minute, live', createDeparture(1.9, { realtime: true })],
    ['in 60 minutes, scheduled', createDeparture(60)],
    ['at 10:42, scheduled', createDeparture(61)],
    ['tomorrow, at 05:41, scheduled', createDeparture(20 * 60)],
    ['Wednesday, at 05:41, scheduled', createDeparture(44 * 60)],
    ['in 8 minutes, live, 2 min late', LATE_DEPARTURE],
    [
      'in 4 minutes, live, 1 min early',
      createDeparture(4, {
        realtime: true,
        scheduledTime: getInstantAfterMinutes(5),
      }),
    ],
    [
      'in 4 minutes, cancelled',
      createDeparture(4, { realtime: true, cancelled: true }),
    ],
    [
      'in 4 minutes, scheduled, Platform 3',
      createDeparture(4, { platformCode: '3' }),
    ],
  ])('reads as "%s"', async (expected, departure) => {
    await renderBoard({ items: [departure] });

    expect(
      screen.getByLabelText(`Bus 6 to Saturn, ${expected}`)
    ).toBeOnTheScreen();
  });

  it('shows its scheduled time struck through when it is late', async () => {
    await renderBoard({ items: [LATE_DEPARTURE] });

    expect(screen.getByText('09:47')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  it('is struck through when it is cancelled', async () => {
    await renderBoard({ items: [createDeparture(7, { cancelled: true })] });

    expect(screen.getByText('7 min')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  it("counts from the server's time when the phone's clock is wrong", async () => {
    await renderBoard({}, { wallTimeMs: Date.parse(NOW) + 3 * HOUR_MS });

    expect(screen.getByText('4 min')).toBeOnTheScreen();
  });

  it('counts down and leaves the list between refreshes', async () => {
    const app = await renderBoard({
      items: [createDeparture(0.2), createDeparture(4)],
    });

    await app.advanceTime(MINUTE_MS);

    expect(screen.getByLabelText(/^Bus 6/)).toHaveTextContent(/3 min/);
  });

  it('falls back to its scheduled time once the prediction is 90 s old', async () => {
    const app = await renderBoard({ items: [LATE_DEPARTURE] });

    await app.advanceTime(91_000);

    expect(
      screen.getByLabelText('Bus 6 to Saturn, in 4 minutes, scheduled')
    ).toBeOnTheScreen();
  });
});

describe('the stop screen', () => {
  it.each<[string, Partial<DepartureBoard>]>([
    ['towards Patria · 780 m', {}],
    [
      'Roadworks',
      {
        alerts: [
          {
            id: '1',
            title: { ro: 'Lucrări', en: 'Roadworks' },
            description: null,
          },
        ],
      },
    ],
    [
      'No more departures today. These are the next ones.',
      { items: [createDeparture(20 * 60)] },
    ],
    ['Nothing leaves this stop in the next 7 days.', { items: [] }],
    ['The timetable has expired', { items: [], isTimetableExpired: true }],
  ])('says "%s"', async (expected, board) => {
    await renderBoard(board);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows the age of its times', async () => {
    const app = await renderBoard();

    await app.advanceTime(8000);

    expect(screen.getByText('Updated 8 s ago')).toBeOnTheScreen();
  });

  it('replaces the times with an explanation while offline', async () => {
    const app = await renderBoard();

    await app.updatePhone({ isOnline: false });

    expect(screen.getByText(/^Departures need a connection/)).toBeOnTheScreen();
    expect(screen.queryByText('4 min')).toBeNull();
  });

  it('says that a stop has left the timetable', async () => {
    api.setProblem('GET /departures', 404, 'stop_not_found');

    await renderApp(api, STOP_ROUTE);

    expect(
      await screen.findByText('This stop is no longer in the timetable')
    ).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    api.setProblem('GET /departures', 500, 'internal_error');
    await renderApp(api, STOP_ROUTE);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.setResponse('GET /departures', createBoard());

    fireEvent.press(retryButton);

    expect(await screen.findByText('4 min')).toBeOnTheScreen();
  });
});
