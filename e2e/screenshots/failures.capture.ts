import type { CardSetup } from '../../packages/mobile/src/services/generated';
import { createPhone } from '../support/phone';
import {
  getButton,
  purchaseProduct,
  startPurchase,
  TICKETS_LINK,
} from '../support/tickets';
import { test } from './fixtures';

test('crash', async ({ page, fontScale, t, captureScreen }) => {
  // The `phone` fixture would fail the test on the error that React logs.
  const phone = createPhone(page, { fontScale, hasSystemBars: true });
  await page.addInitScript(() => {
    const corruptStore = { state: { tickets: null }, version: 1 };
    localStorage.setItem('storage.tickets', JSON.stringify(corruptStore));
  });
  await phone.launchApp({ link: TICKETS_LINK });
  await getButton(page, t('common.crash.action')).waitFor();
  await captureScreen('crash');
});

test('expired session', async ({
  page,
  phone,
  createRider,
  t,
  captureScreen,
}) => {
  const rider = await createRider({ cardBehaviour: 'approve' });
  await purchaseProduct(rider);
  await phone.launchApp({ rider, link: TICKETS_LINK });
  await page.getByRole('timer').waitFor();
  await rider.api.post('/auth/sign-out', {
    refreshToken: rider.session.refreshToken,
  });

  await page.getByRole('tab', { name: t('tickets.segments.history') }).click();
  await page.getByText(t('auth.signIn.reason.expired')).waitFor();
  await captureScreen('session-expired');

  await getButton(page, t('common.close')).click();
  await page.getByRole('tab', { name: t('tickets.segments.active') }).click();
  await page.getByText(t('tickets.sync.signedOut')).waitFor();
  await captureScreen('session-expired-tickets');
});

test('card form failures', async ({
  page,
  phone,
  createRider,
  t,
  captureScreen,
}) => {
  await phone.launchApp({ rider: await createRider(), link: TICKETS_LINK });
  await startPurchase(page, t);
  // The connection drops after the form's URL arrives and before the form loads.
  await page.route(
    '**/api/card-setups',
    async route => {
      const response = await route.fetch();
      await phone.updateSettings({ isOffline: true });
      await route.fulfill({ response });
    },
    { times: 1 }
  );
  await getButton(page, t('wallet.cards.add')).click();
  await page.getByText(t('wallet.page.failed')).waitFor();
  await captureScreen('web-view');

  await page.route('**/api/card-setups/*', async route => {
    const setup = (await (await route.fetch()).json()) as CardSetup;
    const json: CardSetup = {
      ...setup,
      status: 'failed',
      failureReason: 'card_declined',
    };
    await route.fulfill({ json });
  });
  await phone.updateSettings({ isOffline: false });
  await page.getByText(t('wallet.cards.setupFailed')).waitFor();
  await captureScreen('card-not-saved');
});
