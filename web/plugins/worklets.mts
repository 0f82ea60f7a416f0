import {createRequire} from 'node:module';
import type {Plugin} from 'vite';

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
