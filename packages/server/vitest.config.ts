import { defineConfig } from 'vitest/config';

const processOptions = {
  env: { TZ: 'UTC' },
  // The journey planner's worker threads inherit this loader for TypeScript.
  execArgv: ['--import', 'tsx'],
};

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.ts',
    projects: [
      {
        test: {
          ...processOptions,
          name: 'server',
          include: ['test/**/*.test.ts'],
          exclude: ['test/reference/**'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          ...processOptions,
          name: 'reference',
          include: ['test/reference/**/*.test.ts'],
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
