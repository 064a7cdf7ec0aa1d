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

// Libraries may import what the web lacks, but in our code that is a mistake.
function onLog(level, log, report) {
  const isOurs =
    log.code === 'SHIMMED_EXPORT' && !log.message.includes('node_modules');
  report(isOurs ? 'error' : level, log);
}

const checks = { bundlerTimings: false };

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    rnw({ babel: { plugins: ['react-native-worklets/plugin'] } }),
    globalForWorkers,
  ],
  resolve: { alias: { [sqliteWasm]: `${resolve(sqliteWasm)}?url` } },
  worker: { format: 'es', rolldownOptions: { checks } },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { checks, onLog },
    reportCompressedSize: false,
  },
});
