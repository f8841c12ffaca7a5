import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// Libraries publish their browser builds as `.web.js`; the app has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// Some React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = {'.js': 'jsx'} as const;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({mode}) => ({
  root: resolvePath('.'),
  appType: 'mpa',
  clearScreen: false,
  plugins: [react()],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // A dependency that Vite discovers at run time reloads the page.
    include: ['exceljs/dist/exceljs.bare.min.js'],
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: {extensions: EXTENSIONS},
    },
  },
  server: {host: '127.0.0.1'},
  build: {
    outDir: 'build',
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [resolvePath('index.html'), resolvePath('app.html')],
      moduleTypes: MODULE_TYPES,
    },
  },
}));
