import { expect, test } from './support/fixtures';
import { createPlanScreen } from './support/planScreen';

test('acceptance 1: a guest plans a journey to a typed destination', async ({
  page,
  phone,
  t,
}) => {
  const plan = createPlanScreen(page, t);
  await phone.launchApp();

  await plan.choosePlace('to', 'gara', 'Gara Târgu Arin');

  await expect(plan.journeyCards.first()).toHaveAccessibleName(
    /, \d+\smin, .*(line \d+|cycle \d+\smin).*, [\d.]+\sk?m walk/
  );
});

test('acceptance 2: a guest resumes the purchase from a bus leg after signing in', async ({
  page,
  phone,
  createRider,
  t,
}) => {
  const plan = createPlanScreen(page, t);
  const rider = await createRider();
  await phone.launchApp();
  await plan.choosePlace('to', 'gara', 'Gara Târgu Arin');
  await page.getByRole('button', { name: 'line 1,' }).first().click();

  await page.getByRole('button', { name: 'Buy ticket · 4.00 RON' }).click();
  await page.getByLabel('E-mail', { exact: true }).fill(rider.email);
  await page.getByLabel('Password', { exact: true }).fill(rider.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(
    page.getByRole('radio', { name: '60-minute ticket' })
  ).toBeChecked();
});
