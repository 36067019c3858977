import {defineConfig} from 'vite';

// Libraries keep their browser code in .web files, and some publish JSX in .js files.
const extensions = [
  '.web.js',
  '.web.tsx',
  '.web.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.tsx',
  '.ts',
  '.json',
];
const moduleTypes = {'.js': 'jsx'};

export default defineConfig(({mode}) => ({
  cacheDir: '../../out/vite',
  clearScreen: false,
  define: {global: 'globalThis', __DEV__: mode !== 'production'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  server: {port: 5173, strictPort: true},
  build: {
    outDir: '../../out/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes},
  },
}));
