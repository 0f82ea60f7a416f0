import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import type {Plugin} from 'vite';
import {COUNTRY_FACTS} from '../src/common/domain/countries';

const require = createRequire(import.meta.url);

interface Babel {
  transformAsync(code: string, options: object): Promise<{code: string} | null>;
}

/** Without this nothing fails, but a dragged row does not follow the pointer. Babel is slow, so it sees few files. */
export function worklets(): Plugin {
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

/** Screens show only a practice's time, so the page needs three zones and not six hundred. */
export function practiceTimeZones(): Plugin {
  const wanted = Object.values(COUNTRY_FACTS).map(({timeZone}) => `${timeZone}|`);
  return {
    name: 'practice-time-zones',
    enforce: 'pre',
    load: {
      filter: {id: /moment-timezone\/data\/packed\/latest\.json$/},
      async handler(id) {
        const {version, zones} = JSON.parse(await readFile(id, 'utf8')) as {version: string; zones: string[]};
        const kept = zones.filter(zone => wanted.some(name => zone.startsWith(name)));
        if (kept.length !== wanted.length) this.error('A practice time zone is missing from moment-timezone');
        return JSON.stringify({version, zones: kept, links: [], countries: []});
      },
    },
  };
}
