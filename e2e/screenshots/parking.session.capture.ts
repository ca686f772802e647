import type { Vehicle } from '../../packages/mobile/src/services/generated';
import {
  advanceSessions,
  createDriver,
  generatePlate,
  PARKING_LINK as link,
  startSession,
  waitForPayment,
  waitForZone,
} from '../support/parking';
import { getButton } from '../support/tickets';
import { test } from './fixtures';

test('per-minute session', async ({
  page,
  phone,
  createRider,
  t,
  captureScreen,
}) => {
  const rider = await createRider(createDriver());
  await startSession(rider, { zoneCode: 'B1' });
  await advanceSessions(rider, 12);
  await phone.launchApp({ rider, link });
  await page.getByText(t('parking.reminder.scheduled.hint')).waitFor();
  await captureScreen('active');

  await phone.updateSettings({ isOffline: true });
  await captureScreen('active-offline');
  await phone.updateSettings({ isOffline: false });

  await getButton(page, t('parking.extend.action')).click();
  await captureScreen('extend');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('parking.stop.action')).click();
  await captureScreen('stop');
  await getButton(page, t('parking.stop.confirm')).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('stopped');
});

test('two vehicles', async ({ page, phone, createRider, t, captureScreen }) => {
  const rider = await createRider(createDriver());
  const vehicle = await rider.api.post<Vehicle>('/vehicles', {
    plate: generatePlate(),
  });
  await startSession(rider, { durationMinutes: 120 });
  await advanceSessions(rider, 112);
  await startSession(rider, { vehicleId: vehicle.id });
  await phone.launchApp({ rider, link, notifications: 'blocked' });
  await page.getByRole('timer').waitFor();
  await captureScreen('ending-soon');

  await page.getByRole('button', { name: t('parking.extend.action') }).click();
  await captureScreen('maximum-reached');
  await page.getByText(t('parking.extend.acknowledge')).click();

  await page.getByRole('radio', { name: /^BV/ }).last().click();
  await page
    .getByText(t('parking.reminder.denied.hint'))
    .scrollIntoViewIfNeeded();
  await captureScreen('no-reminder');

  await page.getByText(t('parking.session.parkAnother')).click();
  await waitForZone(page);
  await captureScreen('park-another');
});

test('expiry', async ({ page, phone, createRider, t, captureScreen }) => {
  const rider = await createRider(createDriver());
  await startSession(rider);
  await page.clock.install();
  await phone.launchApp({ rider, link, notifications: 'inexact' });
  await page
    .getByText(t('parking.reminder.inexact.title'))
    .scrollIntoViewIfNeeded();
  await captureScreen('inexact-reminder');

  await phone.updateSettings({ isOffline: true });
  await page.clock.fastForward('35:00');
  const reminder = page.getByText(t('parking.reminder.notificationTitle'));
  await reminder.waitFor();
  await captureScreen('reminder');
  await reminder.click();

  await page.clock.fastForward('11:00');
  await page.getByRole('timer').waitFor({ state: 'hidden' });
  await captureScreen('expired-offline');
});

test('history', async ({ page, phone, createRider, t, captureScreen }) => {
  const historyLink = page.getByRole('button', {
    name: t('parking.history.title'),
  });
  const rider = await createRider(createDriver());
  await phone.launchApp({ rider, link });
  await historyLink.click();
  await page.getByText(t('parking.history.emptyTitle')).waitFor();
  await captureScreen('history-empty');
  await page.getByText(t('parking.history.emptyAction')).click();

  await startSession(rider, { durationMinutes: 90 });
  await advanceSessions(rider, 26 * 60);
  const sessionId = await startSession(rider, { zoneCode: 'B1' });
  await rider.api.post(`/parking/sessions/${sessionId}/extend`, {
    durationMinutes: 30,
    paymentMethodId: rider.paymentMethodId,
    expectedAmountMinor: 300,
  });
  await waitForPayment(rider, sessionId);
  await advanceSessions(rider, 52);
  await rider.api.post(`/parking/sessions/${sessionId}/stop`);
  await historyLink.click();
  const sessionRow = page.getByRole('button', { name: /^B1/ });
  await sessionRow.waitFor();
  await captureScreen('history');

  await sessionRow.click();
  await captureScreen('history-receipts');
});
