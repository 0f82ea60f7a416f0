import {defineConfig} from 'vitest/config';
import aliases from './scripts/aliases.cjs';

const SERVER_TESTS = ['server/**/*.test.ts', 'test/server/**/*.test.ts'];
const onServer = {include: SERVER_TESTS, testTimeout: 120_000, hookTimeout: 120_000};

export default defineConfig({
  resolve: {alias: aliases},
  test: {
    env: {METADATA_SERVER_DETECTION: 'none'},
    projects: [
      {
        extends: true,
        test: {name: 'unit', include: ['{src,bench,web,test/native}/**/*.test.ts'], testTimeout: 120_000},
      },
      {extends: true, test: {name: 'install', include: ['test/install/*.test.ts'], testTimeout: 30 * 60_000}},
      {extends: true, test: {name: 'sqlite', ...onServer}},
      {extends: true, test: {name: 'postgres', ...onServer, globalSetup: 'test/support/postgresSetup.ts'}},
    ],
  },
});
