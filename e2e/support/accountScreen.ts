import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Rider } from './riders';

/** Signs in with the password, starting on a guest's Account screen. */
export async function signInFromAccount(
  page: Page,
  t: TFunction,
  rider: Rider
): Promise<void> {
  const signInButton = page.getByRole('button', { name: t('common.signIn') });
  await signInButton.click();
  await page.getByRole('textbox', { name: t('auth.email') }).fill(rider.email);
  await page
    .getByRole('textbox', { name: t('auth.password') })
    .fill(rider.password);
  await signInButton.click();
}
