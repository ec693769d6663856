const { availableParallelism } = require('node:os');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^openpgp$': '<rootDir>/node_modules/openpgp/dist/node/openpgp.cjs',
  // The `react-native` export condition selects .mjs files, which the preset does not transform.
  '^lucide-react-native/icons/(.*)$':
    '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
};

// Packages that are published as ES modules or as untranspiled source.
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
  'quick-lru',
];

const sharedOptions = {
  // The default root would make each run crawl node_modules.
  roots: ['dev', 'modules', 'src', 'test'],
  moduleNameMapper,
  // Each lookup of a global in Jest's VM context is a native call, which slows tight loops.
  sandboxInjectedGlobals: [
    'Array',
    'BigInt',
    'Error',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
    'Symbol',
    'Uint8Array',
  ],
  transform: { '\\.[jt]sx?$': '<rootDir>/test/support/jestTransformer.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!${transformedPackages.join('|')})`,
    '/Renderer/implementations/',
  ],
};

const screenOptions = {
  ...sharedOptions,
  preset: 'jest-expo/android',
  clearMocks: true,
  moduleNameMapper: {
    ...moduleNameMapper,
    // expo-router imports these for components that the app does not use, and they load slowly.
    '^(@expo/ui/.*|expo-symbols)$': '<rootDir>/test/support/inertModule.js',
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
};

/** @type {import('jest').Config} */
module.exports = {
  // The default leaves one core idle, which is half of a CI machine.
  maxWorkers: Math.min(availableParallelism(), 8),
  // With a cold cache, the first screen test of a worker also compiles every route.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'services',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '/src/platform/',
        '/test/(guarantees|interop|release)/',
      ],
    },
    {
      ...screenOptions,
      displayName: 'screens',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/flows/'],
    },
    { ...screenOptions, displayName: 'flows', testMatch: ['<rootDir>/test/flows/*.test.tsx'] },
    {
      ...sharedOptions,
      displayName: 'guarantees',
      testMatch: ['<rootDir>/test/guarantees/*.test.ts'],
    },
    { ...sharedOptions, displayName: 'interop', testMatch: ['<rootDir>/test/interop/*.test.ts'] },
    { ...sharedOptions, displayName: 'release', testMatch: ['<rootDir>/test/release/*.test.ts'] },
  ],
};
