import { screen } from '@testing-library/react-native';
import { createId, createUser, NOW } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { createCard, createOrder } from '../../../../test/paymentFixtures';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';
import type { Receipt } from '../../../services/generated';

const api = setUpMockApi();
const ORDER = createOrder();
const RECEIPT: Receipt = {
  orderId: ORDER.id,
  number: 'DR-000001',
  type: 'ticket',
  issuedAt: NOW,
  seller: { name: 'City Transport SA', taxId: 'RO123456', address: 'Brașov' },
  lines: ORDER.lines,
  details: null,
  totalMinor: 400,
  currency: 'RON',
  vatPercent: 19,
  vatMinor: 64,
  card: createCard(),
  refunds: [],
};

function renderReceipts(items = [ORDER]) {
  api.setResponse('GET /orders', { items });
  return renderApp(api, {
    user: createUser(),
    tab: 'Tickets',
    route: 'Receipts',
  });
}

async function openReceipt(receipt = RECEIPT) {
  api.setResponse(`GET /orders/${ORDER.id}/receipt`, receipt);
  await renderReceipts();
  await pressButton(/60-minute ticket/);
}

it('explains an empty list', async () => {
  await renderReceipts([]);

  expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
});

it('shows the VAT that was stored on the order', async () => {
  await openReceipt();

  expect(await screen.findByText('VAT included (19%)')).toBeOnTheScreen();
  expect(screen.getByText('0.64 RON')).toBeOnTheScreen();
});

it('shows a partial refund that is still on its way', async () => {
  await openReceipt({
    ...RECEIPT,
    refunds: [
      {
        id: createId(150),
        amountMinor: 150,
        status: 'pending',
        createdAt: NOW,
      },
    ],
  });

  expect(await screen.findByText('Partly refunded')).toBeOnTheScreen();
  expect(screen.getByText('On its way to your card')).toBeOnTheScreen();
});

it('e-mails the PDF on request', async () => {
  api.setResponse(`POST /orders/${ORDER.id}/receipt/email`, undefined, 202);
  await openReceipt();

  await pressButton('E-mail me the PDF');

  expect(
    await screen.findByText("We're sending it to ana@example.com.")
  ).toBeOnTheScreen();
});
