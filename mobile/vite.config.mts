import { existsSync } from 'node:fs';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const source = path.join(import.meta.dirname, 'src');
const standIns = path.join(import.meta.dirname, 'preview/standins');
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Swaps a file of `src/` for the one at the same path under `preview/standins/`. */
const useStandIns: Plugin = {
  name: 'stand-ins',
  enforce: 'pre',
  async resolveId(request, importer) {
    if (!request.startsWith('.') || !importer?.startsWith(source)) {
      return null;
    }
    const resolved = await this.resolve(request, importer);
    const standIn = resolved?.id.replace(source, standIns);
    return standIn && existsSync(standIn) ? standIn : resolved;
  },
};

/** Without this, animated styles silently never update. It runs after types and JSX are stripped. */
const compileWorklets: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    if (!filename.startsWith(source) || !/reanimated|gesture-handler|worklet/.test(code)) {
      return null;
    }
    const output = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return output?.code ? { code: output.code, map: output.map } : null;
  },
};

const api = `http://127.0.0.1:${process.env.PORT ?? 3001}`;

export default defineConfig(({ mode }) => ({
  root: 'preview',
  plugins: [useStandIns, react(), compileWorklets],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 8000,
    // One file, as on a phone: every city opens with no connection, and is evaluated only then.
    rolldownOptions: { moduleTypes, output: { codeSplitting: false } },
  },
  server: { host: '127.0.0.1', proxy: { '^/(auth|cities|places|route|map)\\b': api } },
}));
