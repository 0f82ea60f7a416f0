import {createRequire} from 'node:module';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import aliases from '../scripts/aliases.cjs';

import {
  smallerAxios,
  importPartsDirectly,
  plainPrivateFields,
  practiceTimeZones,
  routesForScreens,
} from './plugins/leaveOut.mjs';
import {polyfills} from './plugins/polyfills.mjs';
import {compileEarly, headStart, serviceWorker} from './plugins/scripts.mjs';
import {worklets} from './plugins/worklets.mjs';

const require = createRequire(import.meta.url);

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** TVs of 2021, iPhones from the 6s on, and the last Firefox for Windows 7. index.html turns older ones away. */
const OLDEST_BROWSERS = require('./oldestBrowsers.json') as Record<string, number>;
const target = Object.entries(OLDEST_BROWSERS).map(([name, version]) => name + version);

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  base: '/',
  plugins: [
    worklets(),
    practiceTimeZones(),
    smallerAxios(),
    plainPrivateFields(),
    routesForScreens(),
    serviceWorker(),
    headStart(),
    polyfills(target),
    compileEarly(),
    react(),
    importPartsDirectly(),
  ],
  define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      ...aliases,
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: /^moment-timezone$/, replacement: require.resolve('moment-timezone')},
      // The locales require this very file. Left alone, an import would get a second moment that knows none of them.
      {find: /^moment$/, replacement: require.resolve('moment')},
    ],
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions: EXTENSIONS}}},
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    target,
    // The server's content security policy allows no data: fonts.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 900,
    reportCompressedSize: false,
    modulePreload: {polyfill: false},
    // Making a schema or a route does nothing else, so the unused ones can go. This goes by name alone:
    // a call such as `problems.show()` on a variable of one of these names is dropped too.
    rolldownOptions: {
      transform: {assumptions: {noDocumentAll: true, setPublicClassFields: true}},
      treeshake: {manualPureFunctions: ['z', 'route', 'problems']},
    },
  },
}));
