import type { Page, Route } from '@playwright/test';
import type { ParkingZone } from '../../packages/mobile/src/services/generated';
import {
  createDriver,
  generatePlate,
  PARKING_LINK as link,
  requestSession,
  startSession,
  waitForZone,
} from '../support/parking';
import { getPayButton } from '../support/tickets';
import { expect, test } from './fixtures';

const ZONE_BOUNDARY = { lat: 45.85955, lon: 24.96588 };
const OUTSIDE_ZONES = { lat: 45.8591, lon: 24.94063 };
const CONTINUE_LABEL = /^Continu. ·/;

/** Zone C1 has weekday hours, so its real state depends on when the capture runs. */
function overrideZoneHours(
  page: Page,
  changeInMinutes: number,
  zone: Partial<ParkingZone>
) {
  const nextChangeAt = new Date(Date.now() + changeInMinutes * 60_000);
  return page.route('**/api/parking/zones/C1', async route => {
    const response = await route.fetch();
    const original = (await response.json()) as ParkingZone;
    await route.fulfill({
      response,
      json: { ...original, ...zone, nextChangeAt },
    });
  });
}

test('payment', async ({ page, phone, createRider, t, captureScreen }) => {
  const rider = await createRider({ cardBehaviour: 'approve' });
  await rider.api.post('/vehicles', { plate: 'MAB1234', label: 'Golf' });
  await rider.api.post('/vehicles', { plate: generatePlate(), label: 'Dacia' });
  await phone.launchApp({ rider, link });
  await waitForZone(page);
  await captureScreen('form');

  await page.getByText('Dacia').click();
  await captureScreen('vehicle-choice');
  await page.getByRole('dialog').getByText('Dacia').click();

  await page.getByRole('button', { name: CONTINUE_LABEL }).click();
  await captureScreen('confirmation');
  await getPayButton(page, t).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen('paid');
});

test('location', async ({ page, phone, createRider, t, captureScreen }) => {
  const rider = await createRider(createDriver());
  await phone.launchApp({ rider, link, coordinates: ZONE_BOUNDARY });
  await waitForZone(page);
  await captureScreen('near-boundary');

  await phone.updateSettings({ coordinates: null, location: 'inaccurate' });
  await page.getByText(t('parking.zone.warnings.poor_accuracy')).waitFor();
  await captureScreen('poor-accuracy');

  await phone.updateSettings({
    coordinates: OUTSIDE_ZONES,
    location: 'allowed',
  });
  await page.getByText(t('parking.zone.outside')).waitFor();
  await captureScreen('outside-zones');

  await phone.updateSettings({ location: 'denied' });
  await page.getByText(t('parking.zone.locationMessage')).waitFor();
  await captureScreen('location-denied');
});

test('typed zone', async ({ page, phone, createRider, t, captureScreen }) => {
  const sheet = page.getByRole('dialog');
  await overrideZoneHours(page, 24 * 60, {
    isFreeNow: true,
    durationLimit: { minutes: 0, reason: 'paid_hours' },
  });
  await phone.launchApp({ rider: await createRider(createDriver()), link });
  await page.getByRole('button', { name: /Centrul Vechi/ }).click();
  await sheet.getByText('Tineretului').waitFor();
  await captureScreen('zone-search');

  await sheet.getByRole('searchbox').fill('z9');
  await sheet.getByText(t('errors.parking_zone_not_found.title')).waitFor();
  await captureScreen('zone-not-found');

  await sheet.getByRole('searchbox').fill('c1');
  await sheet.getByText('Tineretului').click();
  await page.getByText(t('parking.free.title')).waitFor();
  await waitForZone(page);
  await captureScreen('free-now');

  await overrideZoneHours(page, 40, {
    isFreeNow: false,
    durationLimit: { minutes: 45, reason: 'paid_hours' },
  });
  await phone.updateSettings({ isOffline: true });
  await phone.updateSettings({ isOffline: false });
  await page.getByRole('radio', { name: '45 min' }).scrollIntoViewIfNeeded();
  await captureScreen('paid-hours-ending');

  await phone.updateSettings({ isOffline: true });
  await page.getByText(t('parking.form.offline')).scrollIntoViewIfNeeded();
  await captureScreen('form-offline');
});

test('guest', async ({ page, phone, captureScreen }) => {
  await phone.launchApp({ link });
  await waitForZone(page);
  await captureScreen('guest');
});

test('loading, error and no vehicle', async ({
  page,
  phone,
  createRider,
  t,
  captureScreen,
}) => {
  const vehiclesRoute = new Promise<Route>(resolve => {
    void page.route('**/api/vehicles', resolve, { times: 1 });
  });
  await phone.launchApp({ rider: await createRider(), link });
  const route = await vehiclesRoute;
  await captureScreen('loading');

  await route.abort();
  await captureScreen('error');

  await page.getByRole('button', { name: t('common.retry') }).click();
  await waitForZone(page);
  await captureScreen('no-vehicle');
});

test('plate in use', async ({ page, phone, createRider, t, captureScreen }) => {
  const driver = createDriver();
  await startSession(await createRider(driver));
  await phone.launchApp({ rider: await createRider(driver), link });
  await page.getByRole('button', { name: CONTINUE_LABEL }).click();
  await getPayButton(page, t).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('plate-in-use');
});

test('pending payment', async ({ page, phone, createRider, captureScreen }) => {
  const rider = await createRider({
    ...createDriver(),
    cardBehaviour: 'challenge',
  });
  await requestSession(rider);
  await phone.launchApp({ rider, link });
  await waitForZone(page);
  await captureScreen('pending');
});
