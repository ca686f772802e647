import {
  changeRealtimeFeed,
  findStop,
  openDeparturesTab,
  openStop,
  resetRealtimeFeed,
} from './support/departures';
import { expect, test } from './support/fixtures';

test.afterEach(resetRealtimeFeed);

test('acceptance 10: a changed time shows as live after 30 s', async ({
  page,
  phone,
  t,
}) => {
  // No vehicle reports yet for the sixth departure from a two-line terminal.
  const stop = await findStop('query=gradina+zoologica');
  const rows = page.getByRole('group');
  const delayedRow = rows.filter({ hasText: '7 min late' });
  await page.clock.install();
  await phone.launchApp({ coordinates: { lat: stop.lat, lon: stop.lon } });
  await openDeparturesTab(page, t);
  await openStop(page, stop);
  await expect(rows.nth(5)).toContainText('scheduled');

  await changeRealtimeFeed({
    stopId: stop.id,
    change: 'delay',
    rowNumber: 6,
    delayMinutes: 7,
  });
  await expect(delayedRow).toHaveCount(0);
  await page.clock.fastForward(30_000);

  await expect(delayedRow.getByText('live', { exact: true })).toBeVisible();
});
