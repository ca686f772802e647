import { expect, test } from './support/fixtures';
import { createDriver, PARKING_LINK, startSession } from './support/parking';

test('acceptance 7: 45 minutes at 2.00 RON a step cost 6.00 RON, and payment starts the countdown', async ({
  page,
  phone,
  createRider,
}) => {
  await phone.launchApp({
    rider: await createRider(createDriver()),
    link: PARKING_LINK,
  });
  await expect(page.getByText('2.00 RON / 15 min · max 2 h')).toBeVisible();

  await page.getByRole('radio', { name: '45 min' }).click();
  await page.getByRole('button', { name: 'Continue · 6.00 RON' }).click();
  await page.getByRole('button', { name: 'Pay 6.00 RON' }).click();

  await expect(page.getByRole('timer')).toHaveText(/^44:\d\d$/);
});

test('acceptance 8: a 120-minute session cannot be extended', async ({
  page,
  phone,
  createRider,
}) => {
  const rider = await createRider(createDriver());
  await startSession(rider, { durationMinutes: 120 });
  await phone.launchApp({ rider, link: PARKING_LINK });

  await page.getByRole('button', { name: 'Extend' }).click();

  await expect(
    page.getByRole('dialog', { name: 'Maximum time reached' })
  ).toContainText('Zone A1 allows 2 h at most');
});

test('acceptance 12: an active parking session blocks deletion, with an explanation', async ({
  page,
  phone,
  createRider,
}) => {
  const rider = await createRider(createDriver());
  await startSession(rider);
  await phone.launchApp({ rider, link: 'drumo://account' });

  await page.getByRole('button', { name: 'Delete my data' }).click();

  await expect(page.getByText("You can't delete your data yet")).toBeVisible();
  await expect(page.getByText(/^Parking · BV \d\d \w{3}$/)).toBeVisible();
  await expect(rider.api.post('/me/deletion')).rejects.toThrow(
    'deletion_blocked'
  );
});
