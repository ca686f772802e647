// Each project is one variant in which every screen and state is captured.
import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/baseConfig';
import type { PhoneOptions } from '../support/fixtures';

export default defineConfig<PhoneOptions>(baseConfig, {
  testMatch: '*.capture.ts',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light-en', use: { colorScheme: 'light', language: 'en' } },
    { name: 'light-ro', use: { colorScheme: 'light', language: 'ro' } },
    { name: 'dark-en', use: { colorScheme: 'dark', language: 'en' } },
    { name: 'dark-ro', use: { colorScheme: 'dark', language: 'ro' } },
    {
      name: 'small',
      use: { language: 'ro', viewport: { width: 320, height: 568 } },
    },
    { name: 'large-text', use: { language: 'ro', fontScale: 2 } },
  ],
});
