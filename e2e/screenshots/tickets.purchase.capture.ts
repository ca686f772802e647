import type { Route } from '@playwright/test';
import {
  getButton,
  getCardForm,
  getPayButton,
  runPaymentControl,
  startPurchase,
  TICKETS_LINK,
} from '../support/tickets';
import { test } from './fixtures';

test('catalogue and payment sheet', async ({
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
  await runPaymentControl(rider, 'cards', { behaviour: 'decline' });
  await phone.launchApp({ rider, link: TICKETS_LINK });
  await getButton(page, t('tickets.buy')).click();
  await getButton(page, t('common.increase')).click();
  await captureScreen('purchase');

  await page.getByText(t('tickets.purchase.buyTickets', { count: 2 })).click();
  await captureScreen('payment');
  await getButton(page, t('wallet.payment.changeCard')).click();
  await captureScreen('payment-cards');
  await page.getByRole('radio', { name: '9995' }).click();
  await getPayButton(page, t).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('payment-declined');
  await page.getByRole('alert').click();

  await getButton(page, t('wallet.payment.changeCard')).click();
  await page.getByRole('radio', { name: '3222' }).click();
  await getPayButton(page, t).click();
  await page.frameLocator('iframe').getByRole('button').first().waitFor();
  await captureScreen('payment-challenge');
  await getButton(page, t('common.close')).click();
  await page.getByRole('alert').click();

  await page.getByRole('radio').last().click();
  await captureScreen('purchase-pass');
  await page.getByText(t('tickets.purchase.buyPass')).click();
  await captureScreen('payment-pass');
  await phone.updateSettings({ isOffline: true });
  await captureScreen('payment-offline');
});

test('first card', async ({ page, phone, createRider, t, captureScreen }) => {
  await phone.launchApp({ rider: await createRider(), link: TICKETS_LINK });
  await startPurchase(page, t);
  await captureScreen('payment-no-card');

  await getButton(page, t('wallet.cards.add')).click();
  await getCardForm(page).getByRole('button').first().waitFor();
  await captureScreen('payment-card-form');
});

test('payment problems', async ({
  page,
  phone,
  createRider,
  t,
  captureScreen,
}) => {
  const rider = await createRider({ cardBehaviour: 'approve' });
  await runPaymentControl(rider, 'gateway', { mode: 'down' });
  await phone.launchApp({ rider, link: TICKETS_LINK });
  await startPurchase(page, t);
  await getPayButton(page, t).click();
  await page.getByText(t('errors.sales_unavailable.title')).waitFor();
  await captureScreen('payment-unavailable');

  await runPaymentControl(rider, 'gateway', { mode: 'hold_payments' });
  await page.route('**/api/orders', route => route.abort(), { times: 1 });
  await getPayButton(page, t).click();
  await page.getByText(t('wallet.payment.unanswered.title')).waitFor();
  await captureScreen('payment-unanswered');

  await getButton(page, t('wallet.payment.retry')).click();
  await page.getByText(t('wallet.payment.delayed.title')).waitFor();
  await captureScreen('payment-delayed');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.back')).click();
  await page.getByText(t('tickets.status.pending')).waitFor();
  await captureScreen('tab-pending');
});

test('price change', async ({ page, phone, createRider, t, captureScreen }) => {
  await page.route('**/api/products', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      '"priceMinor":400',
      '"priceMinor":350'
    );
    await route.fulfill({ response, body });
  });
  await phone.launchApp({
    rider: await createRider({ cardBehaviour: 'approve' }),
    link: TICKETS_LINK,
  });
  await startPurchase(page, t);

  await page.unroute('**/api/products');
  await getPayButton(page, t).click();
  await page.getByText(t('errors.price_changed.title')).waitFor();
  await captureScreen('payment-price-changed');
});

test('catalogue states', async ({ page, phone, t, captureScreen }) => {
  const responses = {
    loading: () => undefined,
    error: (route: Route) => route.abort(),
    empty: (route: Route) => route.fulfill({ json: { items: [] } }),
  };

  for (const [state, handleRoute] of Object.entries(responses)) {
    await page.route('**/api/products', handleRoute);
    await phone.launchApp({ link: TICKETS_LINK });
    await getButton(page, t('tickets.buy')).click();
    await captureScreen(`purchase-${state}`);
  }
});
