import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getCardForm,
  getPayButton,
  getQrCode,
  listOrderStatuses,
  runPaymentControl,
  startPurchase,
  TICKETS_LINK,
} from './support/tickets';

test('a guest signs up, adds a card, pays and shows the ticket offline', async ({
  page,
  phone,
  t,
}) => {
  await phone.launchApp({ link: TICKETS_LINK });
  await startPurchase(page, t);

  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Pop');
  await page
    .getByRole('textbox', { name: 'E-mail' })
    .fill(`${randomUUID()}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Create account').click();

  await getButton(page, 'Add a card').click();
  const cardForm = getCardForm(page);
  await cardForm.getByLabel('Card number').fill('4242 4242 4242 4242');
  await cardForm.getByLabel('Expiry date').fill('12/40');
  await cardForm.getByLabel('Security code').fill('123');
  await cardForm.getByRole('button', { name: 'Save card' }).click();
  await getPayButton(page, t).click();
  await expect(getQrCode(page, t)).toBeVisible();

  await phone.updateSettings({ isOffline: true });
  await phone.restartApp(TICKETS_LINK);

  await expect(page.getByTestId('qr-code')).toBeVisible();
});

test('a passed challenge ends with the ticket on screen', async ({
  page,
  phone,
  createRider,
  t,
}) => {
  const rider = await createRider({ cardBehaviour: 'challenge' });
  await phone.launchApp({ rider, link: TICKETS_LINK });
  await startPurchase(page, t);
  await getPayButton(page, t).click();

  await page.frameLocator('iframe').getByText('Approve payment').click();

  await expect(getQrCode(page, t)).toBeVisible();
});

test('a dismissed challenge cancels the order', async ({
  page,
  phone,
  createRider,
  t,
}) => {
  const rider = await createRider({ cardBehaviour: 'challenge' });
  await phone.launchApp({ rider, link: TICKETS_LINK });
  await startPurchase(page, t);
  await getPayButton(page, t).click();
  await page.frameLocator('iframe').getByText('Approve payment').waitFor();

  await getButton(page, 'Close').click();

  await expect(page.getByRole('alert')).toContainText('Payment cancelled');
  expect(await listOrderStatuses(rider)).toEqual(['failed']);
});

test('an app killed in mid-payment restarts on its ticket, charged once', async ({
  page,
  phone,
  createRider,
  t,
}) => {
  const rider = await createRider({ cardBehaviour: 'approve' });
  await runPaymentControl(rider, 'gateway', { mode: 'hold_payments' });
  await phone.launchApp({ rider, link: TICKETS_LINK });
  await startPurchase(page, t);
  // The request reaches the server, and its response never reaches the app.
  await page.route('**/api/orders', route => route.fetch(), { times: 1 });
  await getPayButton(page, t).click();
  await expect.poll(() => listOrderStatuses(rider)).toEqual(['created']);

  await phone.killApp();
  await runPaymentControl(rider, 'gateway', { mode: 'normal' });
  await phone.restartApp();

  await expect(getQrCode(page, t)).toBeVisible();
  expect(await listOrderStatuses(rider)).toEqual(['paid']);
});
