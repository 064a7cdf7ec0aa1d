import { createRequire } from 'node:module';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const sqliteWasm = '@sqlite.org/sqlite-wasm/sqlite3.wasm';
const { resolve } = createRequire(import.meta.url);

// The plugin defines `global` as `window`, which workers lack.
const globalForWorkers = {
  name: 'global-for-workers',
  config: () => ({ define: { global: 'globalThis' } }),
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    rnw({ babel: { plugins: ['react-native-worklets/plugin'] } }),
    globalForWorkers,
  ],
  resolve: { alias: { [sqliteWasm]: `${resolve(sqliteWasm)}?url` } },
  worker: { format: 'es' },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
  },
});
