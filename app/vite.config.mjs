import {join} from 'node:path';
import {defineConfig} from 'vite';
import {fonts} from './web/plugins/fonts.mjs';
import {precompress} from './web/plugins/precompress.mjs';
import {serviceWorker} from './web/plugins/serviceWorker.mjs';

const EXTENSIONS = ['.js', '.ts', '.tsx', '.mjs', '.json'];

const inApp = path => join(import.meta.dirname, path);

// Expo's type declarations and its loaders for fonts and Metro's chunks are of no use here.
const skipMetroOnlyCode = {
  name: 'sunup:skip-metro-only-code',
  load: {
    filter: {
      id: /expo(-modules-core)?\/src\/(ts-declarations|async-require)\/|\/expo-font\//,
    },
    handler: () => '',
  },
};

export default defineConfig(({mode}) => ({
  root: inApp('web'),
  base: '/app/',
  plugins: [
    skipMetroOnlyCode,
    fonts({
      textFolder: inApp('src/assets/fonts'),
      iconSources: [inApp('src'), inApp('../server/features/categories')],
    }),
    serviceWorker(inApp('web/worker.js')),
    mode === 'production' && precompress(),
  ],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: [...EXTENSIONS.map(end => `.web${end}`), ...EXTENSIONS],
  },
  build: {
    outDir: inApp('dist'),
    emptyOutDir: true,
    minify: mode === 'production',
    reportCompressedSize: false,
    // The browser tests hold the limit that matters: the compressed first load.
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      checks: {eval: false, moduleLevelDirective: false, bundlerTimings: false},
    },
  },
}));
