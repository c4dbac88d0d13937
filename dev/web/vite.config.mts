import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createStreetsPlugin } from './streetsPlugin.mts';

// Libraries with their own web support ship it in .web files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const serverOptions = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT),
  strictPort: true,
};

export default defineConfig({
  plugins: [react(), createStreetsPlugin()],
  envPrefix: 'API_PORT',
  cacheDir: '../../.dev/vite',
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../../.dev/preview',
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
  },
  server: serverOptions,
  preview: serverOptions,
});
