import {
  getButton,
  getQrCode,
  purchaseProduct,
  runPaymentControl,
  TICKETS_LINK,
} from '../support/tickets';
import { test } from './fixtures';

test('without tickets', async ({
  page,
  phone,
  createRider,
  t,
  captureScreen,
}) => {
  const historyTab = page.getByRole('tab', {
    name: t('tickets.segments.history'),
  });
  await phone.launchApp({ link: TICKETS_LINK });
  await page.getByText(t('tickets.empty.title')).waitFor();
  await captureScreen('tab-guest');
  await phone.updateSettings({ isOffline: true });
  await captureScreen('tab-empty-offline');
  await historyTab.click();
  await captureScreen('history-guest');

  await page.route('**/api/tickets?segment=active', () => undefined);
  await phone.launchApp({
    rider: await createRider(),
    link: TICKETS_LINK,
    isOffline: false,
  });
  await historyTab.waitFor();
  await captureScreen('tab-loading');
  await historyTab.click();
  await captureScreen('history-empty');

  await page.route('**/api/tickets?segment=active', route => route.abort());
  await phone.restartApp(TICKETS_LINK);
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('tab-error');
});

test('valid tickets and a pass', async ({
  page,
  phone,
  createRider,
  t,
  captureScreen,
}) => {
  const rider = await createRider({ cardBehaviour: 'approve' });
  await purchaseProduct(rider, 'timed-60', 2);
  await purchaseProduct(rider, 'pass-30');
  await runPaymentControl(rider, 'expire-tickets', { remainingSeconds: 2840 });
  await phone.launchApp({ rider, link: TICKETS_LINK });
  const cards = page.getByRole('button', { name: t('tickets.showQr') });
  await cards.nth(1).waitFor();
  await captureScreen('tab-active');

  await cards.first().click();
  await getQrCode(page, t).waitFor();
  await captureScreen('view-ticket');
  await getButton(page, t('tickets.view.next')).click();
  await page
    .getByText(t('tickets.view.position', { position: 2, total: 2 }))
    .waitFor();
  await captureScreen('view-second-ticket');
  await getButton(page, t('common.close')).click();
  await cards.last().click();
  await captureScreen('view-pass');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('tickets.renewal.renew')).click();
  await captureScreen('pass-renewal');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('tickets.cancellation.action')).click();
  await captureScreen('pass-cancellation');
  await getButton(page, t('tickets.cancellation.action')).click();
  await getButton(page, t('tickets.renewal.resume')).waitFor();
  await captureScreen('pass-cancelled');
  await page.getByRole('alert').click();
  await getButton(page, t('tickets.renewal.resume')).click();
  await page.getByRole('alert').waitFor();

  await runPaymentControl(rider, 'fail-renewal');
  await runPaymentControl(rider, 'expire-tickets', { remainingSeconds: 240 });
  await phone.restartApp(TICKETS_LINK);
  await page.getByText(t('tickets.status.past_due')).waitFor();
  await captureScreen('tab-past-due');
  await phone.updateSettings({ isOffline: true });
  await captureScreen('tab-offline');
});

test('history', async ({ page, phone, createRider, t, captureScreen }) => {
  const rider = await createRider({ cardBehaviour: 'approve' });
  await purchaseProduct(rider, 'pass-30');
  await purchaseProduct(rider, 'urban-single', 3);
  await purchaseProduct(rider, 'metro-single');
  await runPaymentControl(rider, 'refund');
  await purchaseProduct(rider, 'timed-60');
  await runPaymentControl(rider, 'expire-tickets');
  await runPaymentControl(rider, 'expire-subscription');
  await phone.launchApp({ rider, link: TICKETS_LINK });
  await page.getByText(t('tickets.buyAgain')).waitFor();
  await captureScreen('tab-none-active');

  await page.getByRole('tab', { name: t('tickets.segments.history') }).click();
  await captureScreen('history');
  await page.getByText(t('tickets.status.expired')).last().click();
  await captureScreen('view-expired');
  await getButton(page, t('common.close')).click();
  await page.getByText(t('tickets.status.refunded')).click();
  await captureScreen('view-refunded');

  await purchaseProduct(rider, 'day');
  await getButton(page, t('common.close')).click();
  await page.getByRole('timer').waitFor();
  await captureScreen('tab-day-ticket');
  await page.getByRole('timer').click();
  await captureScreen('view-day-ticket');
});
