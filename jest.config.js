// These packages ship JSX, Flow, TypeScript or only ES modules.
const UNCOMPILED = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'react-native',
  'standard-navigation',
];

const project = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  roots: ['<rootDir>/test/app'],
  testEnvironment: '<rootDir>/test/app/support/environment.cjs',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  // As Metro does, take Socket.IO's transports for devices, not those for Node.
  moduleNameMapper: {'^(\\..+)\\.node\\.js$': '$1.js'},
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {caller: {platform}, plugins: ['dynamic-import-node']},
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
});

export default {
  projects: ['ios', 'android'].map(project),
  maxWorkers: '50%',
  testTimeout: 240_000,
};
