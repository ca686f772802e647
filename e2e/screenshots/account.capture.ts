import { purchaseProduct } from '../support/tickets';
import { expect, test } from './fixtures';

const link = 'drumo://account';

test('guest', async ({ page, phone, t, captureScreen }) => {
  await phone.launchApp({ link });
  await expect(page.getByText(t('account.guest.message'))).toBeVisible();
  await captureScreen('guest');

  await page.getByRole('button', { name: t('legal.title') }).click();
  await captureScreen('terms');
  await page.getByRole('tab', { name: t('legal.privacy.title') }).click();
  await captureScreen('privacy');
  await page.getByRole('button', { name: t('common.back') }).click();

  await page
    .getByRole('button', { name: t('legal.attribution.title') })
    .click();
  await captureScreen('attribution');
  await page.getByRole('button', { name: t('common.back') }).click();

  await page.getByRole('button', { name: t('account.language') }).click();
  await captureScreen('language');
});

test('profile', async ({ page, phone, createRider, t, captureScreen }) => {
  const rider = await createRider({
    cardBehaviour: 'approve',
    plate: 'BV12ABC',
  });
  await phone.launchApp({ rider, link });
  await expect(page.getByText('4242')).toBeVisible();
  await captureScreen('rider');

  await page.getByRole('button', { name: rider.email }).click();
  await captureScreen('profile');

  await page.getByRole('button', { name: rider.email }).click();
  await page
    .getByRole('textbox', { name: t('account.email.newAddress') })
    .fill('ana.pop@example.org');
  await page
    .getByRole('textbox', { name: t('account.password.current') })
    .fill(rider.password);
  await captureScreen('change-email');

  await page.getByRole('button', { name: t('common.continue') }).click();
  await expect(page.getByText(t('account.email.pending.title'))).toBeVisible();
  await captureScreen('profile-pending-email');

  await page
    .getByRole('button', { name: t('account.password.change') })
    .click();
  await captureScreen('password');
});

test('sign-out', async ({ page, phone, createRider, t, captureScreen }) => {
  const signOutButton = page.getByRole('button', {
    name: t('account.signOut.action'),
  });
  const rider = await createRider({ cardBehaviour: 'approve' });
  await purchaseProduct(rider);
  await phone.launchApp({ rider, link });
  await signOutButton.click();
  await expect(
    page.getByText(t('account.signOut.ticketWarning', { count: 1 }))
  ).toBeVisible();
  await captureScreen('sign-out');

  await signOutButton.click();
  await captureScreen('signed-out');
});

test('vehicles', async ({ page, phone, createRider, t, captureScreen }) => {
  const plateField = page.getByRole('textbox', {
    name: t('account.vehicles.plate'),
  });
  const addButton = page.getByRole('button', {
    name: t('account.vehicles.add'),
  });
  const saveButton = page.getByRole('button', { name: t('common.save') });
  await phone.launchApp({ rider: await createRider(), link });
  await page.getByRole('button', { name: t('account.vehicles.title') }).click();
  await expect(addButton).toBeVisible();
  await captureScreen('vehicles-empty');

  await addButton.click();
  await captureScreen('add-vehicle');
  await plateField.fill('bv 12 abc');
  await page
    .getByRole('textbox', { name: t('account.vehicles.label') })
    .fill('Dacia');
  await saveButton.click();

  await addButton.click();
  await plateField.fill('BV-12-ABC');
  await saveButton.click();
  await expect(
    page.getByText(t('errors.vehicle_duplicate.title'))
  ).toBeVisible();
  await captureScreen('add-vehicle-duplicate');

  await plateField.fill('M-XY 1234');
  await saveButton.click();
  await expect(addButton).toBeVisible();
  await captureScreen('vehicles');

  await page.getByRole('button', { name: 'MXY1234' }).click();
  await captureScreen('remove-vehicle');
});
