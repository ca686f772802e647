import { randomUUID } from 'node:crypto';
import type {
  DeletionBlocker,
  DeletionStatus,
} from '../../packages/mobile/src/services/generated';
import { signInFromAccount } from '../support/accountScreen';
import { expect, test } from './fixtures';

const link = 'drumo://account';
const STATUS_URL = '**/api/me/deletion';

function createBlocker(
  minutesLeft: number,
  fields: Partial<DeletionBlocker>
): DeletionBlocker {
  const endsAt = new Date(Date.now() + minutesLeft * 60_000).toISOString();
  return {
    kind: 'ticket',
    id: randomUUID(),
    productName: null,
    plate: null,
    endsAt,
    ...fields,
  };
}

test('before a request', async ({
  page,
  phone,
  createRider,
  t,
  captureScreen,
}) => {
  const deleteButton = page.getByRole('button', { name: t('deletion.title') });
  const status: DeletionStatus = {
    blockers: [
      createBlocker(32, { kind: 'parking', plate: 'BV12ABC' }),
      createBlocker(47, {
        productName: { en: '60-minute ticket', ro: 'Bilet de 60 de minute' },
      }),
    ],
    forfeitedDayCount: 21,
    unpaidRide: { id: randomUUID(), amountMinor: 460 },
  };
  await page.route(STATUS_URL, route => route.fulfill({ status: 503 }));
  await phone.launchApp({ rider: await createRider(), link });
  await deleteButton.click();
  await expect(
    page.getByText(t('errors.service_unavailable.title'))
  ).toBeVisible();
  await captureScreen('error');

  await page.route(STATUS_URL, route => route.fulfill({ json: status }));
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(
    page.getByText(t('errors.deletion_blocked.title'))
  ).toBeVisible();
  await captureScreen('blocked');

  await phone.updateSettings({ isOffline: true });
  await captureScreen('offline');

  status.blockers = [];
  await phone.updateSettings({ isOffline: false });
  await expect(deleteButton).toBeEnabled();
  await captureScreen('warnings');

  await deleteButton.click();
  await captureScreen('confirmation-warnings');
});

test('a request', async ({ page, phone, createRider, t, captureScreen }) => {
  const rider = await createRider();
  const deleteButton = page.getByRole('button', { name: t('deletion.title') });
  await phone.launchApp({ rider, link });
  await deleteButton.click();
  await expect(page.getByText(t('deletion.introduction'))).toBeVisible();
  await captureScreen('allowed');

  await deleteButton.click();
  await captureScreen('confirmation');

  await page
    .getByRole('button', { name: t('deletion.confirm.action') })
    .click();
  await expect(page.getByText(t('deletion.requested.title'))).toBeVisible();
  await captureScreen('requested');

  await phone.restartApp(link);
  await signInFromAccount(page, t, rider);
  await expect(page.getByText(t('deletion.pending.message'))).toBeVisible();
  await captureScreen('pending');
});
