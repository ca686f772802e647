import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { User } from '../../packages/mobile/src/services/generated';
import { createI18n } from './appModules';
import { createPhone, type Phone } from './phone';
import { signUpRider, type Rider, type RiderOptions } from './riders';

export interface PhoneOptions {
  language: User['language'];
  fontScale: number;
}

interface Fixtures {
  phone: Phone;
  createRider: (options?: RiderOptions) => Promise<Rider>;
  /** Translates a key of the app into the project's language. */
  t: TFunction;
}

function collectConsoleErrors(page: Page): string[] {
  const messages: string[] = [];
  page.on('pageerror', error => messages.push(error.stack ?? error.message));
  page.on('console', message => {
    // Chromium logs each error status and dropped connection; the app handles those.
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkLog)
      messages.push(message.text());
  });
  return messages;
}

export const test = baseTest.extend<PhoneOptions & Fixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  baseURL: process.env.PREVIEW_URL,
  locale: ({ language }, use) => use(language === 'ro' ? 'ro-RO' : 'en-GB'),
  t: ({ language }, use) => use(createI18n(language).t),
  createRider: ({ language }, use) =>
    use(options => signUpRider(language, options)),
  phone: async ({ page, fontScale }, use) => {
    const consoleErrors = collectConsoleErrors(page);
    await use(createPhone(page, { fontScale, hasSystemBars: true }));
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});

export { expect };
