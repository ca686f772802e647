// The settings that the tests and the screenshot captures share.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import type { PhoneOptions } from './fixtures';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name))
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: set CHROMIUM_PATH to its executable'
    );
  }
  return executablePath;
}

// Workers inherit the variable, so each concurrent run has one output directory.
process.env.E2E_RUN_ID ??= String(process.pid);

export const baseConfig = defineConfig<PhoneOptions>({
  globalSetup: path.join(import.meta.dirname, 'globalSetup.ts'),
  outputDir: path.join(
    import.meta.dirname,
    '../test-results',
    process.env.E2E_RUN_ID
  ),
  reporter: 'list',
  // Tests switch the stand-ins of the one server that they share.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Bucharest',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
