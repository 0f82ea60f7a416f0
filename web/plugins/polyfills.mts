import {createRequire} from 'node:module';
import {build, type Plugin, type Rolldown} from 'vite';

const require = createRequire(import.meta.url);

/** Builds web/polyfills as a classic script of its own, since only such a one can hold the app's modules back. */
export function polyfills(target: string[]): Plugin {
  return {
    name: 'polyfills',
    apply: 'build',
    async buildStart() {
      const lib = {entry: require.resolve('../polyfills/index.ts'), name: 'polyfills', formats: ['iife' as const]};
      const built = await build({configFile: false, logLevel: 'warn', build: {lib, target, write: false}});
      const [{code}] = (built as Rolldown.RolldownOutput[])[0]!.output;
      this.emitFile({type: 'asset', name: 'polyfills.js', source: code});
    },
    transformIndexHtml: (html, {bundle = {}}) =>
      html.replace('POLYFILLS', `/${Object.keys(bundle).find(name => name.includes('/polyfills-'))}`),
  };
}
