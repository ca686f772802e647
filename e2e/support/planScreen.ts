// Drives the Plan tab as a rider does.
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export function createPlanScreen(page: Page, t: TFunction) {
  const sheet = page.getByRole('dialog');
  // A card's label starts with its two clock times.
  const journeyCards = page.getByRole('button', {
    name: /\d\d:\d\d.*\d\d:\d\d/,
  });

  async function openSearch(field: 'from' | 'to') {
    const name = new RegExp(`^${t(`plan.${field}.label`)}: `);
    await page.getByRole('button', { name }).click();
  }

  async function pickPlace(query: string, name: string) {
    await sheet.getByRole('searchbox').fill(query);
    await sheet.getByRole('button', { name }).first().click();
  }

  async function choosePlace(
    field: 'from' | 'to',
    query: string,
    name = query
  ) {
    await openSearch(field);
    await pickPlace(query, name);
  }

  async function toggleModes(...modes: ('bus' | 'bike' | 'walk')[]) {
    for (const mode of modes) {
      await page
        .getByRole('checkbox', { name: t(`plan.modes.${mode}`) })
        .click();
    }
  }

  return {
    sheet,
    journeyCards,
    openSearch,
    pickPlace,
    choosePlace,
    toggleModes,
  };
}
