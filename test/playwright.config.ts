import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from '../bench/support/webApp';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  globalSetup: './browser/support/globalSetup.ts',
  fullyParallel: true,
  workers: 3,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
