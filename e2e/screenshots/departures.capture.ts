import type { Route } from '@playwright/test';
import type {
  City,
  DepartureBoard,
} from '../../packages/mobile/src/services/generated';
import { createApiClient } from '../support/apiClient';
import {
  changeRealtimeFeed,
  findStop,
  openDeparturesTab,
  openStop,
  resetRealtimeFeed,
} from '../support/departures';
import { expect, test } from './fixtures';

const STOPS_URL = '**/api/stops?*';
const DEPARTURES_URL = '**/api/departures?*';
const DAY_MS = 86_400_000;

async function findCentralStop() {
  const { centre } = await createApiClient().get<City>('/city');
  return findStop(`lat=${centre?.lat}&lon=${centre?.lon}`);
}

function leavePending() {}

function dropConnection(route: Route) {
  return route.abort();
}

test.afterEach(resetRealtimeFeed);

test('stops and departures', async ({ page, phone, t, captureScreen }) => {
  const stop = await findCentralStop();
  await changeRealtimeFeed({ stopId: stop.id, change: 'cancel', rowNumber: 5 });
  await changeRealtimeFeed({
    stopId: stop.id,
    change: 'delay',
    delayMinutes: 2,
  });
  await phone.launchApp({
    coordinates: { lat: stop.lat + 0.0005, lon: stop.lon },
  });
  await openDeparturesTab(page, t);
  await expect(page.getByTestId('line-badge').first()).toBeVisible();
  await captureScreen('nearby');

  await page.getByRole('searchbox').fill('piata');
  await captureScreen('search');
  await page.getByRole('searchbox').fill('xyzzy');
  await expect(page.getByText(t('departures.search.emptyTitle'))).toBeVisible();
  await captureScreen('search-empty');
  await page.getByRole('searchbox').clear();

  await openStop(page, stop);
  await page
    .getByRole('button', { name: t('departures.favourites.add') })
    .click();
  await captureScreen('stop');

  await phone.updateSettings({ isOffline: true });
  await captureScreen('stop-offline');
  await changeRealtimeFeed({ stopId: stop.id, change: 'alert' });
  await phone.updateSettings({ isOffline: false });
  await expect(page.getByText(/Stop moved|Stație mutată/).last()).toBeVisible();
  await captureScreen('stop-alert');

  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen('favourites');
  await page.route(DEPARTURES_URL, dropConnection);
  await openStop(page, stop);
  await expect(
    page.getByText(t('departures.board.refreshFailed'))
  ).toBeVisible();
  await captureScreen('stop-refresh-failed');
});

test('tab without stops', async ({ page, phone, t, captureScreen }) => {
  await page.route(STOPS_URL, leavePending);
  await phone.launchApp();
  await openDeparturesTab(page, t);
  await captureScreen('loading');

  await page.route(STOPS_URL, dropConnection);
  await phone.updateSettings({ coordinates: { lat: 44.43, lon: 26.1 } });
  const retryButton = page.getByRole('button', { name: t('common.retry') });
  await expect(retryButton).toBeVisible();
  await captureScreen('error');

  await page.unroute(STOPS_URL);
  await retryButton.click();
  await expect(page.getByText(t('departures.nearby.emptyTitle'))).toBeVisible();
  await captureScreen('nearby-empty');

  await phone.updateSettings({ location: 'denied' });
  await expect(
    page.getByText(t('departures.nearby.withoutLocation'))
  ).toBeVisible();
  await captureScreen('location-denied');

  await phone.updateSettings({ isOffline: true });
  await captureScreen('offline');
});

test('stop without departures', async ({ page, phone, t, captureScreen }) => {
  const stop = await findCentralStop();
  const tomorrow = new Date(Date.now() + DAY_MS).toISOString();
  const board = await createApiClient().get<DepartureBoard>(
    `/departures?stopId=${encodeURIComponent(stop.id)}&time=${tomorrow}`
  );
  const createBoardHandler =
    (changes: Partial<DepartureBoard>) => (route: Route) =>
      route.fulfill({ json: { ...board, time: new Date(), ...changes } });
  const problem = {
    status: 404,
    code: 'stop_not_found',
    title: 'Not Found',
    detail: '',
  };
  const handlersByCaptureName = {
    'stop-error': dropConnection,
    'stop-end-of-day': createBoardHandler({}),
    'stop-no-service': createBoardHandler({ items: [] }),
    'stop-timetable-expired': createBoardHandler({
      items: [],
      isTimetableExpired: true,
    }),
    'stop-removed': (route: Route) =>
      route.fulfill({ status: 404, json: problem }),
  };

  await page.route(DEPARTURES_URL, leavePending);
  await phone.launchApp();
  await openDeparturesTab(page, t);
  await openStop(page, stop);
  await captureScreen('stop-loading');

  await phone.restartApp();
  await openDeparturesTab(page, t);
  for (const [name, handleRoute] of Object.entries(handlersByCaptureName)) {
    await page.route(DEPARTURES_URL, handleRoute);
    await openStop(page, stop);
    await captureScreen(name);
    await page.getByRole('button', { name: t('common.back') }).click();
  }
});
