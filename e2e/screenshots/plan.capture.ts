import type { Product } from '../../packages/mobile/src/services/generated';
import { createPlanScreen } from '../support/planScreen';
import { test as baseTest, expect } from './fixtures';

const SHEET_SETTLE_MS = 700;
/** A few minutes' walk from the sample town's main square. */
const OLD_TOWN = { lat: 45.8581, lon: 24.9581 };

const test = baseTest.extend<{
  plan: ReturnType<typeof createPlanScreen>;
  pressButton: (name: string | RegExp) => Promise<void>;
  expandSheet: () => Promise<void>;
}>({
  plan: ({ page, t }, use) => use(createPlanScreen(page, t)),
  pressButton: ({ page }, use) =>
    use(name => page.getByRole('button', { name }).first().click()),
  // A sheet whose content fits has nothing to expand.
  expandSheet: ({ page, t }, use) =>
    use(async () => {
      await page.waitForTimeout(SHEET_SETTLE_MS);
      const handle = page.getByRole('button', { name: t('plan.map.expand') });
      if (await handle.isVisible()) await handle.click();
    }),
  // The sheet settles first, and then the map fits the route above it.
  captureScreen: ({ page, captureScreen }, use) =>
    use(async name => {
      await page.getByTestId('map').last().waitFor();
      await page.waitForTimeout(SHEET_SETTLE_MS);

      await captureScreen(name);
    }),
});

test('search, results and detail', async ({
  phone,
  plan,
  t,
  pressButton,
  expandSheet,
  captureScreen,
}) => {
  await phone.launchApp();
  await captureScreen('first-launch');
  await phone.updateSettings({ coordinates: OLD_TOWN });

  await plan.openSearch('to');
  await captureScreen('search-start');
  await plan.sheet.getByRole('searchbox').fill('xyzzy');
  await expect(plan.sheet.getByText(t('plan.search.emptyTitle'))).toBeVisible();
  await captureScreen('search-empty');
  await plan.sheet.getByRole('searchbox').fill('gara');
  await expect(plan.sheet.getByText('Gara Târgu Arin')).toBeVisible();
  await captureScreen('search-results');

  await plan.pickPlace('arin plaza', 'Arin Plaza');
  await expect(plan.journeyCards.first()).toBeVisible();
  await captureScreen('results');
  await expandSheet();
  await captureScreen('results-expanded');

  await pressButton(t('plan.results.busLeg', { line: '3' }));
  await captureScreen('detail');
  await pressButton(/min · /);
  await expandSheet();
  await pressButton(/ · \d+\smin$/);
  await expandSheet();
  await captureScreen('detail-steps');
});

test('shortcuts, recent places and a pin', async ({
  page,
  phone,
  plan,
  t,
  pressButton,
  captureScreen,
}) => {
  await phone.launchApp();
  for (const name of ['Spitalul Județean', 'Gara Târgu Arin']) {
    await plan.choosePlace('to', name);
    await pressButton(t('common.back'));
  }
  await plan.openSearch('to');
  await plan.sheet.getByRole('button', { name: t('plan.home.label') }).click();
  await expect(
    plan.sheet.getByRole('heading', { name: t('plan.home.label') })
  ).toBeVisible();
  await plan.pickPlace('viilor 12', 'Strada Viilor 12');
  await captureScreen('search-saved');
  await pressButton(t('common.close'));
  await captureScreen('start');

  await page.mouse.click(120, 130, { delay: 900 });
  await captureScreen('pin');
});

test('a journey by bike', async ({ phone, plan, captureScreen }) => {
  await phone.launchApp();
  await plan.toggleModes('bus', 'walk');
  await plan.choosePlace('to', 'Policlinica Steagu');
  await plan.journeyCards.first().click();
  await captureScreen('detail-bike');
});

test('a journey tomorrow with a transfer', async ({
  phone,
  plan,
  t,
  pressButton,
  captureScreen,
}) => {
  await phone.launchApp();
  await plan.toggleModes('bike', 'walk');
  await plan.choosePlace('from', 'Cramă');
  await pressButton(t('plan.time.chipLabel', { value: '' }));
  await plan.sheet.getByRole('radio', { name: t('plan.time.arrive') }).click();
  await plan.sheet
    .getByRole('radio', { name: t('plan.time.tomorrow') })
    .click();
  await pressButton(t('plan.time.changeTime', { time: '' }));
  await plan.sheet.locator('input').fill('09:30');
  await captureScreen('time-sheet');

  await pressButton(t('common.done'));
  await plan.choosePlace('to', 'Policlinica Steagu');
  await expect(plan.journeyCards.first()).toBeVisible();
  await captureScreen('results-tomorrow');
  await plan.journeyCards.first().click();
  await captureScreen('detail-buy-later');
});

test('a journey that a ticket covers', async ({
  phone,
  plan,
  createRider,
  t,
  pressButton,
  captureScreen,
}) => {
  const rider = await createRider({ cardBehaviour: 'approve' });
  const { items } = await rider.api.get<{ items: Product[] }>('/products');
  const product = items.find(({ kind }) => kind === 'day');
  await rider.api.post('/orders', {
    productId: product?.id,
    quantity: 1,
    paymentMethodId: rider.paymentMethodId,
    expectedAmountMinor: product?.priceMinor,
  });

  await phone.launchApp({ rider });
  await plan.toggleModes('bike', 'walk');
  await plan.choosePlace('to', 'Arin Plaza');
  await pressButton(t('plan.results.busLeg', { line: '3' }));
  await captureScreen('detail-covered');
});

test('loading, empty and failed searches', async ({
  page,
  phone,
  plan,
  captureScreen,
}) => {
  const journeysUrl = '**/api/journeys?*';
  await phone.launchApp({ coordinates: { lat: 44.43, lon: 26.1 } });
  await plan.choosePlace('to', 'Arin Plaza');
  await captureScreen('outside-area');

  await page.route(journeysUrl, () => undefined);
  await phone.updateSettings({ coordinates: null });
  await captureScreen('loading');

  await page.route(journeysUrl, route =>
    route.fulfill({ json: { items: [] } })
  );
  await plan.toggleModes('walk');
  await captureScreen('no-routes');

  await page.route(journeysUrl, route => route.fulfill({ status: 503 }));
  await plan.toggleModes('bike');
  await captureScreen('error');
});

test('offline and without location', async ({
  page,
  phone,
  t,
  captureScreen,
}) => {
  await phone.launchApp({ location: 'denied' });
  await expect(page.getByText(t('plan.locationPrompt'))).toBeVisible();
  await captureScreen('location-denied');

  await phone.launchApp({ location: 'allowed' });
  await expect(page.getByTestId('map')).toHaveAttribute('data-idle', 'true');
  await phone.updateSettings({ isOffline: true });
  await captureScreen('offline');
});
