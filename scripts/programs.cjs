// CommonJS, because on Node 24 Playwright cannot load an ES module from a test.
const {existsSync} = require('node:fs');
const {delimiter, join} = require('node:path');

/** The first of these on PATH. */
const findProgram = names =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => names.map(name => join(folder, name)))
    .find(path => existsSync(path));

/** The programs that each browser's tests need. Debian has them in firefox-esr, webkit2gtk-driver and xvfb. */
const OTHER_BROWSERS = {Firefox: ['firefox-esr'], WebKitGTK: ['WebKitWebDriver', 'Xvfb']};

const missingBrowsers = () =>
  Object.keys(OTHER_BROWSERS).filter(browser => OTHER_BROWSERS[browser].some(name => !findProgram([name])));

module.exports = {findProgram, missingBrowsers};
