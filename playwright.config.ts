import { defineConfig } from '@playwright/test';

import { launchOptions } from './tools/samples/browser';

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 360, height: 800 },
    locale: 'en-US',
    actionTimeout: 15_000,
  },
});
