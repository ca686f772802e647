import { screen } from '@testing-library/react-native';
import { createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import {
  createCard,
  createSecondCard,
  serveCards,
} from '../../../../test/paymentFixtures';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';

const api = setUpMockApi();
const REMOVAL_ROUTE = `DELETE /payment-methods/${createCard().id}` as const;

function renderCards(cards = [createCard()]) {
  serveCards(api, cards);
  return renderApp(api, {
    user: createUser(),
    tab: 'Tickets',
    route: 'PaymentMethods',
  });
}

async function openRemovalSheet() {
  await pressButton(/Visa 4242/);
  await pressButton('Remove card');
  await screen.findByText('Remove Visa 4242?');
}

it.each([
  ['expiring', 'Expires soon, 12/30'],
  ['expired', 'Expired 12/30'],
] as const)('marks an %s card', async (expiryStatus, expectedText) => {
  await renderCards([createCard({ expiryStatus })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('changes the default card', async () => {
  api.setHandler(
    `POST /payment-methods/${createSecondCard().id}/default`,
    () => {
      serveCards(api, [
        createCard({ isDefault: false }),
        createSecondCard({ isDefault: true }),
      ]);
      return { status: 204 };
    }
  );
  await renderCards([createCard(), createSecondCard()]);

  await pressButton(/Mastercard 4444/);
  await pressButton('Make default');

  expect(
    await screen.findByLabelText('Default card: Mastercard 4444')
  ).toBeOnTheScreen();
});

it('removes a card after a confirmation', async () => {
  api.setHandler(REMOVAL_ROUTE, () => {
    serveCards(api, []);
    return { status: 204 };
  });
  await renderCards();
  await openRemovalSheet();

  await pressButton('Remove card');

  expect(await screen.findByText('No cards yet')).toBeOnTheScreen();
});

it('warns before removing the only card that renews a pass', async () => {
  await renderCards([createCard({ renewsSubscription: true })]);

  await openRemovalSheet();

  expect(screen.getByText(/the next renewal will fail/)).toBeOnTheScreen();
});

it("shows the server's reason when a card cannot be removed", async () => {
  api.setProblem(REMOVAL_ROUTE, 409, 'card_in_use');
  await renderCards();
  await openRemovalSheet();

  await pressButton('Remove card');

  expect(
    await screen.findByText('Your bike ride needs this card')
  ).toBeOnTheScreen();
});
