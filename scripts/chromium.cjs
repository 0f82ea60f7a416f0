// CommonJS, because on Node 24 Playwright cannot load an ES module from a test.
const {existsSync} = require('node:fs');
const {chromium} = require('@playwright/test');
const {findProgram} = require('./programs.cjs');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** From CHROMIUM_PATH, from PATH, or Playwright's own download. */
function findChromium(names = NAMES) {
  return [process.env.CHROMIUM_PATH, findProgram(names), chromium.executablePath()].find(
    path => path && existsSync(path),
  );
}

/** Keeps the browser's own traffic on this machine. */
const launchOptions = names => ({
  executablePath: findChromium(names),
  args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
});

/**
 * The headless shell opens a tab with a seventh of the work, but shows no notifications. Without site isolation, a tab
 * keeps its process from page to page, which saves a third more. Pages live too briefly to repay an optimising compiler.
 */
function lightLaunchOptions() {
  const {executablePath, args} = launchOptions(['chromium-headless-shell', ...NAMES]);
  return {
    executablePath,
    args: [...args, '--disable-site-isolation-trials', '--js-flags=--max-opt=1 --single-threaded-gc'],
  };
}

module.exports = {findChromium, launchOptions, lightLaunchOptions};
