import {defineConfig} from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  build: {
    ssr: 'cli.ts',
    target: 'node20',
    outDir: '../dist/server',
    emptyOutDir: true,
    rolldownOptions: {output: {entryFileNames: '[name].mjs', chunkFileNames: '[name]-[hash].mjs'}},
  },
});
