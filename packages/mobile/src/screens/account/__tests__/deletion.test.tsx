import { screen } from '@testing-library/react-native';
import { createId, createUser, NOW } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { openLink, pressButton } from '../../../../test/userActions';

const api = setUpMockApi();
const erasureAt = '2027-01-25T07:41:00.000Z';
const ride = {
  kind: 'ride',
  id: createId(3),
  productName: null,
  plate: null,
  endsAt: null,
};
const parking = {
  ...ride,
  kind: 'parking',
  id: createId(4),
  plate: 'BV12ABC',
  endsAt: '2027-01-11T08:13:00.000Z',
};
const ticket = {
  ...ride,
  kind: 'ticket',
  id: createId(5),
  productName: { en: '60-minute ticket', ro: 'Bilet de 60 de minute' },
  endsAt: '2027-01-11T08:28:00.000Z',
};

function setStatus(overrides = {}) {
  api.setResponse('GET /me/deletion', {
    blockers: [],
    forfeitedDayCount: 0,
    unpaidRide: null,
    ...overrides,
  });
}

async function openDeletion(status = {}) {
  setStatus(status);
  const app = await renderApp(api, { route: 'DeleteData', user: createUser() });
  await screen.findByText('Erased within 30 days');
  return app;
}

async function confirmDeletion() {
  await pressButton('Delete my data');
  await pressButton('Yes, delete my data');
}

describe('while blocked', () => {
  it('names the blockers and when to try again', async () => {
    await openDeletion({ blockers: [parking, ticket] });

    expect(
      screen.getByText(
        'You still have an active parking session and a valid ticket. Try again after 10:28.'
      )
    ).toBeOnTheScreen();
  });

  it('names no time during a ride', async () => {
    await openDeletion({ blockers: [ticket, ride] });

    expect(
      screen.getByText(/Try again once they have ended/)
    ).toBeOnTheScreen();
  });

  it('disables the request', async () => {
    await openDeletion({ blockers: [ticket] });

    expect(
      screen.getByRole('button', { name: 'Delete my data' })
    ).toBeDisabled();
  });

  it('links to a blocker', async () => {
    await openDeletion({ blockers: [parking] });

    await pressButton(/Parking · BV 12 ABC/);

    expect(screen.getByRole('tab', { name: 'Parking' })).toBeSelected();
  });
});

describe('a request', () => {
  it('confirms how many subscription days are given up', async () => {
    await openDeletion({ forfeitedDayCount: 12 });

    await pressButton('Delete my data');

    expect(screen.getByLabelText('Delete your data?')).toHaveTextContent(
      /You give up 12 paid days/
    );
  });

  it('offers an unpaid ride for payment', async () => {
    await openDeletion({ unpaidRide: { id: createId(6), amountMinor: 460 } });

    expect(
      screen.getByRole('button', { name: 'Pay for the ride' })
    ).toBeEnabled();
  });

  it('is disabled offline', async () => {
    const app = await openDeletion();

    await app.updatePhone({ isOnline: false });

    expect(
      screen.getByRole('button', { name: 'Delete my data' })
    ).toBeDisabled();
  });

  it('shows a blocker that appeared after the screen opened', async () => {
    await openDeletion();
    api.setProblem('POST /me/deletion', 409, 'deletion_blocked');
    setStatus({ blockers: [ticket] });

    await confirmDeletion();

    expect(await screen.findByText('Active until 10:28')).toBeOnTheScreen();
  });

  it('shows the erasure date once accepted', async () => {
    api.setResponse('POST /me/deletion', { erasureAt }, 202);
    await openDeletion();

    await confirmDeletion();

    expect(
      await screen.findByText(/erased on 25 January 2027/)
    ).toBeOnTheScreen();
  });
});

describe('while a request is pending', () => {
  const user = createUser({ deletionRequestedAt: NOW, erasureAt });

  it('offers only withdrawing and signing out, even after a deep link', async () => {
    const app = await renderApp(api, { user });

    await openLink(app.device, 'drumo://tickets');

    const labels = screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel);
    expect(labels).toEqual(['Keep my account', 'Sign out']);
  });

  it('opens the app after a withdrawal', async () => {
    api.setResponse('DELETE /me/deletion', createUser());
    await renderApp(api, { user });

    await pressButton('Keep my account');

    expect(await screen.findByRole('tab', { name: 'Plan' })).toBeSelected();
  });
});
