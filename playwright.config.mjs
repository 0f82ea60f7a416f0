import {createRequire} from 'node:module';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {defineConfig} from '@playwright/test';
import {launchOptions} from './scripts/chromium.cjs';

// The server loads parts of itself late, and on Node 20 Playwright cannot follow an import() of TypeScript.
process.env.PW_TEST_SOURCE_TRANSFORM = createRequire(import.meta.url).resolve('@babel/plugin-transform-dynamic-import');
process.env.PW_TEST_SOURCE_TRANSFORM_SCOPE = join(import.meta.dirname, 'server');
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
  use: {launchOptions: launchOptions(), actionTimeout: 20_000, navigationTimeout: 30_000},
});
