import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig, runnerImport, type Plugin} from 'vite';
import type * as Countries from '../src/common/domain/countries';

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

/** Through react-native-web's index, whatever any late screen uses would be part of the first page. */
function importPartsDirectly(): Plugin {
  const index = readFileSync(require.resolve('react-native-web/dist/index.js'), 'utf8');
  const files = new Map(
    [...index.matchAll(/default as (\w+) } from '\.\/(.+)'/g)].map(([, name, file]) => [name, file]),
  );
  const importOf = (specifier: string): string => {
    const [name, local = name] = specifier.split(/\s+as\s+/);
    const file = files.get(name);
    return file
      ? `import ${local} from 'react-native-web/dist/${file}';`
      : `import {${specifier}} from 'react-native';`;
  };
  const namedImports = /^import\s*{([\w\s,$]+)}\s*from\s*['"]react-native['"];?/gm;
  return {
    name: 'import-parts-directly',
    apply: 'build',
    transform: {
      filter: {code: /from\s*['"]react-native['"]/},
      handler: code => ({
        code: code.replace(namedImports, (_, names: string) =>
          names
            .split(',')
            .map(name => name.trim())
            .filter(Boolean)
            .map(importOf)
            .join(''),
        ),
        map: null,
      }),
    },
  };
}

/** Screens show only a practice's time, so the page needs three zones and not six hundred. */
function practiceTimeZones(): Plugin {
  return {
    name: 'practice-time-zones',
    enforce: 'pre',
    load: {
      filter: {id: /moment-timezone\/data\/packed\/latest\.json$/},
      async handler(id) {
        const {module} = await runnerImport<typeof Countries>(
          join(import.meta.dirname, '../src/common/domain/countries.ts'),
        );
        const wanted = new Set<string | undefined>(Object.values(module.COUNTRY_FACTS).map(({timeZone}) => timeZone));
        const {version, zones} = JSON.parse(readFileSync(id, 'utf8')) as {version: string; zones: string[]};
        const kept = zones.filter(zone => wanted.has(zone.split('|')[0]));
        if (kept.length !== wanted.size) this.error('A practice time zone is missing from moment-timezone');
        return JSON.stringify({version, zones: kept, links: [], countries: []});
      },
    },
  };
}

/** At the root and under a fixed name, since its address sets its scope. It may import only types. */
function serviceWorker(): Plugin {
  return {
    name: 'service-worker',
    apply: 'build',
    buildStart() {
      this.emitFile({type: 'chunk', id: require.resolve('./serviceWorker.ts'), fileName: 'serviceWorker.js'});
    },
  };
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  base: '/',
  plugins: [worklets(), practiceTimeZones(), serviceWorker(), react(), importPartsDirectly()],
  define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
  resolve: {
    extensions: EXTENSIONS,
    alias: [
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
    // The server's content security policy allows no data: fonts.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 900,
    reportCompressedSize: false,
  },
}));
