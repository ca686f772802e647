import { addBike, findStation, getStationLaunchOptions } from './support/bikes';
import { expect, test } from './support/fixtures';

test('acceptance 9: an unlock without a response fails after 20 s with no charge', async ({
  page,
  phone,
  createRider,
}) => {
  const rider = await createRider({ cardBehaviour: 'approve' });
  const station = await findStation();
  const bikeId = await addBike(station, 'no_response');
  await phone.launchApp({
    rider,
    ...getStationLaunchOptions(station),
    scannedCode: `drumo://bikes/${bikeId}`,
  });

  await page.getByRole('button', { name: 'Unlock' }).click();

  await expect(page.getByText('Unlocking your bike…')).toBeVisible();
  await expect(
    page.getByRole('dialog', { name: 'Unlock failed' })
  ).toContainText('No charge', { timeout: 35_000 });
  expect(await rider.api.get('/bikes/rides/current')).toMatchObject({
    latestRide: { status: 'failed', failureReason: 'timeout' },
  });
  expect(await rider.api.get('/orders')).toEqual({ items: [] });
});

test('a ride runs from the bike number to its receipt', async ({
  page,
  phone,
  createRider,
}) => {
  const rider = await createRider({ cardBehaviour: 'approve' });
  const station = await findStation();
  const bikeId = await addBike(station, 'confirm');
  await phone.launchApp({ rider, ...getStationLaunchOptions(station) });
  const sheet = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Enter bike number' }).click();
  await sheet.getByRole('textbox', { name: 'Bike number' }).fill(bikeId);
  await sheet.getByRole('button', { name: 'Unlock' }).click();
  await expect(page.getByText('Riding', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'End ride' }).click();
  await sheet.getByRole('button', { name: 'End ride here' }).click();
  await expect(page.getByLabel('Cost: 2.20 RON')).toBeVisible();

  await page.getByRole('button', { name: 'View receipt' }).click();
  await expect(
    page.getByText(`Bike ${bikeId} · ${station.name} – ${station.name}`)
  ).toBeVisible();
});
