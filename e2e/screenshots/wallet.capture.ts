import {
  getButton,
  purchaseProduct,
  runPaymentControl,
} from '../support/tickets';
import { test } from './fixtures';

const ACCOUNT_LINK = 'drumo://account';

test('empty wallet', async ({ page, phone, createRider, t, captureScreen }) => {
  await phone.launchApp({ rider: await createRider(), link: ACCOUNT_LINK });
  await page.getByText(t('wallet.cards.title')).click();
  await captureScreen('cards-empty');

  await getButton(page, t('common.back')).click();
  await phone.updateSettings({ isOffline: true });
  await page.getByText(t('wallet.receipts.title')).click();
  await captureScreen('receipts-offline');
  await phone.updateSettings({ isOffline: false });
  await page.getByText(t('wallet.receipts.emptyTitle')).waitFor();
  await captureScreen('receipts-empty');
});

test('cards and receipts', async ({
  page,
  phone,
  createRider,
  t,
  captureScreen,
}) => {
  const rider = await createRider({ cardBehaviour: 'approve' });
  await runPaymentControl(rider, 'cards', {
    behaviour: 'challenge',
    expiry: 'expiring',
  });
  await runPaymentControl(rider, 'cards', {
    behaviour: 'decline',
    expiry: 'expired',
  });
  await purchaseProduct(rider, 'pass-30');
  await purchaseProduct(rider, 'day');
  await runPaymentControl(rider, 'refund');
  await purchaseProduct(rider, 'timed-60', 2);
  await phone.launchApp({ rider, link: ACCOUNT_LINK });

  await page.getByText(t('wallet.cards.title')).click();
  await captureScreen('cards');
  await page.getByRole('button', { name: '3222' }).click();
  await captureScreen('card-actions');
  await getButton(page, t('common.close')).click();
  await page.getByRole('button', { name: '4242' }).click();
  await getButton(page, t('wallet.cards.remove')).click();
  await captureScreen('card-removal');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.back')).click();

  await page.getByText(t('wallet.receipts.title')).click();
  await page.getByText('2 ×').waitFor();
  await captureScreen('receipts');
  await page.getByText('2 ×').click();
  await page.getByText(t('wallet.receipt.number')).waitFor();
  await captureScreen('receipt');
  await getButton(page, t('common.back')).click();
  await page.getByText(t('wallet.receipt.status.refunded')).click();
  await page.getByText(t('wallet.receipt.refunds')).waitFor();
  await captureScreen('receipt-refunded');
});
