import { fireEventAsync, screen } from '@testing-library/react-native';
import { createId } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { openPaymentSheet } from '../../../../test/openPaymentSheet';
import {
  createCard,
  createSecondCard,
  serveCards,
} from '../../../../test/paymentFixtures';
import { pressButton } from '../../../../test/userActions';

const api = setUpMockApi();
const SETUP = {
  id: createId(140),
  status: 'pending',
  formUrl: 'https://processor.example/form',
  paymentMethodId: null,
  failureReason: null,
};
const SETUP_ROUTE = `GET /card-setups/${SETUP.id}` as const;

async function openCardForm() {
  serveCards(api, []);
  api.setResponse('POST /card-setups', SETUP, 201);
  api.setResponse(SETUP_ROUTE, SETUP);
  await openPaymentSheet(api);
  await pressButton('Add a card');
  await screen.findByTestId('web-view');
}

it('skips an expired default card', async () => {
  serveCards(api, [
    createCard({ expiryStatus: 'expired' }),
    createSecondCard(),
  ]);

  await openPaymentSheet(api);

  expect(await screen.findByLabelText('Mastercard 4444')).toBeOnTheScreen();
});

it('returns to the summary with the chosen card', async () => {
  serveCards(api, [createCard(), createSecondCard()]);
  await openPaymentSheet(api);

  await pressButton('Change card');
  await fireEventAsync.press(await screen.findByText('Mastercard 4444'));

  expect(await screen.findByLabelText('Mastercard 4444')).toBeOnTheScreen();
});

it('selects a card as soon as the processor has saved it', async () => {
  await openCardForm();

  const card = createSecondCard();
  serveCards(api, [createCard(), card]);
  api.setResponse(SETUP_ROUTE, {
    ...SETUP,
    status: 'succeeded',
    paymentMethodId: card.id,
  });

  expect(await screen.findByLabelText('Mastercard 4444')).toBeOnTheScreen();
});

it('says when the processor refused to save the card', async () => {
  await openCardForm();

  api.setResponse(SETUP_ROUTE, {
    ...SETUP,
    status: 'failed',
    failureReason: 'card_declined',
  });

  expect(await screen.findByText("The card wasn't saved")).toBeOnTheScreen();
});
