import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';

const resolvePath = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

// React Native libraries ship .web files of their own, and JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../.cache/vite'),
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    outDir: resolvePath('../../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {
      input: [resolvePath('index.html'), resolvePath('app.html')],
      moduleTypes,
      checks: { moduleLevelDirective: false },
    },
  },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
}));
