import path from 'node:path';
import { test as baseTest } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
// Reanimated drives transitions from JavaScript, where Playwright cannot finish them.
const TRANSITION_DURATION_MS = 600;

interface CaptureFixtures {
  /** Writes `screenshots/<feature>/<name>.<variant>.png`. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = baseTest.extend<CaptureFixtures>({
  captureScreen: async ({ page }, use, { file, project }) => {
    const feature = path.basename(file).split('.')[0] ?? '';
    await use(async name => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          feature,
          `${name}.${project.name}.png`
        ),
      });
    });
  },
});

export { expect } from '@playwright/test';
