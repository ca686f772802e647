import { act, screen, waitFor } from '@testing-library/react-native';
import { createEndedRide } from '../../../../test/bikeFixtures';
import {
  createAuthSession,
  createId,
  createUser,
} from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';

const api = setUpMockApi();

function openSummaryOffline() {
  const ride = createEndedRide();
  return renderApp(api, {
    user: createUser(),
    route: 'RideSummary',
    params: { rideId: ride.id },
    phone: { isOnline: false },
    seedStores: ({ bikes }) => bikes.setState({ ride, isAcknowledged: true }),
  });
}

it('shows the stored ride offline', async () => {
  await openSummaryOffline();

  expect(screen.getByText('Piața Star')).toBeOnTheScreen();
});

it('hides the stored ride from the next user', async () => {
  const { session } = await openSummaryOffline();
  const user = createUser({ id: createId(999) });

  await act(() => session.startSession(createAuthSession({ user })));

  await waitFor(() =>
    expect(screen.queryByText('Piața Star')).not.toBeOnTheScreen()
  );
});
