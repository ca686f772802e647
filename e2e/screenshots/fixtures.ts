import path from 'node:path';
import { expect, test as baseTest } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
// Reanimated drives transitions from JavaScript, where Playwright cannot finish them.
const TRANSITION_DURATION_MS = 600;
const MAP_TIMEOUT_MS = 60_000;

interface CaptureFixtures {
  /** Writes `screenshots/<feature>/<name>.<variant>.png`. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = baseTest.extend<CaptureFixtures>({
  captureScreen: async ({ page }, use, { file, project }) => {
    const feature = path.basename(file).split('.')[0] ?? '';
    const drawingMaps = page
      .getByRole('group')
      .and(page.locator('[data-testid=map]:not([data-idle=true])'));
    await use(async name => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await expect(drawingMaps).toHaveCount(0, { timeout: MAP_TIMEOUT_MS });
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

export { expect };
