import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {lightLaunchOptions} from './scripts/chromium.cjs';

// Browser tests meet the built server: on Node 20, Playwright cannot follow an import() of TypeScript.
process.env.SERVER_MODULE = import.meta.resolve('./dist/server/app.mjs');
process.env.METADATA_SERVER_DETECTION = 'none';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: Math.max(1, Math.min(4, availableParallelism() - 1)),
  forbidOnly: true,
  timeout: 180_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {launchOptions: lightLaunchOptions(), actionTimeout: 20_000, navigationTimeout: 30_000},
});
