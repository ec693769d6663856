const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'store', 'contexts'],
  ['services'],
  ['database', 'security'],
  ['utils', 'types', 'constants'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  })),
  {
    target: [...toSourcePaths(LAYERS.flat()), './src/App.tsx'],
    from: ['./src/platform', './modules'],
  },
  { target: './src/platform', from: toSourcePaths(LAYERS.slice(0, -1).flat()) },
  { target: ['./src', './index.tsx'], from: ['./dev', './test'] },
];

const NATIVE_IO_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-intent-launcher',
  'expo-local-authentication',
  'expo-media-library',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
];

const restrictedImports = [
  ...NATIVE_IO_LIBRARIES.map((name) => ({ name, message: 'Only src/platform does native I/O.' })),
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon by its path.' },
  ...['zod', 'zod/mini'].map((name) => ({
    name,
    message: 'Import zod/v3. Metro would bundle every locale of version 4.',
  })),
];

const expoImageImport = {
  name: 'expo-image',
  message: 'Use PrivateImage, which disables the disk cache.',
};

const literalSize = {
  selector:
    'Property[key.name=/^(margin|padding|fontSize|top|left|right|bottom)|([gG]ap|[wW]idth|[hH]eight|Radius)$/]:matches([value.raw=/^[1-9]/], [value.argument.raw=/^[1-9]/])',
  message: 'Use a token from src/constants, or name the size in a constant.',
};

module.exports = defineConfig([
  globalIgnores(['android', '**/dist', '**/.expo', '**/expo-env.d.ts', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // TypeScript reports these, and the rules parse every imported package a second time.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/**', 'src/components/primitives/PrivateImage.tsx', '**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', ...restrictedImports, expoImageImport] },
  },
  {
    files: ['src/{services,database,security,utils}/**'],
    rules: { 'no-restricted-imports': ['error', ...restrictedImports, 'react', 'react-native'] },
  },
  {
    files: ['src/{app,components}/**'],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-syntax': ['error', literalSize] },
  },
  {
    files: ['test/benchmarks/**'],
    rules: { 'no-console': 'off' },
  },
]);
