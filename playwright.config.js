import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './e2e/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/seed.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(1, Math.min(3, availableParallelism() - 1)),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
