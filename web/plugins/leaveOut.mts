// What a browser never runs stays out of the page that a patient waits for.
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import type Moment from 'moment-timezone/moment-timezone-utils';
import {parseSync, runnerImport, Visitor, type Plugin} from 'vite';
import type {Route} from '../../src/common/contract/route';
import type * as Countries from '../../src/common/domain/practice/countries';

const require = createRequire(import.meta.url);

/** Through react-native-web's index, whatever any late screen uses would be part of the first page. */
export function importPartsDirectly(): Plugin {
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

const YEARS = [2020, 2080] as const;

/** Screens show only a practice's time, so the page needs three zones of our time, and not six hundred since 1800. */
export function practiceTimeZones(): Plugin {
  return {
    name: 'practice-time-zones',
    enforce: 'pre',
    load: {
      filter: {id: /moment-timezone\/data\/packed\/latest\.json$/},
      async handler(id) {
        const {module} = await runnerImport<typeof Countries>(
          join(import.meta.dirname, '../../src/common/domain/practice/countries.ts'),
        );
        const wanted = new Set<string | undefined>(Object.values(module.COUNTRY_FACTS).map(({timeZone}) => timeZone));
        const {version, zones} = JSON.parse(readFileSync(id, 'utf8')) as {version: string; zones: string[]};
        const kept = zones.filter(zone => wanted.has(zone.split('|')[0]));
        if (kept.length !== wanted.size) this.error('A practice time zone is missing from moment-timezone');
        const {tz} = require('moment-timezone/moment-timezone-utils') as typeof Moment;
        return JSON.stringify({
          version,
          zones: kept.map(zone => tz.pack(tz.filterYears(tz.unpack(zone), ...YEARS))),
          links: [],
          countries: [],
        });
      },
    },
  };
}

/** In a browser axios takes XMLHttpRequest; its other transport is a quarter of its size. Only its users read the status names. */
export function smallerAxios(): Plugin {
  return {
    name: 'smaller-axios',
    enforce: 'pre',
    load: {
      filter: {id: /axios\/lib\/(adapters\/fetch|helpers\/HttpStatusCode)\.js$/},
      handler: id =>
        id.endsWith('fetch.js')
          ? 'export const getFetch = () => false, isFetchAdapter = getFetch;'
          : 'export default undefined;',
    },
  };
}

/** Screens take only types from these. The server alone checks answers and serves the API's description. */
const SERVER_ONLY: string[] = [
  'summary',
  'answer',
  'staffAnswer',
  'shown',
  'problems',
  'limits',
] satisfies (keyof Route)[];

export function routesForScreens(): Plugin {
  return {
    name: 'routes-for-screens',
    enforce: 'pre',
    transform: {
      filter: {id: /src\/common\/contract\/\w+\.ts$/},
      handler(code, id) {
        const unused: {start: number; end: number}[] = [];
        new Visitor({
          CallExpression({callee, arguments: [declared]}) {
            if (callee.type !== 'Identifier' || callee.name !== 'route' || declared?.type !== 'ObjectExpression')
              return;
            for (const part of declared.properties)
              if (part.type === 'Property' && part.key.type === 'Identifier' && SERVER_ONLY.includes(part.key.name))
                unused.push(part);
          },
        }).visit(parseSync(id, code).program);
        const without = (text: string, {start, end}: (typeof unused)[number]): string =>
          text.slice(0, start) + text.slice(end).replace(/^\s*,/, '');
        return {code: unused.reduceRight(without, code), map: null};
      },
    },
  };
}

/** For Chromium 79, each of react-query's private fields would become a WeakMap, which is larger and slower than a property. */
export function plainPrivateFields(): Plugin {
  return {
    name: 'plain-private-fields',
    apply: 'build',
    transform: {
      filter: {id: /@tanstack\/query-core\/.*\.js$/, code: 'this.#'},
      handler(code, id) {
        const fields: {start: number; end: number; name: string}[] = [];
        new Visitor({PrivateIdentifier: field => void fields.push(field)}).visit(parseSync(id, code).program);
        const names = [...new Set(fields.map(({name}) => name))];
        // A class and the one that it extends must not meet in a name.
        const prefix = code.includes(' extends ') ? '$$' : '$';
        const renamed = (text: string, {start, end, name}: (typeof fields)[number]): string =>
          text.slice(0, start) + prefix + names.indexOf(name).toString(36) + text.slice(end);
        return {code: fields.sort((a, b) => a.start - b.start).reduceRight(renamed, code), map: null};
      },
    },
  };
}
