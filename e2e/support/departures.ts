import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Stop } from '../../packages/mobile/src/services/generated';
import { createApiClient } from './apiClient';

interface FeedChange {
  stopId: string;
  change: 'delay' | 'cancel' | 'alert';
  rowNumber?: number;
  delayMinutes?: number;
}

/** Returns the first result of `GET /stops?<queryString>`. */
export async function findStop(queryString: string): Promise<Stop> {
  const { items } = await createApiClient().get<{ items: Stop[] }>(
    `/stops?${queryString}`
  );
  if (!items[0]) throw new Error(`No stop matches ${queryString}`);
  return items[0];
}

export async function changeRealtimeFeed(change: FeedChange) {
  await createApiClient().post('/dev/transit/changes', change);
}

export async function resetRealtimeFeed() {
  await createApiClient().post('/dev/transit/reset');
}

export async function openDeparturesTab(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('common.tabs.Departures') }).click();
}

export async function openStop(page: Page, stop: Stop) {
  await page
    .getByRole('button', { name: stop.name })
    .filter({ hasText: stop.towards ?? stop.name })
    .filter({ has: page.getByText(stop.name, { exact: true }) })
    .first()
    .click();
}
