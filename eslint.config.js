import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import {createNodeResolver, importX} from 'eslint-plugin-import-x';
import globals from 'globals';

// A layer may import only those after it.
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'state',
  'services',
  'utils',
  'constants',
].map(layer => `app/src/${layer}`);
const SERVER_LAYERS = [
  'cli',
  'app.js',
  'api.js',
  'context.js',
  'website',
  'features',
  'platform',
].map(layer => `server/${layer}`);

const REACT_NATIVE_FILES = [
  'app/**/*.js',
  'dev/app/**/*.js',
  'test/app/**/*.js',
];

const entriesOf = folder =>
  readdirSync(new URL(folder, import.meta.url)).map(
    name => `${folder}/${name}`,
  );
const allBut = (paths, path) => paths.filter(other => other !== path);

const layerZones = layers =>
  layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1),
    message: 'A layer imports only the layers below it.',
  }));

const screens = entriesOf('app/src/screens');
const features = entriesOf('server/features');

const ZONES = [
  ...layerZones(APP_LAYERS),
  ...layerZones(SERVER_LAYERS),
  {target: 'app', from: ['server', 'dev', 'test', 'bench']},
  {target: 'server', from: ['app', 'dev', 'test', 'bench']},
  {target: 'domain', from: ['app', 'server', 'dev', 'test', 'bench']},
  ...screens.map(screen => ({
    target: screen,
    from: 'app/src/screens',
    except: [screen.replace('app/src/screens', '.')],
    message: "Screens don't import each other.",
  })),
  ...allBut(features, 'server/features/index.js').map(feature => ({
    target: [
      ...allBut(SERVER_LAYERS, 'server/features'),
      ...allBut(features, feature),
      'dev',
    ],
    from: feature,
    except: ['./index.js'],
    message: 'Use a feature through its index.js.',
  })),
];

export default [
  {
    ignores: [
      'app/{android,ios,dist}/',
      '**/.cache/',
      '**/.data/',
      'test-results/',
    ],
  },
  js.configs.recommended,
  ...reactNative
    // The project has neither Flow nor TypeScript.
    .filter(
      ({plugins = {}}) => !plugins['ft-flow'] && !plugins['@typescript-eslint'],
    )
    .map(config => ({...config, files: REACT_NATIVE_FILES})),
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/resolver-next': [createNodeResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'off',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {basePath: import.meta.dirname, zones: ZONES},
      ],
      'import-x/no-unresolved': ['error', {ignore: ['^[^.]', '\\?']}],
      'import-x/order': [
        'error',
        {alphabetize: {order: 'asc', caseInsensitive: true}},
      ],
    },
  },
  {
    ignores: ['app/src/**', 'domain/**'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['domain/**/*.js'],
    languageOptions: {globals: {URL: 'readonly'}},
  },
  {
    files: [
      '**/*.web.js',
      'app/web/**/*.js',
      'server/website/public/**/*.js',
      '{test,bench}/browser/**/*.js',
    ],
    languageOptions: {globals: globals.browser},
  },
  {
    files: REACT_NATIVE_FILES,
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    rules: {
      'react/react-in-jsx-scope': 'off',
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['{app/src,server,domain}/**/*.js'],
    ignores: ['server/cli/**'],
    rules: {'no-console': 'error'},
  },
  {
    files: ['app/src/**/*.js'],
    ignores: ['app/src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...[
          'axios',
          'socket.io-client',
          '@react-native-async-storage/async-storage',
          'react-native-keychain',
        ].map(name => ({name, message: 'Only services/ may use this.'})),
      ],
    },
  },
];
