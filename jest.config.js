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
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'services',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/platform/', '/test/(interop|release)/'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
    },
    { ...sharedOptions, displayName: 'interop', testMatch: ['<rootDir>/test/interop/*.test.ts'] },
    { ...sharedOptions, displayName: 'release', testMatch: ['<rootDir>/test/release/*.test.ts'] },
  ],
};
