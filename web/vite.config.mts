import {createRequire} from 'node:module';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

const require = createRequire(import.meta.url);

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

interface Babel {
  transformAsync(code: string, options: object): Promise<{code: string} | null>;
}

/** Without this nothing fails, but a dragged row does not follow the pointer. Babel is slow, so it sees few files. */
function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {include: /\.tsx?$/, exclude: /node_modules/},
        code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
      },
      async handler(code, filename) {
        const result = await (require('@babel/core') as Babel).transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: {plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript']},
          plugins: [[require.resolve('react-native-worklets/plugin'), {omitNativeOnlyData: true}]],
        });
        return result && {code: result.code, map: null};
      },
    },
  };
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  base: '/',
  plugins: [worklets(), react()],
  define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      // The locales require this very file. Left alone, an import would get a second moment that knows none of them.
      {find: /^moment$/, replacement: require.resolve('moment')},
      {
        find: /^moment-timezone$/,
        replacement: require.resolve('moment-timezone/builds/moment-timezone-with-data-10-year-range.js'),
      },
    ],
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions: EXTENSIONS}}},
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // The server's content security policy allows no data: fonts.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 900,
    reportCompressedSize: false,
  },
}));
