import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { signInFromAccount } from './support/accountScreen';
import { expect, test } from './support/fixtures';
import { waitForMailedLink } from './support/mailbox';
import { getButton, getQrCode, purchaseProduct } from './support/tickets';

const link = 'drumo://account';

/** Judges the whole screen by the mean value of its green channel. */
async function getScreenScheme(page: Page) {
  const { data } = PNG.sync.read(await page.screenshot());
  let total = 0;
  for (let offset = 1; offset < data.length; offset += 4) {
    total += data.readUInt8(offset);
  }
  return total / (data.length / 4) < 80 ? 'dark' : 'light';
}

async function requestDeletion(page: Page) {
  await getButton(page, 'Delete my data').click();
  await expect(page.getByText('Erased within 30 days')).toBeVisible();
  await getButton(page, 'Delete my data').click();
  await getButton(page, 'Yes, delete my data').click();
  await expect(page.getByText("We've received your request")).toBeVisible();
}

test('acceptance 11: the dark theme applies at once and survives a restart', async ({
  page,
  phone,
}) => {
  const map = page.getByTestId('map').first();
  await phone.launchApp();
  await expect(map).toHaveAttribute('data-idle', 'true');
  expect(await getScreenScheme(page)).toBe('light');

  await getButton(page, 'Account').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  expect(await getScreenScheme(page)).toBe('dark');
  await expect(map).toHaveAttribute('data-color-scheme', 'dark');

  await getButton(page, 'Back').click();
  for (const name of ['Plan', 'Departures', 'Tickets', 'Bikes', 'Parking']) {
    await page.getByRole('tab', { name }).click();
    await expect.poll(() => getScreenScheme(page), name).toBe('dark');
  }

  await phone.restartApp();
  await expect(map).toHaveAttribute('data-idle', 'true');
  expect(await getScreenScheme(page)).toBe('dark');
});

test('a mailed link signs in and returns to where Sign-in was opened', async ({
  page,
  phone,
  createRider,
}) => {
  const { email } = await createRider();
  await phone.launchApp({ link });
  await getButton(page, 'Sign in').click();
  await getButton(page, 'E-mail me a sign-in link').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Send the link').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();

  await phone.openLink(await waitForMailedLink(email, 'sign-in'));
  await getButton(page, 'Not now').click();

  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('a valid ticket blocks deletion, and the refusal links to it', async ({
  page,
  phone,
  createRider,
  t,
}) => {
  const rider = await createRider({ cardBehaviour: 'approve' });
  await purchaseProduct(rider);
  await phone.launchApp({ rider, link });

  await getButton(page, 'Delete my data').click();

  await expect(
    page.getByText('You still have a valid ticket. Try again after')
  ).toBeVisible();
  await expect(getButton(page, 'Delete my data')).toBeDisabled();
  await page.getByRole('button', { name: '60-minute ticket' }).click();
  await expect(getQrCode(page, t)).toBeVisible();
});

test('a deletion request ends the session and clears the phone', async ({
  page,
  phone,
  createRider,
}) => {
  const rider = await createRider({
    cardBehaviour: 'approve',
    plate: 'BV40DEL',
  });
  const { user, refreshToken } = rider.session;
  await phone.launchApp({ rider, link });

  await requestDeletion(page);

  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  for (const value of [user.id, user.name, user.email, refreshToken]) {
    expect(storedText).not.toContain(value);
  }
  await expect(rider.api.get('/me')).rejects.toThrow('returned 401');
});

test('signing in before the erasure lets the rider withdraw the request', async ({
  page,
  phone,
  createRider,
  t,
}) => {
  const rider = await createRider({ cardBehaviour: 'approve' });
  await phone.launchApp({ rider, link });
  await requestDeletion(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Account').click();

  await signInFromAccount(page, t, rider);
  await getButton(page, 'Keep my account').click();

  await getButton(page, 'Account').click();
  await expect(page.getByText('Visa 4242')).toBeVisible();
});
