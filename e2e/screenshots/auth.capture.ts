import { waitForMailedLink } from '../support/mailbox';
import { expect, test } from './fixtures';

test.beforeEach(async ({ page, phone, t }) => {
  await phone.launchApp({ link: 'drumo://account' });
  await page.getByRole('button', { name: t('common.signIn') }).click();
});

test('sign-in', async ({ page, phone, t, captureScreen }) => {
  await captureScreen('sign-in');

  await page
    .getByRole('textbox', { name: t('auth.email') })
    .fill(`nobody.${Date.now()}@example.com`);
  await page
    .getByRole('textbox', { name: t('auth.password') })
    .fill('wrong-password');
  await page.getByRole('button', { name: t('common.signIn') }).click();
  await expect(
    page.getByText(t('errors.invalid_credentials.title'))
  ).toBeVisible();
  await captureScreen('sign-in-refused');

  await phone.updateSettings({ isOffline: true });
  await captureScreen('sign-in-offline');
});

test('sign-up', async ({ page, t, captureScreen }) => {
  await page
    .getByRole('button', { name: t('auth.signIn.createAccount') })
    .click();
  await captureScreen('sign-up');

  await page.getByRole('textbox', { name: t('auth.name') }).fill('Ana Pop');
  await page.getByRole('button', { name: t('auth.signUp.submit') }).click();
  await captureScreen('sign-up-invalid');

  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen('sign-up-discard');
});

test('sign-in link', async ({ page, phone, createRider, t, captureScreen }) => {
  const { email } = await createRider();
  await page
    .getByRole('button', { name: t('auth.signIn.forgotPassword') })
    .click();
  await page.getByRole('textbox', { name: t('auth.email') }).fill(email);
  await captureScreen('link-request');

  await page
    .getByRole('button', { name: t('auth.linkRequest.submit') })
    .click();
  await expect(page.getByText(t('auth.linkSent.title'))).toBeVisible();
  await captureScreen('link-sent');

  await page.route(
    '**/api/auth/link/verify',
    async route => {
      await captureScreen('link-verifying');
      await route.continue();
    },
    { times: 1 }
  );
  await phone.openLink('drumo://links/sign-in?token=unknown');
  await expect(page.getByText(t('errors.invalid_link.title'))).toBeVisible();
  await captureScreen('link-invalid');

  await phone.openLink(await waitForMailedLink(email, 'sign-in'));
  await expect(page.getByText(t('account.password.offer'))).toBeVisible();
  await captureScreen('link-new-password');

  await phone.openLink('drumo://links/sign-in?token=other');
  await captureScreen('link-already-signed-in');
});

test('e-mail confirmation', async ({
  page,
  phone,
  createRider,
  t,
  captureScreen,
}) => {
  const rider = await createRider();
  const unknownLink = 'drumo://links/confirm-email?token=unknown';
  await phone.openLink(unknownLink);
  await captureScreen('confirm-email-guest');

  await phone.launchApp({ rider, link: unknownLink });
  await expect(page.getByText(t('errors.invalid_link.title'))).toBeVisible();
  await captureScreen('confirm-email-invalid');

  await phone.openLink(await waitForMailedLink(rider.email, 'confirm-email'));
  await expect(page.getByText(t('auth.confirmEmail.doneTitle'))).toBeVisible();
  await captureScreen('confirm-email-done');
});
