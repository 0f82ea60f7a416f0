import {defineConfig} from 'vitest/config';
import aliases from './scripts/aliases.cjs';

const SERVER_TESTS = ['server/**/*.test.ts', 'test/server/**/*.test.ts'];
const WITH_MOCKS = ['test/server/push/transports.test.ts', 'test/server/trust/outages.test.ts'];

/** Each test has a server of its own, so files share their loaded code, unless they mock some of it. */
function onDatabase(name: string, globalSetup?: string) {
  const test = {globalSetup, testTimeout: 120_000, hookTimeout: 120_000};
  return [
    {extends: true, test: {...test, name, include: SERVER_TESTS, exclude: WITH_MOCKS, isolate: false}},
    {extends: true, test: {...test, name: `${name}-mocks`, include: WITH_MOCKS}},
  ] as const;
}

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
      ...onDatabase('sqlite'),
      ...onDatabase('postgres', 'test/support/postgresSetup.ts'),
    ],
  },
});
