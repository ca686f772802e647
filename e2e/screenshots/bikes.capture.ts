import type { BikeStationList } from '../../packages/mobile/src/services/generated';
import {
  findStation,
  getStationLaunchOptions,
  startRide,
} from '../support/bikes';
import { getButton } from '../support/tickets';
import { expect, test } from './fixtures';

const STATIONS_URL = '**/api/bikes/stations';

test('stations', async ({ page, phone, t, captureScreen }) => {
  const stationsByCaptureName = {
    station: await findStation(),
    'station-closed': await findStation(station => !station.isRenting),
    'station-empty': await findStation(
      station => station.isRenting && station.bikesAvailable === 0
    ),
    'station-outdated': await findStation(
      station => Date.parse(station.lastReported ?? '') < Date.now() - 300_000
    ),
  };
  await phone.launchApp({ link: 'drumo://bikes' });
  await expect(
    page.getByText(stationsByCaptureName.station.name)
  ).toBeVisible();
  await captureScreen('nearest-stations');

  for (const [name, { stationId }] of Object.entries(stationsByCaptureName)) {
    await phone.openLink(`drumo://bikes?stationId=${stationId}`);
    await captureScreen(name);
  }
  await phone.updateSettings({ isOffline: true });
  await captureScreen('station-offline');
  await phone.updateSettings({ isOffline: false });

  await page
    .getByRole('button', { name: t('common.close'), exact: true })
    .click();
  await page.mouse.move(160, 200);
  for (let step = 0; step < 3; step += 1) {
    await page.mouse.wheel(0, 500);
    await page.waitForTimeout(500);
  }
  await captureScreen('clusters');

  await page.getByRole('button', { name: t('plan.map.expand') }).click();
  await captureScreen('station-list');
});

test('stations without data', async ({ page, phone, t, captureScreen }) => {
  await phone.launchApp({ link: 'drumo://bikes', location: 'denied' });
  await expect(page.getByText(t('bikes.stations.noLocation'))).toBeVisible();
  await captureScreen('location-denied');

  await page.route(STATIONS_URL, async route => {
    const list = (await (await route.fetch()).json()) as BikeStationList;
    await route.fulfill({ json: { ...list, items: [] } });
  });
  await phone.launchApp({ link: 'drumo://bikes', location: 'allowed' });
  await expect(page.getByText(t('bikes.stations.emptyTitle'))).toBeVisible();
  await captureScreen('stations-empty');

  await page.route(STATIONS_URL, route =>
    route.fulfill({
      status: 503,
      json: { code: 'bike_stations_unavailable', detail: '' },
    })
  );
  await phone.restartApp('drumo://bikes');
  await expect(
    page.getByText(t('errors.bike_stations_unavailable.title'))
  ).toBeVisible();
  await captureScreen('stations-error');

  await page.route(STATIONS_URL, () => undefined);
  await phone.restartApp('drumo://bikes');
  await expect(page.getByText(t('bikes.stations.nearest'))).toBeVisible();
  await captureScreen('stations-loading');
});

test('guest without a card', async ({
  page,
  phone,
  createRider,
  t,
  captureScreen,
}) => {
  const { email, password } = await createRider();
  await phone.launchApp(getStationLaunchOptions(await findStation()));

  await getButton(page, t('bikes.unlock.action')).click();
  await page.getByRole('textbox', { name: t('auth.email') }).fill(email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(password);
  await getButton(page, t('common.signIn')).click();
  const sheet = page.getByRole('dialog', { name: t('wallet.cards.add') });
  await expect(sheet.locator('iframe')).toBeVisible();
  await captureScreen('add-card');

  await sheet.getByRole('button', { name: t('common.close') }).click();
  await captureScreen('station-after-sign-in');
});

test('scanner', async ({ page, phone, createRider, t, captureScreen }) => {
  const station = await findStation();
  const otherRider = await createRider({ cardBehaviour: 'approve' });
  const otherRide = await startRide(otherRider, station, 'confirm');
  const rider = await createRider({ cardBehaviour: 'approve' });
  await phone.launchApp({ rider, ...getStationLaunchOptions(station) });
  const unlockButton = page.getByRole('button', {
    name: t('bikes.unlock.action'),
  });

  await unlockButton.click();
  await expect(page.getByText(t('bikes.scanner.instruction'))).toBeVisible();
  await captureScreen('scanner');
  await phone.updateSettings({ scannedCode: 'WIFI:S:Cafe;;' });
  await captureScreen('scanner-foreign-code');
  await phone.updateSettings({ scannedCode: otherRide.bikeId });
  await expect(page.getByText(t('errors.bike_in_use.title'))).toBeVisible();
  await captureScreen('scanner-refusal');
  await phone.updateSettings({ scannedCode: '', camera: 'missing' });
  await captureScreen('camera-unavailable');

  await page
    .getByRole('button', { name: t('common.close'), exact: true })
    .click();
  await phone.updateSettings({ camera: 'blocked' });
  await unlockButton.click();
  await captureScreen('camera-denied');

  await page
    .getByRole('button', { name: t('bikes.unlock.enterNumber') })
    .click();
  await page.getByRole('dialog').getByRole('textbox').fill('1042');
  await captureScreen('bike-number');
});
