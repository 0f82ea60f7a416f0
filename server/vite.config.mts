import {defineConfig} from 'vite';
import aliases from '../scripts/aliases.cjs';

export default defineConfig({
  root: import.meta.dirname,
  resolve: {alias: aliases},
  // Node takes a third of the start-up to load these two from their hundreds of files.
  ssr: {noExternal: ['kysely', 'zod']},
  build: {
    ssr: true,
    target: 'node20',
    outDir: '../dist/server',
    emptyOutDir: true,
    rolldownOptions: {
      input: ['cli.ts', 'app.ts', 'adapters/files/fileWorker.ts'],
      output: {entryFileNames: '[name].mjs', chunkFileNames: '[name]-[hash].mjs'},
    },
  },
});
